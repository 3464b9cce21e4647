import { beforeEach, expect, it } from "vitest"
import { addCalendarDays } from "../rules/india-time.ts"
import { createCard, insertDailyTaps } from "../test/cards.factories.ts"
import { listItems } from "../test/enquiries.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"
import { sendTapsDigests } from "./taps-digest.ts"

const YESTERDAY = "2027-01-10"

const server = setUpTestServer()
let owner
let counterCard

beforeEach(async () => {
  server.clock.setTime("2026-12-01T09:00+05:30")
  owner = await server.signInOwner()
  counterCard = await createCard(server, owner, { name: "Billing counter" })
})

function runJob() {
  server.clock.setTime("2027-01-11T09:00+05:30")
  return sendTapsDigests(server.dependencies)
}

const listDigests = async () =>
  (await listItems(owner, "/notifications")).map(({ data }) => data)

it("reports the previous IST day's taps and top card", async () => {
  const doorCard = await createCard(server, owner)
  await insertDailyTaps(server, counterCard, { total: 30, date: YESTERDAY })
  await insertDailyTaps(server, doorCard, { total: 12, date: YESTERDAY })
  await insertDailyTaps(server, doorCard, { total: 99, date: "2027-01-11" })

  await runJob()

  expect(await listDigests()).toEqual([
    {
      date: YESTERDAY,
      tapCount: 42,
      topCardName: "Billing counter",
      inactiveCardNames: [],
    },
  ])
})

it("names a card whose usual taps have stopped", async () => {
  const tableCard = await createCard(server, owner, { name: "Table 4" })
  for (let ageDays = 3; ageDays < 28; ageDays++) {
    await insertDailyTaps(server, tableCard, {
      total: 10,
      date: addCalendarDays(YESTERDAY, -ageDays),
    })
  }
  await insertDailyTaps(server, counterCard, { total: 30, date: YESTERDAY })

  await runJob()

  expect(await listDigests()).toMatchObject([
    { inactiveCardNames: ["Table 4"] },
  ])
})

it("sends one digest for concurrent and repeated runs", async () => {
  await insertDailyTaps(server, counterCard, { date: YESTERDAY })

  await Promise.all([runJob(), runJob()])
  await runJob()

  expect(await listDigests()).toHaveLength(1)
})

it("sends nothing for a day without taps", async () => {
  await runJob()

  expect(await listDigests()).toEqual([])
})

it("sends nothing when the digest is off", async () => {
  await insertDailyTaps(server, counterCard, { date: YESTERDAY })
  await owner.api.patch("/me").send({ notifPrefs: { tapsDigest: false } })

  await runJob()

  expect(await listDigests()).toEqual([])
})
