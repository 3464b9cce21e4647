import { beforeEach, describe, expect, it } from "vitest"
import { setCardSuspension } from "../repositories/card-ownership.repository.ts"
import {
  buildTimeWindow,
  createCard,
  patchCard,
  tapCard,
} from "../test/cards.factories.ts"
import { PUBLIC_BASE_URL, setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner
let card

beforeEach(async () => {
  owner = await server.signInOwner()
  card = await createCard(server, owner)
})

async function listCards(account = owner) {
  return (await account.api.get("/cards")).body.items
}

describe("GET /cards", () => {
  it("omits other owners' cards", async () => {
    expect(await listCards(await server.signInOwner())).toEqual([])
  })

  it("includes the reason for a suspension", async () => {
    await setCardSuspension(server.pool, card.code, "Reported as phishing")

    expect(await listCards()).toMatchObject([
      { suspensionReason: "Reported as phishing" },
    ])
  })

  it("keeps updatedAt unchanged by a tap", async () => {
    await tapCard(server, card)

    expect(await listCards()).toMatchObject([
      { updatedAt: card.updatedAt, tapsLast7Days: 1 },
    ])
  })
})

describe("PATCH /cards/:id", () => {
  it.each([{ name: "बिलिंग काउंटर" }, { state: "paused" }])(
    "changes only %o",
    async (changes) => {
      const response = await patchCard(owner, card, changes).expect(200)

      expect(response.body).toEqual({
        ...card,
        ...changes,
        updatedAt: expect.any(String),
      })
    },
  )

  it.each([
    ["review", "g.page/r/abc/review", "https://g.page/r/abc/review"],
    ["menu", "example.in/menu", "https://example.in/menu"],
    ["instagram", "@tea.house", "https://www.instagram.com/tea.house/"],
    ["whatsapp", "९८७६५ ४३२१०", "https://wa.me/919876543210"],
    [
      "upi",
      " shop@okbank ",
      "upi://pay?pa=shop@okbank&pn=Tea%20%26%20Toast&cu=INR",
    ],
  ])(
    "normalises the %s destination %s",
    async (destType, destValue, expectedValue) => {
      const response = await patchCard(owner, card, {
        destType,
        destValue,
        payeeName: "Tea & Toast",
      })

      expect(response.body).toMatchObject({
        destType,
        destValue: expectedValue,
      })
    },
  )

  it("keeps destType when only destValue is sent", async () => {
    const response = await patchCard(owner, card, {
      destValue: "shop.example.in",
    })

    expect(response.body).toMatchObject({
      destType: "website",
      destValue: "https://shop.example.in/",
    })
  })

  it.each([
    [{ name: " " }, { name: "required" }],
    [{ name: "a".repeat(41) }, { name: "too_long" }],
    [{ state: "unassigned" }, { state: "invalid" }],
    [{ destValue: "http://example.in" }, { destValue: "url_not_https" }],
    [
      { destValue: "javascript:alert(1)" },
      { destValue: "url_unsupported_scheme" },
    ],
    [
      { destValue: "https://bank.in@other.example" },
      { destValue: "url_has_credentials" },
    ],
    [
      { destValue: `${PUBLIC_BASE_URL}/q/7KQ4M2XD9RTA` },
      { destValue: "url_is_card_link" },
    ],
    [
      { destType: "upi", destValue: "shop@", payeeName: "Shop" },
      { destValue: "upi_id_missing_handle" },
    ],
    [{ destType: "upi", destValue: "shop@okbank" }, { payeeName: "required" }],
    [
      { timeWindows: [buildTimeWindow(), buildTimeWindow()] },
      { "timeWindows.1.startMinute": "time_windows_overlap" },
    ],
    [
      { timeWindows: [buildTimeWindow({ destValue: "" })] },
      { "timeWindows.0.destValue": "required" },
    ],
  ])("returns 400 for %j", async (changes, expectedFields) => {
    const response = await patchCard(owner, card, changes).expect(400)

    expect(response.body.fields).toEqual(expectedFields)
  })

  it("replaces all time windows", async () => {
    const scheduled = await patchCard(owner, card, {
      timeWindows: [
        buildTimeWindow({ weekdays: [1] }),
        buildTimeWindow({ weekdays: [2] }),
      ],
    })

    const response = await patchCard(owner, scheduled.body, {
      timeWindows: [buildTimeWindow({ weekdays: [3] })],
    })

    expect(response.body.timeWindows).toMatchObject([{ weekdays: [3] }])
  })

  it("keeps time windows when the destination changes", async () => {
    const scheduled = await patchCard(owner, card, {
      timeWindows: [buildTimeWindow()],
    })

    const response = await patchCard(owner, scheduled.body, {
      destValue: "shop.example.in",
    })

    expect(response.body.timeWindows).toEqual(scheduled.body.timeWindows)
  })

  it("returns 409 with the server copy when updatedAt is stale", async () => {
    const renamed = await patchCard(owner, card, { name: "First" })

    const response = await patchCard(owner, card, { name: "Second" }).expect(
      409,
    )

    expect(response.body).toMatchObject({
      code: "stale_write",
      current: renamed.body,
    })
  })

  it("applies exactly one of several concurrent edits", async () => {
    const responses = await Promise.all(
      ["A", "B", "C", "D"].map((name) => patchCard(owner, card, { name })),
    )

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409, 409,
    ])
  })

  it("answers a repeated Idempotency-Key with the first response", async () => {
    const sendEdit = () =>
      patchCard(owner, card, { name: "Once" }).set("Idempotency-Key", "edit-1")
    const firstResponse = await sendEdit()

    const secondResponse = await sendEdit().expect(200)

    expect(secondResponse.body).toEqual(firstResponse.body)
  })

  it("returns 404 for another owner's card", async () => {
    const response = await patchCard(await server.signInOwner(), card, {
      name: "Taken",
    })

    expect(response.status).toBe(404)
  })
})

