import { once } from "node:events"
import { createServer } from "node:http"
import { setTimeout } from "node:timers/promises"
import { expect, it, onTestFinished } from "vitest"
import { FAILED_LOOKUP_LIMIT } from "../../controllers/card-activation.controller.ts"
import { createCard, patchCard, tapCard } from "../cards.factories.ts"
import {
  setUpFixtureServer,
  startProductionProcess,
} from "./production-processes.ts"
import { countStoredTaps, startTapLoad } from "./tap-load.ts"

const PINO_ERROR_LEVEL = 50
const fixtures = setUpFixtureServer()

function startTwoProcesses(environment = {}) {
  return Promise.all([
    startProductionProcess(fixtures.databaseUrl, environment),
    startProductionProcess(fixtures.databaseUrl, environment),
  ])
}

function createCards(owner, length) {
  return Promise.all(Array.from({ length }, () => createCard(fixtures, owner)))
}

/** Edits through one process, and checks the next tap through the other. */
async function editRepeatedly([editingServer, tappedServer], owner, card) {
  for (let index = 0; index < 10; index++) {
    const destValue = `https://example.in/${index}`
    card = (
      await patchCard(editingServer.connectOwner(owner), card, {
        destValue,
      }).expect(200)
    ).body
    await tapCard(tappedServer, card)
      .query({ preview: 1 })
      .expect("Location", destValue)
  }
}

it("serves taps during edits, releases and a deletion without error or staleness", async () => {
  const [owner, deletedOwner] = [
    await fixtures.signInOwner(),
    await fixtures.signInOwner(),
  ]
  const [firstCard, secondCard, ...releasedCards] = await createCards(owner, 5)
  const cards = [
    firstCard,
    secondCard,
    ...releasedCards,
    ...(await createCards(deletedOwner, 4)),
  ]
  const servers = await startTwoProcesses()
  const load = startTapLoad(servers, cards)
  await load.waitForMoreTaps(100)

  await Promise.all([
    editRepeatedly(servers, owner, firstCard),
    editRepeatedly(servers.toReversed(), owner, secondCard),
    ...releasedCards.map(({ id }) =>
      servers[0]
        .connectOwner(owner)
        .api.post(`/cards/${id}/release`)
        .expect(204),
    ),
    servers[1].connectOwner(deletedOwner).api.delete("/me").expect(204),
  ])

  const statuses = await load.stop()
  const redirectCount = statuses.filter((status) => status === 302).length
  // A released card answers 200 with the "not activated" page.
  expect(new Set(statuses)).toEqual(new Set([302, 200]))
  expect(await countStoredTaps(fixtures.pool)).toEqual({
    eventCount: redirectCount,
    dailyTotal: redirectCount,
    hourlyTotal: redirectCount,
  })
  expect(
    servers
      .flatMap(({ logLines }) => logLines)
      .filter(({ level }) => level >= PINO_ERROR_LEVEL),
  ).toEqual([])
})

it("enforces a rate limit exactly", async () => {
  const owner = await fixtures.signInOwner()
  const servers = await startTwoProcesses()
  const { maxCount } = FAILED_LOOKUP_LIMIT

  const responses = await Promise.all(
    Array.from({ length: 2 * maxCount }, (_, index) =>
      servers[index % 2]
        .connectOwner(owner)
        .api.post("/cards/activate")
        .send({ code: "7KQ4M2XD9RTA" }),
    ),
  )

  expect(responses.filter(({ status }) => status === 404)).toHaveLength(
    maxCount,
  )
})

it("sends one SMS although both processes run the job", async () => {
  let smsCount = 0
  // The delay keeps one process's run open while the other's starts.
  const smsServer = createServer(async (_request, response) => {
    smsCount++
    await setTimeout(300)
    response.end()
  }).listen(0, "127.0.0.1")
  await once(smsServer, "listening")
  onTestFinished(() => void smsServer.close())
  const servers = await startTwoProcesses({
    SMS_URL: `http://127.0.0.1:${smsServer.address().port}/`,
  })
  const owner = await fixtures.signInOwner()
  // An edit that is a minute old is due at the next run.
  fixtures.clock.advanceSeconds(-60)

  await patchCard(owner, await createCard(fixtures, owner), {
    destType: "upi",
    destValue: "shop@okbank",
    payeeName: "Shop",
  })
  await expect.poll(() => smsCount, { timeout: 15_000 }).toBeGreaterThan(0)
  await Promise.all(servers.map((server) => server.stop()))

  expect(smsCount).toBe(1)
})
