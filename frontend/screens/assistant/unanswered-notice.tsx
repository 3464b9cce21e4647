import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import { getErrorMessage } from "@/services/api/error-message"
import { NetworkError } from "@/services/api/errors"

type UnansweredNoticeProps = {
  /** Null when the request failed before the screen was opened. */
  error: Error | null
  onRetry: () => void
}

export function UnansweredNotice({ error, onRetry }: UnansweredNoticeProps) {
  const { t } = useTranslation()

  function getMessage() {
    if (!error) return t("assistant.notAnswered")
    const isOffline = error instanceof NetworkError && error.code === "offline"
    return isOffline
      ? t("assistant.needsConnection")
      : getErrorMessage(error, t)
  }

  return (
    <Notice
      tone="danger"
      message={getMessage()}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  )
}
