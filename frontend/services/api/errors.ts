export type ApiErrorBody = {
  code: string
  message: string
  /** Validation error codes by field name. */
  fields?: Record<string, string>
  /** The server's copy of the record, on `stale_write`. */
  current?: unknown
}

/** The server answered with an error status and its JSON error body. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly fields: ApiErrorBody["fields"]
  readonly body: ApiErrorBody
  readonly retryAfterSeconds: number | undefined

  constructor(status: number, body: ApiErrorBody, retryAfterSeconds?: number) {
    super(body.message)
    this.name = "ApiError"
    this.status = status
    this.code = body.code
    this.fields = body.fields
    this.body = body
    this.retryAfterSeconds = retryAfterSeconds
  }
}

type NetworkErrorCode = "offline" | "timeout" | "unreachable"

/** No answer arrived, so the server may or may not have applied the request. */
export class NetworkError extends Error {
  readonly code: NetworkErrorCode

  constructor(code: NetworkErrorCode, options?: ErrorOptions) {
    super(`Request failed with network error code "${code}"`, options)
    this.name = "NetworkError"
    this.code = code
  }
}

function isApiErrorBody(body: unknown): body is ApiErrorBody {
  return (
    typeof body === "object" &&
    body !== null &&
    "code" in body &&
    typeof body.code === "string"
  )
}

/**
 * Converts an error response to an error. A body that is not the API's own
 * comes from a proxy or a captive portal, so the server counts as unreachable.
 */
export function createResponseError(
  status: number,
  bodyText: string,
  retryAfterSeconds?: number,
): ApiError | NetworkError {
  try {
    const body: unknown = JSON.parse(bodyText)
    return isApiErrorBody(body)
      ? new ApiError(status, body, retryAfterSeconds)
      : new NetworkError("unreachable")
  } catch (cause) {
    return new NetworkError("unreachable", { cause })
  }
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true
  return error.status >= 500 || [401, 408, 429].includes(error.status)
}
