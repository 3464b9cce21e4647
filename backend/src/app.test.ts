import { describe, expect, it } from "vitest"
import { setUpTestServer } from "./test/test-server.ts"

const BROWSER_ACCEPT_HEADER = "text/html,application/xml;q=0.9,*/*;q=0.8"
const server = setUpTestServer()

describe.each(["/unknown", `/media/${crypto.randomUUID()}.pdf`])(
  "GET of a missing resource %#",
  (path) => {
    it.each([
      [BROWSER_ACCEPT_HEADER, "text/html"],
      ["*/*", "application/json"],
    ])("answers Accept %s with a 404 of type %s", async (accept, type) => {
      const response = await server.api.get(path).set("Accept", accept)

      expect(response).toMatchObject({ status: 404, type })
    })
  },
)
