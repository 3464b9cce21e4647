import fc from "fast-check"
import { beforeEach, describe, expect, it } from "vitest"
import { findLiveTimeWindow } from "../rules/time-windows.ts"
import {
  buildTimeWindow,
  createCard,
  listTapEvents,
  tapCard,
} from "../test/cards.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const DEFAULT_URL = "https://example.in/"
const WINDOW_URL = buildTimeWindow().destValue
const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

function createScheduledCard(period) {
  return createCard(server, owner, { timeWindows: [buildTimeWindow(period)] })
}

async function getLocationAt(card, time) {
  server.clock.setTime(time)
  return (await tapCard(server, card)).headers.location
}

describe("a card with a time window", () => {
  // 11 January 2027 is a Monday.
  it.each([
    ["2027-01-11T11:59:59+05:30", DEFAULT_URL],
    ["2027-01-11T12:00:00+05:30", WINDOW_URL],
    ["2027-01-11T14:59:59+05:30", WINDOW_URL],
    ["2027-01-11T15:00:00+05:30", DEFAULT_URL],
    ["2027-01-12T13:00:00+05:30", DEFAULT_URL],
  ])("for Monday 12:00-15:00 at %s opens %s", async (time, expectedUrl) => {
    const card = await createScheduledCard({ weekdays: [1] })

    expect(await getLocationAt(card, time)).toBe(expectedUrl)
  })

  it.each([
    ["2027-01-09T01:00:00+05:30", DEFAULT_URL],
    ["2027-01-09T22:00:00+05:30", WINDOW_URL],
    ["2027-01-10T01:59:00+05:30", WINDOW_URL],
    ["2027-01-10T02:00:00+05:30", DEFAULT_URL],
    ["2027-01-10T23:00:00+05:30", DEFAULT_URL],
  ])("for Saturday 22:00-02:00 at %s opens %s", async (time, expectedUrl) => {
    const card = await createScheduledCard({
      weekdays: [6],
      startMinute: 22 * 60,
      endMinute: 2 * 60,
    })

    expect(await getLocationAt(card, time)).toBe(expectedUrl)
  })

  it("records the type that it served", async () => {
    const card = await createScheduledCard({})

    await getLocationAt(card, "2027-01-11T13:00:00+05:30")
    await getLocationAt(card, "2027-01-11T16:00:00+05:30")

    expect(await listTapEvents(server.pool)).toMatchObject([
      { destTypeAtTap: "menu" },
      { destTypeAtTap: "website" },
    ])
  })

  it("serves the window that the app shows as live", async () => {
    // Few distinct values make boundaries and equal ends likely.
    const minutes = fc.constantFrom(0, 1, 720, 1439)
    const periods = fc.record({
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      startMinute: minutes,
      endMinute: minutes,
    })
    const property = fc.asyncProperty(
      periods,
      fc.nat(6),
      minutes,
      async (period, weekday, minute) => {
        const time = new Date(
          Date.parse("2027-01-10T00:00+05:30") +
            (weekday * 1440 + minute) * 60_000,
        )
        const card = await createScheduledCard(period)

        expect(await getLocationAt(card, time)).toBe(
          findLiveTimeWindow([period], time) ? WINDOW_URL : DEFAULT_URL,
        )
      },
    )

    await fc.assert(property, { seed: 1, numRuns: 40 })
  })
})
