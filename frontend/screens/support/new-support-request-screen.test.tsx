import { fireEvent, screen } from "@testing-library/react-native"
import { createErrorResponse } from "@/test/fake-api"
import { pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { buildSupportRequest } from "@/test/support"
import { NewSupportRequestScreen } from "./new-support-request-screen"

const SCREENSHOT_KEY = "0b0e7c1a-52c4-4a3e-8f43-6a1d2e3f4a5b.jpg"

async function renderFilledForm(routes = {}) {
  const result = await renderScreen(NewSupportRequestScreen, {
    routes: { "POST /support": buildSupportRequest(), ...routes },
  })
  fireEvent.changeText(screen.getByLabelText("Subject"), "Card is slow")
  fireEvent.changeText(screen.getByLabelText("Message"), "It needs three taps.")
  return result
}

async function addScreenshot() {
  await pressButton("Add photo")
  await pressButton("Choose from gallery")
}

it("sends the request and opens its thread", async () => {
  const { api, getCurrentRoute } = await renderFilledForm()
  fireEvent.press(screen.getByRole("radio", { name: "Order" }))

  await pressButton("Send request")

  await screen.findByText("Request sent")
  expect(api.getRequests("POST /support")[0].body).toEqual({
    category: "order",
    subject: "Card is slow",
    message: "It needs three taps.",
  })
  expect(getCurrentRoute()).toMatchObject({
    name: "SupportThread",
    params: { requestId: "request-1" },
  })
})

it("requires a subject and a message", async () => {
  await renderScreen(NewSupportRequestScreen)

  await pressButton("Send request")

  expect(await screen.findAllByText("Fill this in")).toHaveLength(2)
})

it("starts from the category and subject that it is given", async () => {
  await renderScreen(NewSupportRequestScreen, {
    params: { category: "account", subject: "Renew" },
  })

  expect(screen.getByRole("radio", { name: "Account" })).toBeChecked()
  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Renew")
})

it("attaches an uploaded screenshot", async () => {
  const { api } = await renderFilledForm({
    "POST /media": Response.json({ key: SCREENSHOT_KEY }, { status: 201 }),
  })
  await addScreenshot()
  await screen.findByRole("button", { name: "Photo 1" })

  await pressButton("Send request")

  await screen.findByText("Request sent")
  expect(api.getRequests("POST /support")[0].body.screenshotKey).toBe(
    SCREENSHOT_KEY,
  )
})

it("does not send while the screenshot has failed to upload", async () => {
  const { api } = await renderFilledForm({
    "POST /media": createErrorResponse(413, "file_too_large"),
  })
  await addScreenshot()
  await screen.findByText("A photo didn't upload")

  await pressButton("Send request")

  await screen.findByText(/Wait for the screenshot/)
  expect(api.getRequests("POST /support")).toEqual([])
})

it("repeats the idempotency key after a lost response", async () => {
  const { api } = await renderFilledForm()
  api.loseNextResponse()
  await pressButton("Send request")
  await screen.findByText(/couldn't reach TapSetu/)

  await pressButton("Send request")

  await screen.findByText("Request sent")
  const [first, second] = api
    .getRequests("POST /support")
    .map(({ headers }) => new Headers(headers).get("Idempotency-Key"))
  expect(first).toBeTruthy()
  expect(second).toBe(first)
})

it("asks before discarding what was typed", async () => {
  await renderFilledForm()

  await pressButton("Back")

  expect(await screen.findByText("Discard your changes?")).toBeVisible()
})
