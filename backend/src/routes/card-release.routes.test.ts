import { beforeEach, describe, expect, it } from "vitest"
import { setCardSuspension } from "../repositories/card-ownership.repository.ts"
import {
  buildTimeWindow,
  createCard,
  tapCard,
} from "../test/cards.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner
let card

beforeEach(async () => {
  owner = await server.signInOwner()
  card = await createCard(server, owner, { timeWindows: [buildTimeWindow()] })
  await tapCard(server, card)
})

function releaseCard(account = owner) {
  return account.api.post(`/cards/${card.id}/release`)
}

/** Releases the card and activates it for `account`. */
async function transferCard(account) {
  await releaseCard().expect(204)
  return createCard(server, account, {
    code: card.code,
    name: "Reception",
    destValue: "clinic.example.in",
  })
}

describe("POST /cards/:id/release", () => {
  it("removes only that card from the owner's list", async () => {
    const otherCard = await createCard(server, owner)

    await releaseCard().expect(204)

    expect((await owner.api.get("/cards")).body.items).toEqual([otherCard])
  })

  it("shows customers the not activated page", async () => {
    await releaseCard()

    expect((await tapCard(server, card)).text).toContain("not activated yet")
  })

  it("returns 404 for another owner's card", async () => {
    const response = await releaseCard(await server.signInOwner())

    expect(response.status).toBe(404)
  })

  it("gives the next owner no taps or time windows", async () => {
    const transferredCard = await transferCard(await server.signInOwner())

    expect(transferredCard).toMatchObject({ tapsLast7Days: 0, timeWindows: [] })
  })

  it("gives the next owner no history", async () => {
    const nextOwner = await server.signInOwner()
    await transferCard(nextOwner)

    const response = await nextOwner.api.get(`/cards/${card.id}/history`)

    expect(response.body.items).toMatchObject([
      { destValue: "https://clinic.example.in/" },
    ])
  })

  it("keeps the previous owner's totals under the previous name", async () => {
    await transferCard(await server.signInOwner())
    await tapCard(server, card)

    const response = await owner.api.get("/insights")

    expect(response.body).toMatchObject({
      items: [{ cardId: card.id, total: 1 }],
      releasedCards: [{ id: card.id, name: "Front door" }],
    })
  })

  it("stops listing a card as released when its owner activates it again", async () => {
    await transferCard(owner)

    expect((await owner.api.get("/insights")).body.releasedCards).toEqual([])
  })

  it("does not lift a suspension", async () => {
    await setCardSuspension(server.pool, card.code, "Reported as phishing")

    const reactivatedCard = await transferCard(owner)

    expect(reactivatedCard.suspensionReason).toBe("Reported as phishing")
  })
})
