import { beforeEach, describe, expect, it } from "vitest"
import {
  buildTimeWindow,
  createCard,
  patchCard,
} from "../test/cards.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"
import { sendUpiChangeAlerts } from "./upi-change-sms.ts"

const NEW_PAYEE = {
  destType: "upi",
  destValue: "other@okbank",
  payeeName: "Other",
}
const server = setUpTestServer()
let owner
let card

beforeEach(async () => {
  server.clock.setTime("2027-01-11T10:00:00+05:30")
  owner = await server.signInOwner()
  card = await createCard(server, owner, {
    destType: "upi",
    destValue: "shop@okbank",
    payeeName: "Shop",
  })
})

async function runJobAfter(seconds) {
  server.clock.advanceSeconds(seconds)
  await sendUpiChangeAlerts(server.dependencies)
  return server.smsGateway.sentMessages
}

describe("sendUpiChangeAlerts", () => {
  it.each([
    ["destination", NEW_PAYEE],
    ["time window", { timeWindows: [buildTimeWindow(NEW_PAYEE)] }],
    ["destination of a paused card", { ...NEW_PAYEE, state: "paused" }],
  ])(
    "sends the owner an SMS for a new UPI ID in the %s",
    async (_part, changes) => {
      await patchCard(owner, card, changes)

      expect(await runJobAfter(5)).toMatchObject([
        {
          phone: owner.phone,
          variables: { upiId: "other@okbank", cardCount: "1" },
        },
      ])
    },
  )

  it.each([
    ["a rename", { name: "Counter" }],
    ["a new payee name", { destValue: "shop@okbank", payeeName: "Shop 2" }],
    [
      "another destination type",
      { destType: "website", destValue: "example.in" },
    ],
    ["a stale edit", { ...NEW_PAYEE, updatedAt: "2020-01-01T00:00:00.000Z" }],
  ])("sends nothing for %s", async (_edit, changes) => {
    await patchCard(owner, card, changes)

    expect(await runJobAfter(60)).toEqual([])
  })

  it("sends one SMS for a bulk change that spans several runs", async () => {
    const cards = [
      card,
      await createCard(server, owner),
      await createCard(server, owner),
    ]
    for (const changedCard of cards) {
      await patchCard(owner, changedCard, NEW_PAYEE)
      await runJobAfter(3)
    }

    expect(await runJobAfter(3)).toMatchObject([
      { variables: { upiId: "other@okbank", cardCount: "3" } },
    ])
  })

  it("sends within a minute although edits continue", async () => {
    for (let index = 0; index < 15; index++) {
      card = (
        await patchCard(owner, card, {
          ...NEW_PAYEE,
          destValue: `id${index}@okbank`,
        })
      ).body
      await runJobAfter(4)
    }

    expect(server.smsGateway.sentMessages).toHaveLength(1)
  })

  it("sends once when runs overlap", async () => {
    await patchCard(owner, card, NEW_PAYEE)

    await Promise.all([runJobAfter(5), runJobAfter(0), runJobAfter(0)])

    expect(await runJobAfter(60)).toHaveLength(1)
  })

  it("retries a minute after a gateway failure", async () => {
    await patchCard(owner, card, NEW_PAYEE)
    server.smsGateway.isFailing = true
    await runJobAfter(5)
    server.smsGateway.isFailing = false

    expect(await runJobAfter(59)).toHaveLength(0)
    expect(await runJobAfter(1)).toHaveLength(1)
  })

  describe("after a gateway failure of an hour", () => {
    beforeEach(async () => {
      card = (await patchCard(owner, card, NEW_PAYEE)).body
      server.smsGateway.isFailing = true
      await runJobAfter(3600)
      server.smsGateway.isFailing = false
    })

    it("waits another hour", async () => {
      expect(await runJobAfter(3599)).toHaveLength(0)
      expect(await runJobAfter(1)).toHaveLength(1)
    })

    it("does not delay the SMS for a new change", async () => {
      await patchCard(owner, card, {
        destValue: "new@okbank",
        payeeName: "New",
      })

      expect(await runJobAfter(5)).toHaveLength(1)
    })
  })

  it("still sends after the card is released", async () => {
    await patchCard(owner, card, NEW_PAYEE)
    await owner.api.post(`/cards/${card.id}/release`)

    expect(await runJobAfter(5)).toHaveLength(1)
  })
})
