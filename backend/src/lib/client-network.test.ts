import { describe, expect, it } from "vitest"
import { setUpTestServer } from "../test/test-server.ts"

const ADDRESS_LIMIT = 30

/** Submits one form more than the limit allows, and returns the last status. */
async function exceedAddressLimit(server, getForwardedFor) {
  let response
  for (let index = 0; index <= ADDRESS_LIMIT; index++) {
    response = await server.api
      .post("/delete-account")
      .set("X-Forwarded-For", getForwardedFor(index))
      .type("form")
      .send({ phone: String(9000000000 + index) })
  }
  return response.status
}

describe("an address limit without a proxy", () => {
  const server = setUpTestServer()

  it("ignores X-Forwarded-For", async () => {
    expect(
      await exceedAddressLimit(server, (index) => `192.0.2.${index}`),
    ).toBe(429)
  })
})

describe("an address limit behind one proxy", () => {
  const server = setUpTestServer(({ config }) => ({
    config: { ...config, trustProxy: 1 },
  }))

  it.each([
    ["counts clients separately", (index) => `192.0.2.${index}`, 200],
    [
      "ignores addresses that the client prepends",
      (index) => `192.0.2.${index}, 198.51.100.1`,
      429,
    ],
    ["counts an IPv6 /64 as one client", (index) => `2001:db8::${index}`, 429],
  ])("%s", async (_title, getForwardedFor, expectedStatus) => {
    expect(await exceedAddressLimit(server, getForwardedFor)).toBe(
      expectedStatus,
    )
  })
})
