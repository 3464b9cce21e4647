import { ApiError, createResponseError, NetworkError } from "./errors"

export const REQUEST_TIMEOUT_MS = 15_000

export type HttpTransport = {
  baseUrl: string
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>
}

export type ApiFetchOptions = HttpTransport & {
  getToken: () => string | null
  isOnline?: () => boolean
  /** Called when the server answers 401 to the current token. */
  onUnauthorized?: () => void
  onReachabilityChange?: (isServerReachable: boolean) => void
}

export function createHttpTransport(baseUrl: string): HttpTransport {
  return { baseUrl, fetch: (request, init) => fetch(request, init) }
}

// The body is read here so that the timeout also covers a stalled download.
async function fetchTextWithTimeout(
  fetch: HttpTransport["fetch"],
  request: Request,
) {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await fetch(request, { signal: controller.signal })
    const bodyText = await response.text()
    // Throws for a captive portal's page, and for the partial body that
    // expo/fetch resolves on Android when the connection drops.
    if (response.status !== 204) JSON.parse(bodyText)
    return { response, bodyText }
  } catch (cause) {
    const code = controller.signal.aborted ? "timeout" : "unreachable"
    throw new NetworkError(code, { cause })
  } finally {
    clearTimeout(timer)
  }
}

async function fetchOrThrow(fetch: HttpTransport["fetch"], request: Request) {
  const { response, bodyText } = await fetchTextWithTimeout(fetch, request)
  if (response.ok) {
    return new Response(bodyText || null, { status: response.status })
  }
  const retryAfterSeconds = Number(response.headers.get("Retry-After"))
  throw createResponseError(
    response.status,
    bodyText,
    retryAfterSeconds || undefined,
  )
}

/** A `fetch` that adds the bearer token and throws on every failure. */
export function createApiFetch({
  fetch,
  getToken,
  isOnline = () => true,
  onUnauthorized,
  onReachabilityChange,
}: ApiFetchOptions): (request: Request) => Promise<Response> {
  return async (request) => {
    if (!isOnline()) throw new NetworkError("offline")

    const token = getToken()
    if (token) request.headers.set("Authorization", `Bearer ${token}`)

    try {
      const response = await fetchOrThrow(fetch, request)
      onReachabilityChange?.(true)
      return response
    } catch (error) {
      onReachabilityChange?.(error instanceof ApiError)
      const isUnauthorized = error instanceof ApiError && error.status === 401
      if (isUnauthorized && token && token === getToken()) onUnauthorized?.()
      throw error
    }
  }
}
