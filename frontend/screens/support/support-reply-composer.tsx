import { SUPPORT_MESSAGE_CONSTRAINTS } from "@rules/support-limits"
import { useTranslation } from "react-i18next"
import { MessageComposer } from "@/components/message-composer"
import { useReplyDraft } from "@/components/use-reply-draft"
import { useSupportReply } from "@/services/api/support"

export function SupportReplyComposer({ requestId }: { requestId: string }) {
  const { t } = useTranslation()
  const draftProps = useReplyDraft(useSupportReply(requestId))

  return (
    <MessageComposer
      {...draftProps}
      label={t("support.thread.replyLabel")}
      sendLabel={t("support.thread.send")}
      maxLength={SUPPORT_MESSAGE_CONSTRAINTS.maxLength}
    />
  )
}
