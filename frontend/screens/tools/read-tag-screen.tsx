import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Screen } from "@/components/screen"
import { useAdapters } from "@/providers/adapters-provider"
import type { NfcTag } from "@/services/device/types/nfc"
import { NfcSessionStatus } from "./nfc-session-status"
import { TagDetails } from "./tag-details"
import { useNfcSession } from "./use-nfc-session"

export function ReadTagScreen() {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const session = useNfcSession()
  const [tag, setTag] = useState<NfcTag | null>(null)

  async function readTag() {
    setTag(null)
    const newTag = await session.runOperation(
      t("tools.nfc.prompts.hold"),
      (connection) => connection.readTag(),
    )
    if (!newTag) return
    if (newTag.access === "unsupported") {
      session.reportFailure("unsupported")
      return
    }
    haptics.play("success")
    setTag(newTag)
  }

  return (
    <Screen
      title={t("tools.read.title")}
      footer={
        <Button
          label={t(tag ? "tools.read.again" : "tools.read.action")}
          icon="radio-outline"
          onPress={() => void readTag()}
          {...session.buttonState}
        />
      }
    >
      <NfcSessionStatus session={session} />
      {tag ? (
        <TagDetails tag={tag} />
      ) : (
        <EmptyState
          illustration="nfc"
          title={t("tools.read.introTitle")}
          message={t("tools.read.introMessage")}
        />
      )}
    </Screen>
  )
}
