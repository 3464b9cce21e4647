import { createErrorResponse, createFakeApi } from "@/test/fake-api"

import { createHttpTransport, REQUEST_TIMEOUT_MS } from "./api-fetch"
import { createApiClient } from "./client"

function createTestClient(response, options = {}) {
  const api = createFakeApi({ "GET /me": response })
  const client = createApiClient({
    ...api.http,
    getToken: () => "token-1",
    ...options,
  })
  return { api, client }
}

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

it("sends the bearer token", async () => {
  const { api, client } = createTestClient({})

  await client.GET("/me")

  const [request] = api.getRequests("GET /me")
  expect(request.headers.authorization).toBe("Bearer token-1")
})

it("throws an ApiError with the code, fields and Retry-After", async () => {
  const fields = { phone: "invalid_phone" }
  const { client } = createTestClient(
    createErrorResponse(
      429,
      "rate_limited",
      { fields },
      { "Retry-After": "12" },
    ),
  )

  await expect(client.GET("/me")).rejects.toMatchObject({
    name: "ApiError",
    status: 429,
    code: "rate_limited",
    fields,
    retryAfterSeconds: 12,
  })
})

it("fails without a request while offline", async () => {
  const { api, client } = createTestClient({}, { isOnline: () => false })

  await expect(client.GET("/me")).rejects.toMatchObject({ code: "offline" })
  expect(api.getRequests("GET /me")).toEqual([])
})

it("aborts the platform's fetch when no response arrives", async () => {
  jest.useFakeTimers()
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockReturnValue(new Promise(() => {}))
  const transport = createHttpTransport("https://api.tapsetu.test")
  const { client } = createTestClient({}, transport)

  void client.GET("/me")
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

  expect(fetchSpy.mock.lastCall[1].signal.aborted).toBe(true)
})

it.each([
  ["a captive portal's page", "<html>"],
  ["a truncated body", '{"id":"us'],
  ["an empty body", ""],
])("treats status 200 with %s as unreachable", async (_description, body) => {
  const { client } = createTestClient(new Response(body))

  await expect(client.GET("/me")).rejects.toMatchObject({ code: "unreachable" })
})

it("times out when the response body stalls", async () => {
  jest.useFakeTimers()
  const fetch = async (_request, { signal }) => ({
    text: () =>
      new Promise((_, reject) => signal.addEventListener("abort", reject)),
  })
  const { client } = createTestClient({}, { fetch })

  const result = client.GET("/me").catch((error) => error)
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

  expect(await result).toMatchObject({ name: "NetworkError", code: "timeout" })
})

it("does not treat a proxy's 401 page as an expired session", async () => {
  const onUnauthorized = jest.fn()
  const page = new Response("<html>", { status: 401 })
  const { client } = createTestClient(page, { onUnauthorized })

  await expect(client.GET("/me")).rejects.toMatchObject({ code: "unreachable" })
  expect(onUnauthorized).not.toHaveBeenCalled()
})
