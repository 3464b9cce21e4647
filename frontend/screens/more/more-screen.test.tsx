import { fireEvent, screen } from "@testing-library/react-native"
import { buildPage } from "@/test/cards"
import { renderScreen } from "@/test/render"
import { MoreScreen } from "./more-screen"

it("shows the owner's verified number", async () => {
  await renderScreen(MoreScreen)

  expect(screen.getByText("+91 98765 43210 · Verified")).toBeOnTheScreen()
})

it.each([
  ["Insights", "Insights"],
  ["Contacts", "Contacts"],
  ["Orders & membership", "Orders"],
  ["QR & NFC tools", "Tools"],
  ["Assistant", "Assistant"],
  ["Support", "Support"],
  ["Settings", "Settings"],
  ["Privacy", "Privacy"],
])("opens the row %s as the route %s", async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(MoreScreen)

  fireEvent.press(screen.getByRole("button", { name }))

  expect(getCurrentRoute().name).toBe(expectedRoute)
})

it("shows the status of the order in progress", async () => {
  await renderScreen(MoreScreen, {
    routes: {
      "GET /orders": buildPage([
        { status: "delivered" },
        { status: "shipped" },
      ]),
    },
  })

  expect(await screen.findByText("Shipped")).toBeOnTheScreen()
})
