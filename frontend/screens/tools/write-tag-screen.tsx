import { buildCardLink, formatCardCode } from "@rules/card-code"
import { useEffect, useRef } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { ScrollView } from "react-native"
import { Button } from "@/components/button"
import { useDiscardGuard } from "@/components/discard-guard"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import { Text } from "@/components/text"
import { createUriRecord, getRecordByteLength } from "@/lib/ndef"
import { useCurrentUser } from "@/services/api/account"
import type { NdefRecord } from "@/services/device/types/nfc"
import { NfcSessionStatus } from "./nfc-session-status"
import { TagDetails } from "./tag-details"
import { createDraftRecord, type TagDraft } from "./tag-draft"
import { TagDraftFields } from "./tag-draft-fields"
import { TagSizeMeter } from "./tag-size-meter"
import { useNfcSession } from "./use-nfc-session"
import { useTagWriter, type WriteResult } from "./use-tag-writer"

const EMPTY_DRAFT: TagDraft = { kind: "link", link: "", text: "", cardCode: "" }

export function WriteTagScreen() {
  const { t, i18n } = useTranslation()
  const { publicBaseUrl } = useCurrentUser()
  const session = useNfcSession()
  const { result, writeRecord, clearResult } = useTagWriter(session)
  const { control, handleSubmit } = useForm({ defaultValues: EMPTY_DRAFT })
  const draft = { ...EMPTY_DRAFT, ...useWatch({ control }) }
  const record = createDraftRecord(draft, {
    publicBaseUrl,
    language: i18n.language,
  })
  const scrollRef = useRef<ScrollView>(null)
  useDiscardGuard(!result && (draft.link !== "" || draft.text !== ""))

  // The notice is above the form, which a long list of cards scrolls away.
  useEffect(() => {
    if (session.problem) scrollRef.current?.scrollTo({ y: 0 })
  }, [session.problem])

  const submit = handleSubmit(() => {
    if (record) void writeRecord(record)
  })
  const needsCard = draft.kind === "card" && !record

  return (
    <Screen
      title={t("tools.write.title")}
      scrollRef={scrollRef}
      footer={
        result ? (
          <Button label={t("tools.write.again")} onPress={clearResult} />
        ) : (
          <Button
            label={t("tools.write.action")}
            icon="radio-outline"
            isBusy={session.buttonState.isBusy}
            isDisabled={session.buttonState.isDisabled || needsCard}
            onPress={() => void submit()}
          />
        )
      }
    >
      <NfcSessionStatus session={session} />
      {result ? (
        <WrittenTag
          result={result}
          onWrite={(cardRecord) => void writeRecord(cardRecord)}
        />
      ) : (
        <>
          <TagDraftFields control={control} />
          <TagSizeMeter byteLength={record ? getRecordByteLength(record) : 0} />
          <Text variant="secondary">{t("tools.write.replaceNote")}</Text>
        </>
      )}
    </Screen>
  )
}

type WrittenTagProps = {
  result: WriteResult
  onWrite: (record: NdefRecord) => void
}

function WrittenTag({ result, onWrite }: WrittenTagProps) {
  const { t } = useTranslation()
  const { publicBaseUrl } = useCurrentUser()
  const { tag, replacedCardCode } = result

  return (
    <>
      <Notice
        tone="success"
        title={t("tools.write.doneTitle")}
        message={t("tools.write.doneMessage")}
      />
      <TagDetails tag={tag} />
      {replacedCardCode ? (
        <Notice
          message={t("tools.write.replacedCard", {
            code: formatCardCode(replacedCardCode),
          })}
          action={{
            label: t("tools.write.restore"),
            onPress: () =>
              onWrite(
                createUriRecord(
                  buildCardLink(publicBaseUrl, replacedCardCode, "nfc"),
                ),
              ),
          }}
        />
      ) : null}
    </>
  )
}
