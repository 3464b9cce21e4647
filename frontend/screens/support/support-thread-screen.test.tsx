import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { renderScreen } from "@/test/render"
import { buildSupportReply, buildSupportRequest } from "@/test/support"
import { SupportThreadScreen } from "./support-thread-screen"

async function renderThread(fields = {}, requestId = "request-1") {
  const request = buildSupportRequest(fields)
  const updateRequest = (changes) => Object.assign(request, changes)
  return renderScreen(SupportThreadScreen, {
    params: { requestId },
    routes: {
      "GET /support": () => ({ items: [request], nextCursor: null }),
      "POST /support/:id/read": () => updateRequest({ unreadReplyCount: 0 }),
      "POST /support/:id/close": () => updateRequest({ state: "closed" }),
      "POST /support/:id/replies": ({ body }) =>
        updateRequest({
          replies: [buildSupportReply({ author: "owner", ...body })],
        }),
    },
  })
}

function sendReply(input, text) {
  fireEvent.changeText(input, text)
  fireEvent.press(screen.getByRole("button", { name: "Send reply" }))
}

it("marks the replies that it shows as read", async () => {
  const { api } = await renderThread({
    replies: [buildSupportReply()],
    unreadReplyCount: 1,
  })

  await screen.findByText("Move it off the metal.")

  await waitFor(() =>
    expect(api.getRequests("POST /support/:id/read")).toMatchObject([
      { body: { replyCount: 1 } },
    ]),
  )
})

it("adds the owner's reply and empties the box", async () => {
  await renderThread()
  const input = await screen.findByLabelText("Write a reply")

  sendReply(input, " Still slow. ")

  expect(await screen.findByText("Still slow.")).toBeVisible()
  await waitFor(() => expect(input).toHaveDisplayValue(""))
})

it("keeps a reply that could not be sent", async () => {
  const { api } = await renderThread()
  const input = await screen.findByLabelText("Write a reply")
  api.setReachable(false)

  sendReply(input, "Still slow.")

  expect(await screen.findByText(/couldn't reach TapSetu/)).toBeVisible()
  expect(input).toHaveDisplayValue("Still slow.")
})

it("shows the transcript on request", async () => {
  await renderThread({ transcript: "Owner: Why?" })

  fireEvent.press(await screen.findByText("Chat with the assistant"))

  expect(screen.getByText("Owner: Why?")).toBeVisible()
})

it("enlarges the screenshot on request", async () => {
  await renderThread({ screenshotKey: "screenshot.jpg" })

  fireEvent.press(await screen.findByRole("button", { name: /screenshot/i }))

  expect(screen.getByRole("button", { name: "Close" })).toBeVisible()
})

it("closes the request", async () => {
  await renderThread()

  fireEvent.press(await screen.findByRole("button", { name: "Mark as solved" }))

  expect(await screen.findByText(/Write again to reopen it/)).toBeVisible()
})

it("says when the request is not in the account", async () => {
  await renderThread({}, "request-2")

  expect(await screen.findByText("Request not found")).toBeVisible()
})
