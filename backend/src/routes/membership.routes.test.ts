import { expect, it } from "vitest"
import { setMembership } from "../test/operator.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()

it("reports the state none without a membership", async () => {
  const owner = await server.signInOwner()

  const { body } = await owner.api.get("/membership").expect(200)

  expect(body).toEqual({ ownerId: owner.id, state: "none" })
})

it.each([
  ["2030-07-14T23:59:00+05:30", "active"],
  ["2030-07-15T00:00:00+05:30", "expiring"],
  ["2030-08-14T23:59:00+05:30", "expiring"],
  ["2030-08-15T00:00:00+05:30", "expired"],
])("at %s, a membership ending on 14 August is %s", async (time, state) => {
  const owner = await server.signInOwner()
  await setMembership(server, owner, "2030-08-14")
  server.clock.setTime(time)

  const { body } = await owner.api.get("/membership").expect(200)

  expect(body.state).toBe(state)
})
