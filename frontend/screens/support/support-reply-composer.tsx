import { SUPPORT_MESSAGE_CONSTRAINTS } from "@rules/support-limits"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useDiscardGuard } from "@/components/discard-guard"
import { MessageComposer } from "@/components/message-composer"
import { useAdapters } from "@/providers/adapters-provider"
import { getErrorMessage } from "@/services/api/error-message"
import { useSupportReply } from "@/services/api/support"

export function SupportReplyComposer({ requestId }: { requestId: string }) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const [draft, setDraft] = useState("")
  const { mutate, error, isPending } = useSupportReply(requestId)
  useDiscardGuard(draft.trim() !== "")

  function sendReply(text: string) {
    mutate(text, {
      onSuccess: () => {
        // Keeps whatever was typed while the reply was being sent.
        setDraft((currentDraft) => currentDraft.replace(draft, ""))
        haptics.play("success")
      },
    })
  }

  return (
    <MessageComposer
      value={draft}
      onChangeText={setDraft}
      onSend={sendReply}
      label={t("support.thread.replyLabel")}
      sendLabel={t("support.thread.send")}
      maxLength={SUPPORT_MESSAGE_CONSTRAINTS.maxLength}
      errorText={error && getErrorMessage(error, t)}
      isBusy={isPending}
    />
  )
}