describe("GET /cards/:id/history", () => {
  async function getHistory(query = {}) {
    return (await owner.api.get(`/cards/${card.id}/history`).query(query)).body
  }

  it("lists destinations from the current one back to the first", async () => {
    await patchCard(owner, card, { destType: "instagram", destValue: "chai" })

    expect((await getHistory()).items).toMatchObject([
      { destType: "instagram" },
      { destType: "website" },
    ])
  })

  it("records a change of time windows", async () => {
    await patchCard(owner, card, { timeWindows: [buildTimeWindow()] })

    expect((await getHistory()).items).toMatchObject([
      { timeWindows: [buildTimeWindow()] },
      { timeWindows: [] },
    ])
  })

  it.each([
    { name: "Renamed" },
    { state: "paused" },
    { destValue: "example.in", timeWindows: [] },
  ])("records nothing for %j", async (changes) => {
    await patchCard(owner, card, changes).expect(200)

    expect((await getHistory()).items).toHaveLength(1)
  })

  it("returns entries that PATCH accepts as a restore", async () => {
    const changed = await patchCard(owner, card, {
      destValue: "shop.example.in",
      timeWindows: [buildTimeWindow()],
    })
    const firstEntry = (await getHistory()).items.at(-1)

    const response = await patchCard(owner, changed.body, firstEntry)

    expect(response.body).toEqual({ ...card, updatedAt: expect.any(String) })
  })

  it("continues after 50 entries from nextCursor", async () => {
    for (let index = 0; index < 50; index++) {
      card = (
        await patchCard(owner, card, { destValue: `example.in/${index}` })
      ).body
    }
    const { nextCursor } = await getHistory()

    expect(await getHistory({ cursor: nextCursor })).toMatchObject({
      items: [{ destValue: "https://example.in/" }],
      nextCursor: null,
    })
  })
})
