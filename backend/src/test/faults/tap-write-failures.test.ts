import { beforeEach, describe, expect, it, onTestFinished } from "vitest"
import { createTapRecorder } from "../../services/tap-recorder.ts"
import { recordTaps } from "../../repositories/taps.repository.ts"
import { createCard, listTapEvents, tapCard } from "../cards.factories.ts"
import { setUpTestServer } from "../test-server.ts"
import { holdLock, waitForBlockedQuery } from "./database-faults.ts"

const LOCK_DAILY_ROW = "SELECT FROM tap_daily WHERE card_id = $1 FOR UPDATE"
const server = setUpTestServer()
let firstCard
let secondCard

beforeEach(async () => {
  server.clock.setTime("2027-01-11T10:00:00+05:30")
  const owner = await server.signInOwner()
  const cards = [
    await createCard(server, owner),
    await createCard(server, owner),
  ]
  ;[firstCard, secondCard] = cards.sort((a, b) => (a.id < b.id ? -1 : 1))
  await tapCard(server, firstCard)
  await tapCard(server, secondCard)
})

function buildTap({ code }) {
  return { code, source: "qr", userAgentClass: "android", isCounted: true }
}

async function rejectTapInserts() {
  await server.pool.query(
    "ALTER TABLE tap_events ADD CONSTRAINT rejected CHECK (false) NOT VALID",
  )
  onTestFinished(() =>
    server.pool.query("ALTER TABLE tap_events DROP CONSTRAINT rejected"),
  )
}

describe("a tap that cannot be stored", () => {
  it.each([
    [
      "its daily row is locked",
      () => holdLock(server.databaseUrl, LOCK_DAILY_ROW, [firstCard.id]),
    ],
    [
      "the event table is locked",
      () => holdLock(server.databaseUrl, "LOCK TABLE tap_events"),
    ],
    ["the insert fails", rejectTapInserts],
  ])(
    "is redirected and logged as lost when %s",
    async (_fault, injectFault) => {
      await injectFault()

      await tapCard(server, firstCard)
        .expect(302)
        .expect("Location", firstCard.destValue)

      expect(server.logLines).toContainEqual(
        expect.objectContaining({ msg: "taps lost", lostTapCount: 1 }),
      )
    },
  )
})

describe("a batch of taps", () => {
  it("is stored while its card's row is locked", async () => {
    await holdLock(server.databaseUrl, "SELECT FROM cards FOR UPDATE")

    await tapCard(server, firstCard).expect(302)

    expect(await listTapEvents(server.pool)).toHaveLength(3)
  })

  it("loses only the taps of the card whose daily row is locked", async () => {
    await holdLock(server.databaseUrl, LOCK_DAILY_ROW, [firstCard.id])
    const recordTap = createTapRecorder(server.dependencies)

    await Promise.all([firstCard, secondCard].map(buildTap).map(recordTap))

    const newEvents = (await listTapEvents(server.pool)).slice(2)
    expect(newEvents).toMatchObject([{ cardId: secondCard.id }])
  })

  it("locks daily rows in card id order, whatever the order of arrival", async () => {
    const releaseLock = await holdLock(server.databaseUrl, LOCK_DAILY_ROW, [
      firstCard.id,
    ])
    const batch = recordTaps(
      server.pool,
      [secondCard, firstCard].map(buildTap),
      server.clock.now(),
    )
    await waitForBlockedQuery(server.pool)

    const { rowCount: unlockedRowCount } = await server.pool.query(
      `${LOCK_DAILY_ROW} SKIP LOCKED`,
      [secondCard.id],
    )

    await releaseLock()
    await batch
    expect(unlockedRowCount).toBe(1)
  })
})
