import { fireEvent, screen } from "@testing-library/react-native"
import { addDays } from "date-fns/addDays"
import { createErrorResponse } from "@/test/fake-api"
import { renderScreen } from "@/test/render"
import { buildMembership, buildOrder } from "@/test/support"
import { OrdersScreen } from "./orders-screen"

function renderOrders({ orders = [], membership = buildMembership() } = {}) {
  return renderScreen(OrdersScreen, {
    routes: {
      "GET /orders": { items: orders, nextCursor: null },
      "GET /membership": membership,
    },
  })
}

function buildMembershipEndingIn(dayCount) {
  return buildMembership({
    endsAt: addDays(new Date(), dayCount).toISOString(),
  })
}

it("shows the plan and its end date in IST", async () => {
  await renderOrders()

  expect(await screen.findByText("Business")).toBeVisible()
  expect(screen.getByText("Until 14 Aug 2099")).toBeVisible()
})

it.each([
  [200, "Active"],
  [12, "Ending soon"],
  [-1, "Expired"],
])("derives the state from an end %i days away", async (dayCount, label) => {
  await renderOrders({ membership: buildMembershipEndingIn(dayCount) })

  expect(await screen.findByText(label)).toBeVisible()
})

it("starts a renewal request for an expiring membership", async () => {
  const { getCurrentRoute } = await renderOrders({
    membership: buildMembershipEndingIn(12),
  })

  fireEvent.press(await screen.findByRole("button", { name: "Ask to renew" }))

  expect(getCurrentRoute()).toMatchObject({
    name: "NewSupportRequest",
    params: { category: "account", subject: "I want to renew my membership" },
  })
})

it("explains an account without a membership or orders", async () => {
  await renderOrders({ membership: { state: "none" } })

  expect(await screen.findByText("No membership")).toBeVisible()
  expect(screen.getByText("No orders yet")).toBeVisible()
})

it.each([
  ["qr_standee", "QR standee"],
  ["metal_card", "metal card"],
])("names the item %s", async (sku, name) => {
  await renderOrders({
    orders: [buildOrder(["placed"], { items: [{ sku, qty: 2 }] })],
  })

  expect(await screen.findByText(name)).toBeVisible()
})

it("shows the note and remaining steps of an order in progress", async () => {
  const order = buildOrder(["placed", "shipped"])
  order.timeline[1].note = "Speed Post, EM1"

  await renderOrders({ orders: [order] })

  expect(await screen.findByText("Speed Post, EM1")).toBeVisible()
  expect(screen.getByText("Delivered")).toBeVisible()
})

it("expands a cancelled order to only the steps that happened", async () => {
  await renderOrders({ orders: [buildOrder(["placed", "cancelled"])] })

  fireEvent.press(await screen.findByText("Order #1001"))

  expect(screen.getByText("Placed")).toBeVisible()
  expect(screen.queryByText("Shipped")).toBeNull()
})

it("offers Retry when nothing could be loaded", async () => {
  await renderScreen(OrdersScreen, {
    routes: {
      "GET /membership": { state: "none" },
      "GET /orders": createErrorResponse(500, "internal_error"),
    },
  })

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible()
})
