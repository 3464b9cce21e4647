import { expect, it } from "vitest"
import { setUpTestServer } from "../test/test-server.ts"
import { accountJobs } from "./account.jobs.ts"

const server = setUpTestServer()
const job = accountJobs.find(({ name }) => name === "delete-expired-rows")

it.each([
  [89, 1],
  [91, 0],
])("after %i days leaves %i sessions", async (dayCount, expectedCount) => {
  await server.api.post("/auth/session").send({
    providerId: "dev",
    code: "asha",
    codeVerifier: "verifier",
    nonce: "nonce",
  })
  server.clock.advanceSeconds(dayCount * 86_400)

  await job.run(server.dependencies)

  expect((await server.pool.query("SELECT FROM sessions")).rowCount).toBe(
    expectedCount,
  )
})
