import { formatCardCode } from "@rules/card-code"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/components/confirm"
import { writeTag } from "@/lib/tag-operations"
import { useAdapters } from "@/providers/adapters-provider"
import { useCurrentUser } from "@/services/api/account"
import type { NdefRecord, NfcTag } from "@/services/device/types/nfc"
import type { NfcSession } from "./use-nfc-session"

export type WriteResult = { tag: NfcTag; replacedCardCode: string | null }

type WriteAttempt = { isAfterFormat?: boolean; approvedCardCode?: string }

export function useTagWriter(session: NfcSession) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const { publicBaseUrl } = useCurrentUser()
  const confirm = useConfirm()
  const [result, setResult] = useState<WriteResult | null>(null)

  function confirmOverwrite(cardCode: string) {
    const code = formatCardCode(cardCode)
    return confirm({
      title: t("tools.write.overwrite.title"),
      message: t("tools.write.overwrite.message", { code }),
      confirmLabel: t("tools.write.overwrite.action"),
      isDestructive: true,
    })
  }

  async function writeRecord(
    record: NdefRecord,
    { isAfterFormat, approvedCardCode }: WriteAttempt = {},
  ): Promise<void> {
    const outcome = await session.runOperation(
      t(`tools.nfc.prompts.${isAfterFormat ? "writeFormatted" : "write"}`),
      (connection) =>
        writeTag(connection, { record, publicBaseUrl, approvedCardCode }),
    )
    if (!outcome) return

    switch (outcome.status) {
      case "written":
        haptics.play("success")
        return setResult(outcome)
      case "formatted":
        return writeRecord(record, { isAfterFormat: true })
      case "holds_card_link":
        if (!(await confirmOverwrite(outcome.cardCode))) return
        return writeRecord(record, { approvedCardCode: outcome.cardCode })
      case "unsupported":
        return session.reportFailure("unsupported")
      case "too_large":
        return session.reportProblem({
          title: t("tools.write.problems.too_large.title"),
          message: t("tools.write.problems.too_large.message", {
            requiredBytes: outcome.requiredBytes,
            capacityBytes: outcome.capacityBytes,
          }),
        })
      default:
        return session.reportProblem({
          title: t(`tools.write.problems.${outcome.status}.title`),
          message: t(`tools.write.problems.${outcome.status}.message`),
        })
    }
  }

  return { result, writeRecord, clearResult: () => setResult(null) }
}
