import { describe, expect, it } from "vitest"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()

describe("GET /me", () => {
  it("returns the signed-in user", async () => {
    const owner = await server.signInOwner()

    const response = await owner.api.get("/me")

    expect(response.body).toMatchObject({ id: owner.id, phone: owner.phone })
  })
})

describe("PATCH /me", () => {
  it("changes one notification preference and keeps the others", async () => {
    const owner = await server.signInOwner()

    const response = await owner.api
      .patch("/me")
      .send({ notifPrefs: { tapsDigest: false } })

    expect(response.body.notifPrefs).toMatchObject({
      tapsDigest: false,
      newEnquiry: true,
    })
  })

  it.each([
    [{ language: "fr" }, { language: "invalid" }],
    [{ displayName: "  " }, { displayName: "required" }],
    [{ displayName: "a".repeat(81) }, { displayName: "too_long" }],
  ])(
    "returns 400 with an error code per field for %j",
    async (body, fields) => {
      const owner = await server.signInOwner()

      const response = await owner.api.patch("/me").send(body).expect(400)

      expect(response.body.fields).toEqual(fields)
    },
  )
})
