import type { UseMutationResult } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useAdapters } from "@/providers/adapters-provider"
import { getErrorMessage } from "@/services/api/error-message"

import { useDiscardGuard } from "./discard-guard"

/** Returns `MessageComposer` props for a draft that is kept until it is sent. */
export function useReplyDraft<Result>(
  { mutate, error, isPending }: UseMutationResult<Result, Error, string>,
  onSent?: (text: string) => void,
) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const [draft, setDraft] = useState("")
  useDiscardGuard(draft.trim() !== "")

  function sendReply(text: string) {
    mutate(text, {
      onSuccess: () => {
        // Text that was typed during the request stays in the box.
        setDraft((currentDraft) => currentDraft.replace(draft, ""))
        haptics.play("success")
        onSent?.(text)
      },
    })
  }

  return {
    value: draft,
    onChangeText: setDraft,
    onSend: sendReply,
    errorText: error && getErrorMessage(error, t),
    isBusy: isPending,
  }
}
