import { beforeEach, describe, expect, it } from "vitest"
import { formatCardCode } from "../rules/card-code.ts"
import { createCard, issueCard, tapCard } from "../test/cards.factories.ts"
import { listNotifications, runOperator } from "../test/operator.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner
let card

beforeEach(async () => {
  owner = await server.signInOwner()
  card = await createCard(server, owner)
})

function suspendCard() {
  return runOperator(server, [
    "suspend-card",
    card.code,
    "--reason",
    "Phishing",
  ])
}

describe("show-card", () => {
  it("shows the owner and destination for a code as printed", async () => {
    const code = formatCardCode(card.code).toLowerCase()

    const { stdout } = await runOperator(server, ["show-card", code])

    expect(stdout).toContain(owner.phone)
    expect(stdout).toContain("website https://example.in/")
  })

  it("names an unknown code", async () => {
    const result = await runOperator(server, ["show-card", "7KQ4M2XD9RTA"])

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: "error: no card has the code 7KQ4-M2XD-9RTA",
    })
  })
})

describe("reserve-card", () => {
  it.each([
    ["moves a reservation to the given number", () => [owner.phone]],
    ["clears a reservation without a number", () => []],
  ])("%s", async (_title, getArguments) => {
    const { code } = await issueCard(server, { reservedPhone: "+919123456789" })

    await runOperator(server, ["reserve-card", code, ...getArguments()])

    await owner.api.post("/cards/activate").send({ code }).expect(200)
  })

  it("refuses a card that has an owner", async () => {
    const { stderr } = await runOperator(server, ["reserve-card", card.code])

    expect(stderr).toBe("error: the card already has an owner")
  })
})

describe("release-card", () => {
  it("removes the card from its owner", async () => {
    await runOperator(server, ["release-card", card.code])

    expect((await owner.api.get("/cards")).body.items).toEqual([])
  })

  it("notifies the previous owner", async () => {
    await runOperator(server, ["release-card", card.code])

    expect(await listNotifications(owner)).toMatchObject([
      { type: "card_released", data: { name: "Front door" } },
    ])
  })

  it("refuses a card without an owner", async () => {
    const { code } = await issueCard(server)

    const { stderr } = await runOperator(server, ["release-card", code])

    expect(stderr).toBe("error: the card has no owner")
  })
})

describe("suspend-card", () => {
  it("stops the redirect", async () => {
    await suspendCard()

    expect((await tapCard(server, card)).headers.location).toBeUndefined()
  })

  it("tells the owner the reason", async () => {
    await suspendCard()

    expect(await listNotifications(owner)).toMatchObject([
      { type: "card_suspended", data: { reason: "Phishing" } },
    ])
  })
})

describe("restore-card", () => {
  it("brings the redirect back", async () => {
    await suspendCard()

    await runOperator(server, ["restore-card", card.code])

    await tapCard(server, card).expect("Location", "https://example.in/")
  })

  it("refuses a card that is not suspended", async () => {
    const { stderr } = await runOperator(server, ["restore-card", card.code])

    expect(stderr).toBe("error: the card is not suspended")
  })
})
