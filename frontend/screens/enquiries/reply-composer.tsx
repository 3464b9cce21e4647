import { MAX_REPLY_LENGTH } from "@rules/enquiry-limits"
import { normalizeReplyText } from "@rules/enquiry-text"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"

import { BareTextInput } from "@/components/bare-text-input"
import { useDiscardGuard } from "@/components/discard-guard"
import { FieldError } from "@/components/field-error"
import { IconButton } from "@/components/icon-button"
import { useAdapters } from "@/providers/adapters-provider"
import { useReplyToEnquiry } from "@/services/api/enquiries"
import { getErrorMessage } from "@/services/api/error-message"

type ReplyComposerProps = {
  enquiryId: string
  onReplied: (replyText: string) => void
}

export function ReplyComposer({ enquiryId, onReplied }: ReplyComposerProps) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const [draft, setDraft] = useState("")
  const { mutate, error, isPending } = useReplyToEnquiry(enquiryId)
  const reply = normalizeReplyText(draft)
  useDiscardGuard(draft.trim() !== "")

  const errorText =
    !reply.ok && reply.error === "too_long"
      ? t("enquiries.reply.tooLong", { maxLength: MAX_REPLY_LENGTH })
      : error && getErrorMessage(error, t)

  function sendReply() {
    if (!reply.ok) return
    mutate(reply.value, {
      onSuccess: () => {
        setDraft("")
        haptics.play("success")
        Keyboard.dismiss()
        onReplied(reply.value)
      },
    })
  }

  return (
    <>
      {errorText && <FieldError message={errorText} />}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row rounded-3xl border border-input-border bg-background px-4">
          <BareTextInput
            multiline
            value={draft}
            onChangeText={setDraft}
            readOnly={isPending}
            aria-label={t("enquiries.reply.label")}
            placeholder={t("enquiries.reply.placeholder")}
            className="max-h-32 leading-6"
          />
        </View>
        <IconButton
          icon="send"
          variant="primary"
          label={t("enquiries.reply.send")}
          isBusy={isPending}
          isDisabled={!reply.ok}
          onPress={sendReply}
        />
      </View>
    </>
  )
}
