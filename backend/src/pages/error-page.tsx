import type { Request, Response } from "express"
import type { ApiError } from "../lib/errors.ts"
import { ButtonLink } from "./kit/button.tsx"
import { Message } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"
import { sendPage } from "./kit/send-page.ts"

const ICON_BY_CAUSE = {
  unavailable: "cloudOfflineOutline",
  rateLimited: "timeOutline",
  notFound: "searchOutline",
  badRequest: "alertCircleOutline",
} as const

type ErrorCause = keyof typeof ICON_BY_CAUSE

function ErrorPage({ cause }: { cause: ErrorCause }) {
  const { t } = useTranslation()
  return (
    <Message
      icon={ICON_BY_CAUSE[cause]}
      title={t(`error.${cause}.title`)}
      description={t(`error.${cause}.description`)}
    >
      {cause === "unavailable" && (
        // An empty href is the current URL.
        <ButtonLink href="" icon="refresh">
          {t("common.tryAgain")}
        </ButtonLink>
      )}
    </Message>
  )
}

const errorPage = definePage({ Component: ErrorPage })

function getErrorCause(status: number): ErrorCause {
  if (status >= 500) return "unavailable"
  if (status === 429) return "rateLimited"
  return status === 404 ? "notFound" : "badRequest"
}

export function sendErrorPage(
  { status }: ApiError,
  _request: Request,
  response: Response,
): void {
  sendPage(response, errorPage, { cause: getErrorCause(status) }, status)
}
