import { describe, expect, it } from "vitest"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()

const submitPhone = (phone) =>
  server.api.post("/delete-account").type("form").send({ phone })

describe("POST /delete-account", () => {
  it("opens a support request in the account with that number", async () => {
    const owner = await server.signInOwner({ phone: "+919876543210" })

    await submitPhone("98765 43210").expect(200)

    expect((await owner.api.get("/support")).body.items).toMatchObject([
      { category: "account", state: "open" },
    ])
  })

  it("does not close the account", async () => {
    const owner = await server.signInOwner()

    await submitPhone(owner.phone)

    expect((await owner.api.get("/me")).body.deletionRequestedAt).toBeNull()
  })

  it("answers alike for a known and an unknown number", async () => {
    const owner = await server.signInOwner()

    const responses = [
      await submitPhone(owner.phone),
      await submitPhone("9123456789"),
    ]

    expect(responses[0].text).toBe(responses[1].text)
  })

  it("keeps an invalid number in the form", async () => {
    const response = await submitPhone("12345").expect(400)

    expect(response.text).toContain('value="12345"')
  })

  it("answers a third request for one number with a 429 page", async () => {
    await submitPhone("9123456789")
    await submitPhone("9123456789")

    const response = await submitPhone("9123456789")

    expect([response.status, response.type]).toEqual([429, "text/html"])
  })
})
