import fc from "fast-check"
import { expect, it } from "vitest"
import { createPopulatedOwner } from "../test/account.factories.ts"
import {
  buildRequest,
  operations,
  sendRequest,
} from "../test/api-operations.ts"
import { setUpTestServer } from "../test/test-server.ts"

const MALFORMED_VALUES = [
  "a\u0000b",
  "a\ud800",
  "",
  "क".repeat(5000),
  "0000-01-01T00:00:00.000Z",
  null,
  -1,
  2 ** 40,
  ["a\u0000"],
  [{ label: "\ud800", url: "\u0000", role: "user", text: "\u0000" }],
  { toString: 1 },
  ...fc.sample(fc.jsonValue(), { seed: 20270111, numRuns: 3 }),
]
const MALFORMED_URL_PARTS = [
  "%00",
  "%ED%A0%80",
  "%",
  "..%2F..",
  "-1",
  "9".repeat(30),
  "e30",
  "bnVsbA",
]

const server = setUpTestServer()

function listMalformedUrls({ path, hasPathParameter, queryNames }, url) {
  return MALFORMED_URL_PARTS.flatMap((part) => [
    ...(hasPathParameter ? [path.replace(/\{\w+\}/, part)] : []),
    ...queryNames.map((name) => `${url}?${name}=${part}`),
    ...queryNames.map((name) => `${url}?${name}=1&${name}=${part}`),
  ])
}

it.each(
  operations.filter(
    ({ hasPathParameter, queryNames }) => hasPathParameter || queryNames.length,
  ),
)(
  "$method $path returns no server error for a malformed URL",
  async (operation) => {
    const { api, records } = await createPopulatedOwner(server)
    const request = buildRequest(operation, records)

    for (const url of listMalformedUrls(operation, request.url)) {
      const response = await sendRequest(api, { ...request, url })
      expect(response.status, url).toBeLessThan(500)
    }
  },
)

it.each(operations.filter(({ bodySchema }) => bodySchema))(
  "$method $path returns no server error for a malformed field",
  async (operation) => {
    const { api, records } = await createPopulatedOwner(server)
    const request = buildRequest(operation, records)

    for (const name of Object.keys(operation.bodySchema.properties)) {
      for (const value of MALFORMED_VALUES) {
        const body = { ...request.body, [name]: value }
        const response = await sendRequest(api, { ...request, body })
        expect(response.status, JSON.stringify(body)).toBeLessThan(500)
        // Otherwise every edit after a successful one stops as a stale write.
        request.body.updatedAt &&=
          response.body.updatedAt ?? request.body.updatedAt
      }
    }
  },
)

it.each([
  ["{", 400],
  ["null", 400],
  [JSON.stringify({ displayName: "a".repeat(300_000) }), 413],
])(
  "answers malformed body %# with a JSON error",
  async (body, expectedStatus) => {
    const { api } = await server.signInOwner()

    const response = await api.patch("/me").type("json").send(body)

    expect([response.status, response.type]).toEqual([
      expectedStatus,
      "application/json",
    ])
  },
)

it.each(
  ["/q/", "/n/", "/p/", "/m/", "/e/"].flatMap((prefix) =>
    MALFORMED_URL_PARTS.map((part) => prefix + part),
  ),
)("answers GET %s with a client error", async (url) => {
  expect((await server.api.get(url)).clientError).toBe(true)
})
