import { fireEvent, screen } from "@testing-library/react-native"
import { createErrorResponse } from "@/test/fake-api"
import { renderScreen } from "@/test/render"
import { buildSupportReply, buildSupportRequest } from "@/test/support"
import { SupportScreen } from "./support-screen"

function renderRequests(items) {
  return renderScreen(SupportScreen, {
    routes: { "GET /support": { items, nextCursor: null } },
  })
}

it("offers a new request when there are none", async () => {
  const { getCurrentRoute } = await renderRequests([])
  await screen.findByText("No support requests")

  fireEvent.press(screen.getByRole("button", { name: "New request" }))

  expect(getCurrentRoute().name).toBe("NewSupportRequest")
})

it("shows an unread reply in its request's row", async () => {
  const replies = [buildSupportReply()]

  await renderRequests([
    buildSupportRequest({ state: "answered", replies, unreadReplyCount: 1 }),
  ])

  expect(await screen.findByText("Move it off the metal.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Unread")).toBeOnTheScreen()
})

it("opens a request's thread", async () => {
  const { getCurrentRoute } = await renderRequests([buildSupportRequest()])

  fireEvent.press(await screen.findByText("Card is slow"))

  expect(getCurrentRoute()).toMatchObject({
    name: "SupportThread",
    params: { requestId: "request-1" },
  })
})

it("loads again after an error", async () => {
  const { api } = await renderScreen(SupportScreen, {
    routes: { "GET /support": createErrorResponse(500, "internal_error") },
  })
  const retryButton = await screen.findByRole("button", { name: "Retry" })
  api.setRoutes({ "GET /support": { items: [], nextCursor: null } })

  fireEvent.press(retryButton)

  expect(await screen.findByText("No support requests")).toBeVisible()
})
