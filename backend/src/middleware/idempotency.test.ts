import { beforeEach, describe, expect, it } from "vitest"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

function postContact({ api }, body = { name: "Dev Patel" }) {
  return api.post("/contacts").set("Idempotency-Key", "edit-1").send(body)
}

describe("Idempotency-Key", () => {
  it("applies concurrent requests with one key once", async () => {
    await Promise.all([postContact(owner), postContact(owner)])

    expect((await owner.api.get("/contacts")).body.items).toHaveLength(1)
  })

  it("repeats the first response", async () => {
    const expectedResponse = await postContact(owner)

    expect((await postContact(owner)).body).toEqual(expectedResponse.body)
  })

  it("does not give one owner another's response", async () => {
    await postContact(owner)

    const response = await postContact(await server.signInOwner(), {
      name: "Farah",
    })

    expect(response.body.name).toBe("Farah")
  })

  it("returns 400 for a key first sent to another path", async () => {
    await postContact(owner)

    const response = await owner.api
      .post("/profiles")
      .set("Idempotency-Key", "edit-1")
      .send({ name: "Asha" })

    expect(response.body.code).toBe("idempotency_key_reused")
  })
})
