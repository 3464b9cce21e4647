import { beforeEach, describe, expect, it } from "vitest"
import { addCalendarDays } from "../rules/india-time.ts"
import {
  createCard,
  insertDailyTaps,
  patchCard,
  tapCard,
} from "../test/cards.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const TODAY = "2027-01-11"
const server = setUpTestServer()
let owner
let card

beforeEach(async () => {
  server.clock.setTime(`${TODAY}T10:20:00+05:30`)
  owner = await server.signInOwner()
  card = await createCard(server, owner)
})

async function getInsights(range = 7, account = owner) {
  return (await account.api.get("/insights").query({ range }).expect(200)).body
}

/** Stores one tap on each day from `oldestAge` to `newestAge` days ago. */
async function insertTapsByAge(tappedCard, oldestAge, newestAge = oldestAge) {
  for (let age = oldestAge; age >= newestAge; age--) {
    await insertDailyTaps(server, tappedCard, {
      date: addCalendarDays(TODAY, -age),
    })
  }
}

describe("GET /insights", () => {
  it("counts taps by day, hour and source", async () => {
    for (const prefix of ["n", "q", "n", "q", "q"])
      await tapCard(server, card, prefix)

    expect((await getInsights()).items).toEqual([
      {
        cardId: card.id,
        date: TODAY,
        total: 5,
        nfcTotal: 2,
        byHour: Array(24).fill(0).with(10, 5),
      },
    ])
  })

  it("adds taps in a later hour to the same day", async () => {
    await tapCard(server, card)
    server.clock.advanceSeconds(3600)
    await tapCard(server, card)

    expect((await getInsights()).items).toMatchObject([
      { total: 2, byHour: Array(24).fill(0).with(10, 1).with(11, 1) },
    ])
  })

  it("starts a new day at 18:30 UTC", async () => {
    server.clock.setTime("2027-01-11T18:29:59Z")
    await tapCard(server, card)
    server.clock.setTime("2027-01-11T18:30:00Z")
    await tapCard(server, card)

    expect((await getInsights()).items).toMatchObject([
      { date: "2027-01-11", byHour: Array(24).fill(0).with(23, 1) },
      { date: "2027-01-12", byHour: Array(24).fill(0).with(0, 1) },
    ])
  })

  it.each([
    [7, "2027-01-05"],
    [30, "2026-12-13"],
    [90, "2026-10-14"],
  ])("covers %i days from %s", async (range, from) => {
    await insertTapsByAge(card, range, range - 1)

    expect(await getInsights(range)).toMatchObject({
      from,
      to: TODAY,
      items: [{ date: from }],
    })
  })

  it("totals the preceding range", async () => {
    await insertTapsByAge(card, 15, 0)

    expect((await getInsights()).previousTotal).toBe(7)
  })

  it("omits other owners' taps", async () => {
    await tapCard(server, card)

    expect((await getInsights(7, await server.signInOwner())).items).toEqual([])
  })

  it("returns 400 for another range", async () => {
    const response = await owner.api.get("/insights?range=365").expect(400)

    expect(response.body.fields).toEqual({ range: "invalid" })
  })
})

describe("tap figures in GET /cards", () => {
  async function getCard() {
    return (await owner.api.get("/cards")).body.items.find(
      ({ id }) => id === card.id,
    )
  }

  it("counts today and the six days before it", async () => {
    await insertTapsByAge(card, 10, 0)

    expect((await getCard()).tapsLast7Days).toBe(7)
  })

  it.each([
    [true, "has had no taps for 3 full days", [14, 4], 1],
    [false, "had a tap 3 days ago", [14, 3], 1],
    [false, "rarely gets taps", [9, 4], 1],
    [false, "stopped with the owner's other cards", [14, 4], 4],
  ])(
    "sets isInactive to %s for a card that %s",
    async (isInactive, _case, [oldestAge, newestAge], otherCardAge) => {
      await insertTapsByAge(card, oldestAge, newestAge)
      await insertTapsByAge(await createCard(server, owner), otherCardAge)

      expect(await getCard()).toMatchObject({ isInactive })
    },
  )

  it("does not mark a paused card as inactive", async () => {
    await insertTapsByAge(card, 14, 4)
    await insertTapsByAge(await createCard(server, owner), 1)
    await patchCard(owner, card, { state: "paused" })

    expect(await getCard()).toMatchObject({ isInactive: false })
  })
})
