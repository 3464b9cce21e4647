import type { ErrorRequestHandler, Request, Response } from "express"
import type { Logger } from "pino"
import {
  isDatabaseUnavailable,
  isDataException,
  isLockTimeout,
} from "../lib/database-errors.ts"
import { ApiError, RateLimitError } from "../lib/errors.ts"
import { sendErrorPage } from "../pages/error-page.tsx"

/** The status that Express and its body parsers attach to client errors. */
function getClientErrorStatus(error: unknown): number | undefined {
  const status = error instanceof Error && "status" in error && error.status
  return typeof status === "number" && status < 500 ? status : undefined
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error

  const clientErrorStatus = getClientErrorStatus(error)
  if (clientErrorStatus === 413) {
    return new ApiError(413, "payload_too_large", "Request body is too large")
  }
  if (clientErrorStatus || isDataException(error)) {
    return new ApiError(400, "bad_request", "Malformed path, query or body")
  }
  if (isDatabaseUnavailable(error) || isLockTimeout(error)) {
    return new ApiError(503, "service_unavailable", "Database is unavailable")
  }
  return new ApiError(500, "internal_error", "Unexpected server error")
}

/** Logs server faults, then lets `sendError` write the response. */
export function createErrorHandler(
  logger: Logger,
  sendError: (error: ApiError, request: Request, response: Response) => void,
): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error, request, response, _next) => {
    const apiError = convertToApiError(error)
    if (apiError.status >= 500) logger.error({ err: error }, "request failed")

    if (response.headersSent) {
      response.destroy()
      return
    }
    if (apiError instanceof RateLimitError) {
      response.set("Retry-After", String(apiError.retryAfterSeconds))
    }
    response.removeHeader("Content-Disposition")
    response.status(apiError.status).set("Cache-Control", "no-store")
    sendError(apiError, request, response)
  }
}

/** Sends a page to a browser, and JSON to any other client. */
export function sendNegotiatedError(
  error: ApiError,
  request: Request,
  response: Response,
): void {
  if (request.accepts("json", "html") === "html") {
    sendErrorPage(error, request, response)
  } else {
    const { code, message, details } = error
    response.type("json").json({ code, message, ...details })
  }
}
