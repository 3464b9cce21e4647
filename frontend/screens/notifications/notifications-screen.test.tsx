import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { buildNotification } from "@/test/enquiries"
import { renderScreen } from "@/test/render"

import { NotificationsScreen } from "./notifications-screen"

function renderNotifications(items, options = {}) {
  return renderScreen(NotificationsScreen, {
    routes: {
      "GET /notifications": { items, nextCursor: null },
      "POST /notifications/read": null,
    },
    ...options,
  })
}

it.each([
  [
    "new_enquiry",
    { customerName: "Rohan", profileName: "Chai Katta" },
    "New enquiry from Rohan",
    { name: "EnquiryDetail", params: { enquiryId: "subject-1" } },
  ],
  [
    "taps_digest",
    {
      date: "2027-01-10",
      tapCount: 1234,
      topCardName: null,
      inactiveCardNames: [],
    },
    /^1,234 taps on 10 Jan/,
    { name: "Insights" },
  ],
  [
    "order_update",
    { status: "shipped" },
    "Your order is on its way",
    { name: "Orders" },
  ],
  [
    "membership_reminder",
    { endsAt: "2027-08-13T18:30:00.000Z" },
    "Your membership ends on 14 Aug 2027",
    { name: "Orders" },
  ],
  [
    "support_reply",
    { subject: "Lost card" },
    "Support has replied",
    { name: "SupportThread", params: { requestId: "subject-1" } },
  ],
  [
    "card_suspended",
    { name: "Table 1", reason: "Phishing" },
    "Card suspended: Table 1",
    { name: "CardDetail", params: { cardId: "subject-1" } },
  ],
  [
    "card_released",
    { name: "Table 1" },
    "Card released: Table 1",
    { params: { screen: "Cards" } },
  ],
  [
    "profile_restored",
    { name: "Asha" },
    "Profile restored: Asha",
    { params: { screen: "Profiles" } },
  ],
])("opens the subject of %s", async (type, data, title, expectedRoute) => {
  const { getCurrentRoute } = await renderNotifications([
    buildNotification({ type, data, subjectId: "subject-1" }),
  ])

  fireEvent.press(await screen.findByText(title))

  expect(getCurrentRoute()).toMatchObject(expectedRoute)
})

it("names inactive cards in the digest", async () => {
  const data = {
    date: "2027-01-10",
    tapCount: 40,
    topCardName: "Counter",
    inactiveCardNames: ["Table 4", "Table 5"],
  }

  await renderNotifications([buildNotification({ type: "taps_digest", data })])

  expect(
    await screen.findByText(/Table 4, Table 5 have had no taps/),
  ).toBeOnTheScreen()
})

it("lists a type from a newer server with general text", async () => {
  await renderNotifications([buildNotification({ type: "future_type" })])

  expect(await screen.findByText("Update from TapSetu")).toBeOnTheScreen()
})

it("marks the listed notifications as read", async () => {
  const { api } = await renderNotifications([
    buildNotification({ sequence: 7 }),
  ])

  await waitFor(() =>
    expect(api.getRequests("POST /notifications/read")).toMatchObject([
      { body: { throughSequence: 7 } },
    ]),
  )
})

it("shows the empty state", async () => {
  await renderNotifications([])

  expect(await screen.findByText("No notifications yet")).toBeOnTheScreen()
})

it("removes the permission notice once notifications are turned on", async () => {
  const adapters = createFakeAdapters()
  adapters.localNotifications.permission = "requestable"
  await renderNotifications([], { adapters })

  fireEvent.press(
    await screen.findByRole("button", { name: "Turn on notifications" }),
  )

  await waitFor(() =>
    expect(screen.queryByText("Notifications are off")).toBeNull(),
  )
})
