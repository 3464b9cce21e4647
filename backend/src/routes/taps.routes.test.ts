import { beforeEach, describe, expect, it } from "vitest"
import { setCardSuspension } from "../repositories/card-ownership.repository.ts"
import { formatCardCode } from "../rules/card-code.ts"
import {
  ANDROID_USER_AGENT,
  createCard,
  issueCard,
  listTapEvents,
  patchCard,
  tapCard,
} from "../test/cards.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const IPHONE_USER_AGENT =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1"
const DESKTOP_USER_AGENT =
  "Mozilla/5.0 (X11; Linux x86_64; rv:133.0) Gecko/20100101 Firefox/133.0"

const server = setUpTestServer()
let owner
let card

beforeEach(async () => {
  owner = await server.signInOwner()
  card = await createCard(server, owner)
})

describe("a tap on an active card", () => {
  it("is a 302 that browsers do not cache", async () => {
    const response = await tapCard(server, card).expect(302)

    expect(response.headers).toMatchObject({
      location: "https://example.in/",
      "cache-control": "no-store",
    })
  })

  it("encodes the destination once", async () => {
    await patchCard(owner, card, { destValue: "https://example.in/मेनू?a=b%20c" })

    const response = await tapCard(server, card)

    expect(response.headers.location).toBe(
      "https://example.in/%E0%A4%AE%E0%A5%87%E0%A4%A8%E0%A5%82?a=b%20c",
    )
  })

  it("follows a changed destination at once", async () => {
    await tapCard(server, card)
    await patchCard(owner, card, { destValue: "shop.example.in" })

    const response = await tapCard(server, card)

    expect(response.headers.location).toBe("https://shop.example.in/")
  })

  it.each([
    ["in lower case with dashes", (code) => formatCardCode(code).toLowerCase()],
    ["with a trailing slash", (code) => `${code}/`],
    ["with a trailing space", (code) => `${code}%20`],
    ["with tracking parameters", (code) => `${code}?utm_source=poster`],
  ])("reads the code %s", async (_form, format) => {
    const response = await tapCard(server, { code: format(card.code) })

    expect(response.status).toBe(302)
  })

  it.each([
    ["q", "qr"],
    ["Q", "qr"],
    ["n", "nfc"],
  ])("under /%s is stored with the source %s", async (prefix, source) => {
    await tapCard(server, card, prefix)

    expect(await listTapEvents(server.pool)).toMatchObject([
      { cardId: card.id, source, destTypeAtTap: "website" },
    ])
  })

  it.each([
    ["android", ANDROID_USER_AGENT],
    ["ios", IPHONE_USER_AGENT],
    ["other", DESKTOP_USER_AGENT],
  ])(
    "is stored with the user agent class %s",
    async (userAgentClass, userAgent) => {
      await tapCard(server, card).set("User-Agent", userAgent)

      expect(await listTapEvents(server.pool)).toMatchObject([
        { userAgentClass },
      ])
    },
  )

  it.each([
    [
      "a link preview",
      () => tapCard(server, card).set("User-Agent", "WhatsApp/2.16.16/i"),
    ],
    [
      "a HEAD request",
      () =>
        server.api
          .head(`/q/${card.code}`)
          .set("User-Agent", ANDROID_USER_AGENT),
    ],
    ["a prefetch", () => tapCard(server, card).set("Sec-Purpose", "prefetch")],
    ["the owner's test", () => tapCard(server, card).query({ preview: 1 })],
    ["a language change", () => tapCard(server, card).query({ lang: "hi" })],
  ])("is redirected but not counted for %s", async (_visit, sendRequest) => {
    await sendRequest().expect(302)

    expect(await listTapEvents(server.pool)).toEqual([])
  })
})

describe("concurrent taps", () => {
  it("each reach their own card's destination", async () => {
    const otherCard = await createCard(server, owner, {
      destValue: "shop.example.in",
    })
    const cards = Array(10).fill([card, otherCard]).flat()

    const responses = await Promise.all(
      cards.map((tapped) => tapCard(server, tapped)),
    )

    expect(responses.map(({ headers }) => headers.location)).toEqual(
      cards.map(({ destValue }) => destValue),
    )
  })

  it("are all counted when malformed codes arrive among them", async () => {
    const cards = Array(20)
      .fill([card, { code: "%00" }])
      .flat()

    await Promise.all(cards.map((tapped) => tapCard(server, tapped)))

    expect((await owner.api.get("/insights")).body.items).toMatchObject([
      { total: 20 },
    ])
  })
})

describe("a card that opens no destination", () => {
  it("is temporarily unavailable when paused", async () => {
    await patchCard(owner, card, { state: "paused" })

    const response = await tapCard(server, card).expect(200)

    expect(response.text).toContain("Temporarily unavailable")
  })

  it("still counts taps when paused", async () => {
    await patchCard(owner, card, { state: "paused" })

    await tapCard(server, card)

    expect(await listTapEvents(server.pool)).toHaveLength(1)
  })

  it("is switched off and counts nothing when suspended", async () => {
    await setCardSuspension(server.pool, card.code, "Reported as phishing")

    const response = await tapCard(server, card)

    expect(response.text).toContain("switched off")
    expect(await listTapEvents(server.pool)).toEqual([])
  })

  it("is not activated and counts nothing when unassigned", async () => {
    const response = await tapCard(server, await issueCard(server))

    expect(response.text).toContain("not activated yet")
    expect(await listTapEvents(server.pool)).toEqual([])
  })

  it.each(["7KQ4M2XD9RTA", "%00", "%E0%A4", "short", "", "A".repeat(4000)])(
    "is a 404 page for the code %#",
    async (code) => {
      const response = await tapCard(server, { code }).expect(404)

      expect(response.text).toContain("find this card")
    },
  )
})

describe("a tap on a UPI card", () => {
  const UPI_QUERY = "?pa=shop@okbank&amp;pn=Tea%20%26%20Toast&amp;cu=INR"

  function setPayee(payeeName = "Tea & Toast") {
    return patchCard(owner, card, {
      destType: "upi",
      destValue: "shop@okbank",
      payeeName,
    })
  }

  it("returns an uncached page with the payment link", async () => {
    await setPayee()

    const response = await tapCard(server, card).expect(
      "Cache-Control",
      "no-store",
    )

    expect(response.text).toContain(`href="upi://pay${UPI_QUERY}"`)
  })

  it.each([
    [true, ANDROID_USER_AGENT],
    [false, IPHONE_USER_AGENT],
  ])("sets automatic launch to %s for %s", async (isLaunched, userAgent) => {
    await setPayee()

    const response = await tapCard(server, card).set("User-Agent", userAgent)

    expect(response.text).toContain(`data-auto-launch="${isLaunched}"`)
  })

  it.each([
    [
      `intent://pay${UPI_QUERY}#Intent;scheme=upi;package=com.phonepe.app;end`,
      ANDROID_USER_AGENT,
    ],
    [`phonepe://pay${UPI_QUERY}`, IPHONE_USER_AGENT],
  ])("links to a payment app as %s", async (expectedLink, userAgent) => {
    await setPayee()

    const response = await tapCard(server, card).set("User-Agent", userAgent)

    expect(response.text).toContain(`href="${expectedLink}"`)
  })

  it("shows markup in the payee name as text", async () => {
    await setPayee("<b>Rao</b> & Sons")

    const response = await tapCard(server, card)

    expect(response.text).toContain(
      "<h1>&lt;b&gt;Rao&lt;/b&gt; &amp; Sons</h1>",
    )
  })
})
