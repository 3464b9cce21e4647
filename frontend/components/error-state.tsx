import { useState } from "react"
import { useTranslation } from "react-i18next"
import { getErrorMessage } from "@/services/api/error-message"
import { ApiError, NetworkError } from "@/services/api/errors"
import { EmptyState } from "./empty-state"

type ErrorStateProps = {
  error: unknown
  onRetry: () => unknown
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()
  const [isRetrying, setIsRetrying] = useState(false)
  const isNetworkError = error instanceof NetworkError

  async function handleRetry() {
    setIsRetrying(true)
    await onRetry()
    setIsRetrying(false)
  }

  if (error instanceof ApiError && error.code === "not_found") {
    return (
      <EmptyState
        illustration="search"
        title={t("common.loadFailed")}
        message={getErrorMessage(error, t)}
      />
    )
  }
  return (
    <EmptyState
      illustration={isNetworkError ? "offline" : "error"}
      title={t(isNetworkError ? "common.noConnection" : "common.loadFailed")}
      message={getErrorMessage(error, t)}
      action={{
        label: t("common.retry"),
        icon: "refresh",
        isBusy: isRetrying,
        onPress: handleRetry,
      }}
    />
  )
}
