import type { HttpTransport } from "@/services/api/api-fetch"

type FakeRequest = {
  method: string
  path: string
  params: Record<string, string>
  query: Record<string, string>
  /** Names are in lower case. */
  headers: Record<string, string>
  body: Record<string, unknown>
}

type RouteHandler = (request: FakeRequest) => unknown

/** Maps "METHOD /path/:param" to a response body, a Response or a handler. */
export type FakeRoutes = Record<string, RouteHandler | object | null>

export function createErrorResponse(
  status: number,
  code: string,
  extraBody: object = {},
  headers: Record<string, string> = {},
): Response {
  const body = JSON.stringify({ code, message: code, ...extraBody })
  return new Response(body, { status, headers })
}

function matchRoute(route: string, { method, path }: FakeRequest) {
  const pattern = route.replace(/:(\w+)/g, "(?<$1>[^/]+)")
  const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`)
  return match && { ...match.groups }
}

async function parseRequest(request: Request): Promise<FakeRequest> {
  const url = new URL(request.url)
  return {
    method: request.method,
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: JSON.parse((await request.text()) || "{}"),
  }
}

function toResponse(result: unknown): Response {
  if (result instanceof Response) return result.clone()
  if (result === undefined || result === null) {
    return new Response(null, { status: 204 })
  }
  return new Response(JSON.stringify(result))
}

export function createFakeApi(initialRoutes: FakeRoutes = {}) {
  const routes = { ...initialRoutes }
  const requests: FakeRequest[] = []
  let isReachable = true
  let shouldLoseWriteResponse = false

  async function handleRequest(request: FakeRequest): Promise<Response> {
    // A literal route such as /cards/activate wins over /cards/:id.
    const literalRoute = `${request.method} ${request.path}`
    const route =
      literalRoute in routes
        ? literalRoute
        : Object.keys(routes).find((key) => matchRoute(key, request))
    if (!route) return createErrorResponse(404, "not_found")

    request.params = matchRoute(route, request) ?? {}
    const handler = routes[route]
    return toResponse(
      typeof handler === "function" ? await handler(request) : handler,
    )
  }

  const http: HttpTransport = {
    baseUrl: "https://api.tapsetu.test",
    fetch: async (rawRequest) => {
      if (!isReachable) throw new TypeError("Network request failed")
      const request = await parseRequest(rawRequest)
      requests.push(request)
      const response = await handleRequest(request)
      if (shouldLoseWriteResponse && request.method !== "GET") {
        shouldLoseWriteResponse = false
        throw new TypeError("Network request failed")
      }
      return response
    },
  }

  return {
    http,
    setRoutes: (newRoutes: FakeRoutes) => void Object.assign(routes, newRoutes),
    getRequests: (route: string) =>
      requests.filter((request) => matchRoute(route, request)),
    setReachable: (value: boolean) => {
      isReachable = value
    },
    /** The next request other than a GET is handled, and then fails. */
    loseNextResponse: () => {
      shouldLoseWriteResponse = true
    },
  }
}

export type FakeApi = ReturnType<typeof createFakeApi>
