import { expect, it } from "vitest"
import { MAX_QUEUED_TAP_COUNT } from "../../services/tap-recorder.ts"
import { createCard, listTapEvents, tapCard } from "../cards.factories.ts"
import { setUpTestServer } from "../test-server.ts"

let resumeDatabase
const databaseResumed = new Promise((resolve) => (resumeDatabase = resolve))
const server = setUpTestServer(({ tapPool }) => ({
  tapPool: {
    query: (...parameters) =>
      databaseResumed.then(() => tapPool.query(...parameters)),
  },
}))

it("refuses the tap above the queue's limit at once, and stores the rest", async () => {
  const card = await createCard(server, await server.signInOwner())
  // One tap is in flight while the others queue.
  const acceptedCount = 1 + MAX_QUEUED_TAP_COUNT
  const responses = Array.from({ length: acceptedCount + 1 }, async () =>
    tapCard(server, card),
  )

  const firstResponse = await Promise.race(responses)
  resumeDatabase()
  await Promise.all(responses)

  expect(firstResponse).toMatchObject({ status: 503, type: "text/html" })
  expect(await listTapEvents(server.pool)).toHaveLength(acceptedCount)
})
