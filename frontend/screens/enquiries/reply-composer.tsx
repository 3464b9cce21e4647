import { MAX_REPLY_LENGTH } from "@rules/enquiry-limits"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { useDiscardGuard } from "@/components/discard-guard"
import { MessageComposer } from "@/components/message-composer"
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
  useDiscardGuard(draft.trim() !== "")

  function sendReply(text: string) {
    mutate(text, {
      onSuccess: () => {
        // Text that was typed during the request stays in the box.
        setDraft((currentDraft) => currentDraft.replace(draft, ""))
        haptics.play("success")
        Keyboard.dismiss()
        onReplied(text)
      },
    })
  }

  return (
    <MessageComposer
      value={draft}
      onChangeText={setDraft}
      onSend={sendReply}
      label={t("enquiries.reply.label")}
      sendLabel={t("enquiries.reply.send")}
      maxLength={MAX_REPLY_LENGTH}
      errorText={error && getErrorMessage(error, t)}
      isBusy={isPending}
    />
  )
}
