import { beforeEach, describe, expect, it } from "vitest"
import {
  createOrder,
  listNotifications,
  runOperator,
} from "../test/operator.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

function advanceOrder(order, ...options) {
  return runOperator(server, ["advance-order", order.number, ...options])
}

async function getOrders(client = owner) {
  return (await client.api.get("/orders").expect(200)).body.items
}

describe("create-order", () => {
  it.each([
    [["nfc_card=2", "QR_STANDEE=12"]],
    [["nfc_card=2,", "qr-standee=12"]],
    [["NFC card: 2, QR standee = १२"]],
  ])("records a placed order with the items %j", async (items) => {
    await runOperator(server, ["create-order", owner.phone, "--item", ...items])

    expect(await getOrders()).toMatchObject([
      {
        status: "placed",
        items: [
          { sku: "nfc_card", qty: 2 },
          { sku: "qr_standee", qty: 12 },
        ],
      },
    ])
  })

  it("does not show the order to another owner", async () => {
    await createOrder(server, owner)

    expect(await getOrders(await server.signInOwner())).toEqual([])
  })

  it.each([
    [["poster=1"], "one of nfc_card, qr_standee, nfc_tag"],
    [["nfc_card"], "<sku>=<quantity>"],
    [["nfc_card=0"], "whole number"],
    [["nfc_card=1e3"], "whole number"],
    [["nfc_card=1,000"], "<sku>=<quantity>"],
    [["nfc_card=1", "nfc_card=2"], "already has nfc_card"],
  ])("refuses the items %j", async (items, expectedMessage) => {
    const { stderr } = await runOperator(server, [
      "create-order",
      owner.id,
      "--item",
      ...items,
    ])

    expect(stderr).toContain(expectedMessage)
  })
})

describe("advance-order", () => {
  it("moves to the next status by default", async () => {
    await advanceOrder(await createOrder(server, owner))

    expect(await getOrders()).toMatchObject([{ status: "packed" }])
  })

  it("adds the status and note to the timeline", async () => {
    await advanceOrder(
      await createOrder(server, owner),
      "shipped",
      "--note",
      "EM1",
    )

    expect((await getOrders())[0].timeline).toMatchObject([
      { status: "placed", note: null },
      { status: "shipped", note: "EM1" },
    ])
  })

  it("notifies the owner of each status", async () => {
    await advanceOrder(await createOrder(server, owner), "cancelled")

    expect(await listNotifications(owner)).toMatchObject([
      { type: "order_update", data: { status: "cancelled" } },
      { type: "order_update", data: { status: "placed" } },
    ])
  })

  it("sends nothing when order updates are off", async () => {
    await owner.api.patch("/me").send({ notifPrefs: { orderUpdates: false } })

    await advanceOrder(await createOrder(server, owner))

    expect(await listNotifications(owner)).toEqual([])
  })

  it.each([
    ["shipped", "packed", "is shipped and can move to delivered, cancelled"],
    ["delivered", "cancelled", "is delivered and can move to no other status"],
  ])("refuses %s to %s", async (current, next, expectedMessage) => {
    const order = await createOrder(server, owner)
    await advanceOrder(order, current)

    const { stderr } = await advanceOrder(order, next)

    expect(stderr).toContain(expectedMessage)
  })
})

describe("list-orders", () => {
  it("lists only the orders in progress", async () => {
    await advanceOrder(await createOrder(server, owner), "delivered")
    const { number } = await createOrder(server, owner)

    const { stdout } = await runOperator(server, ["list-orders"])

    expect(stdout.split("\n").slice(1)).toEqual([
      expect.stringMatching(new RegExp(`^${number} +placed`)),
    ])
  })
})
