import { MAX_REPLY_LENGTH } from "@rules/enquiry-limits"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { MessageComposer } from "@/components/message-composer"
import { useReplyDraft } from "@/components/use-reply-draft"
import { useReplyToEnquiry } from "@/services/api/enquiries"

type ReplyComposerProps = {
  enquiryId: string
  onReplied: (replyText: string) => void
}

export function ReplyComposer({ enquiryId, onReplied }: ReplyComposerProps) {
  const { t } = useTranslation()
  const draftProps = useReplyDraft(useReplyToEnquiry(enquiryId), (text) => {
    Keyboard.dismiss()
    onReplied(text)
  })

  return (
    <MessageComposer
      {...draftProps}
      label={t("enquiries.reply.label")}
      sendLabel={t("enquiries.reply.send")}
      maxLength={MAX_REPLY_LENGTH}
    />
  )
}
