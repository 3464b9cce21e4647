import { expect, it } from "vitest"
import { createCard, patchCard } from "../cards.factories.ts"
import { holdLock, waitForBlockedQuery } from "./database-faults.ts"
import {
  setUpFixtureServer,
  startProductionProcess,
} from "./production-processes.ts"
import { countStoredTaps, startTapLoad } from "./tap-load.ts"

const fixtures = setUpFixtureServer()

it("has stored every answered tap when SIGKILL arrives under load", async () => {
  const owner = await fixtures.signInOwner()
  const cards = [
    await createCard(fixtures, owner),
    await createCard(fixtures, owner),
  ]
  const server = await startProductionProcess(fixtures.databaseUrl)
  const load = startTapLoad([server], cards)
  await load.waitForMoreTaps(200)

  await server.stop("SIGKILL")

  const answeredCount = (await load.stop()).filter(
    (status) => status === 302,
  ).length
  const { eventCount, dailyTotal, hourlyTotal } = await countStoredTaps(
    fixtures.pool,
  )
  expect(answeredCount).toBeGreaterThan(200)
  expect(eventCount).toBeGreaterThanOrEqual(answeredCount)
  expect([dailyTotal, hourlyTotal]).toEqual([eventCount, eventCount])
})

it("finishes a request in flight and exits with 0 on SIGTERM", async () => {
  const owner = await fixtures.signInOwner()
  const card = await createCard(fixtures, owner)
  const server = await startProductionProcess(fixtures.databaseUrl)
  const releaseLock = await holdLock(
    fixtures.databaseUrl,
    "SELECT FROM cards FOR UPDATE",
  )
  const response = Promise.resolve(
    patchCard(server.connectOwner(owner), card, { name: "Counter" }),
  )
  await waitForBlockedQuery(fixtures.pool)

  const exitCode = server.stop("SIGTERM")
  await expect
    .poll(() => server.logLines, { timeout: 10_000 })
    .toContainEqual(expect.objectContaining({ msg: "shutting down" }))
  await releaseLock()

  expect((await response).body.name).toBe("Counter")
  expect(await exitCode).toBe(0)
})
