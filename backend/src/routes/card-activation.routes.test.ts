import { beforeEach, describe, expect, it } from "vitest"
import { FAILED_LOOKUP_LIMIT } from "../controllers/card-activation.controller.ts"
import { formatCardCode } from "../rules/card-code.ts"
import {
  buildTimeWindow,
  createCard,
  issueCard,
} from "../test/cards.factories.ts"
import {
  holdLock,
  waitForBlockedQuery,
} from "../test/faults/database-faults.ts"
import { PUBLIC_BASE_URL, setUpTestServer } from "../test/test-server.ts"

const UNKNOWN_CODE = "7KQ4M2XD9RTA"
const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

function postCode(path, code, account = owner, fields = {}) {
  return account.api.post(path).send({
    code,
    name: "Counter",
    destType: "website",
    destValue: "example.in",
    ...fields,
  })
}

async function listCards(account = owner) {
  return (await account.api.get("/cards")).body.items
}

describe.each(["/cards/activate", "/cards"])("POST %s", (path) => {
  it.each([
    ["lower case with dashes", (code) => formatCardCode(code).toLowerCase()],
    ["the scanned link", (code) => `${PUBLIC_BASE_URL}/q/${code}`],
  ])("reads the code from %s", async (_form, format) => {
    const { code } = await issueCard(server)

    const response = await postCode(path, format(code))

    expect(response.body).toMatchObject({ code, kind: "nfc_card" })
  })

  it("returns 400 for a malformed code", async () => {
    const response = await postCode(path, "7KQ4\0").expect(400)

    expect(response.body.fields).toEqual({ code: "invalid_card_code" })
  })

  it("returns 404 unknown_card for a code that was never issued", async () => {
    const response = await postCode(path, UNKNOWN_CODE).expect(404)

    expect(response.body.code).toBe("unknown_card")
  })

  it("returns 409 owned_other when the card has another owner", async () => {
    const card = await createCard(server, await server.signInOwner())

    const response = await postCode(path, card.code).expect(409)

    expect(response.body.code).toBe("owned_other")
  })

  it("returns 409 owned_self when the caller owns the card", async () => {
    const card = await createCard(server, owner)

    const response = await postCode(path, card.code).expect(409)

    expect(response.body.code).toBe("owned_self")
  })

  it("returns 409 owned_other for a card reserved for another phone", async () => {
    const card = await issueCard(server, { reservedPhone: "+919111111111" })

    const response = await postCode(path, card.code).expect(409)

    expect(response.body.code).toBe("owned_other")
  })

  it("accepts a card reserved for the caller's phone", async () => {
    const card = await issueCard(server, { reservedPhone: owner.phone })

    const response = await postCode(path, card.code)

    expect(response.body.code).toBe(card.code)
  })

  it("allows exactly the limit of concurrent failed look-ups", async () => {
    const responses = await Promise.all(
      Array.from({ length: FAILED_LOOKUP_LIMIT.maxCount + 3 }, () =>
        postCode(path, UNKNOWN_CODE),
      ),
    )

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3)
  })
})

describe("POST /cards/activate", () => {
  it("saves nothing", async () => {
    const card = await issueCard(server)

    await postCode("/cards/activate", card.code).expect(200)

    expect(await listCards()).toEqual([])
  })

  it("does not count look-ups of the caller's own card as failures", async () => {
    const card = await createCard(server, owner)
    for (let count = 0; count < FAILED_LOOKUP_LIMIT.maxCount; count++) {
      await postCode("/cards/activate", card.code)
    }

    const response = await postCode("/cards/activate", card.code)

    expect(response.body.code).toBe("owned_self")
  })
})

describe("POST /cards", () => {
  it("lists the card as active with its normalised destination", async () => {
    const { code } = await issueCard(server)

    await postCode("/cards", code, owner, { name: "  Front  door " }).expect(
      201,
    )

    expect(await listCards()).toMatchObject([
      {
        code,
        name: "Front door",
        state: "active",
        destType: "website",
        destValue: "https://example.in/",
      },
    ])
  })

  it("stores time windows", async () => {
    const timeWindows = [buildTimeWindow()]

    const card = await createCard(server, owner, { timeWindows })

    expect(card.timeWindows).toMatchObject(timeWindows)
  })

  it("leaves the card unassigned when the destination is invalid", async () => {
    const { code } = await issueCard(server)

    await postCode("/cards", code, owner, { destValue: "" }).expect(400)

    expect(await listCards()).toEqual([])
  })

  it("gives a card to exactly one of several racing accounts", async () => {
    const { code } = await issueCard(server)
    const accounts = await Promise.all(
      Array.from({ length: 6 }, () => server.signInOwner()),
    )

    // The lock holds every request between its look-up and its claim.
    const releaseLock = await holdLock(
      server.databaseUrl,
      "SELECT FROM cards FOR UPDATE",
    )
    const pendingResponses = Promise.all(
      accounts.map((account) => postCode("/cards", code, account)),
    )
    await waitForBlockedQuery(server.pool, accounts.length)

    await releaseLock()

    const responses = await pendingResponses
    const outcomes = responses.map(({ ok, body }) => (ok ? "won" : body.code))
    expect(outcomes.sort()).toEqual([...Array(5).fill("owned_other"), "won"])
  })
})
