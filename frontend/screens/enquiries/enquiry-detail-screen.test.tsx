import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { Platform } from "react-native"

import { buildEnquiry, createEnquiryRoutes } from "@/test/enquiries"
import { renderScreen } from "@/test/render"

import { EnquiryDetailScreen } from "./enquiry-detail-screen"

async function renderDetail(overrides = {}) {
  const enquiry = buildEnquiry({
    readAt: "2027-01-10T06:30:00.000Z",
    ...overrides,
  })
  const result = await renderScreen(EnquiryDetailScreen, {
    params: { enquiryId: enquiry.id },
    routes: createEnquiryRoutes([enquiry]),
  })
  await screen.findByText(enquiry.message)
  return result
}

async function pressEnabledButton(name) {
  const button = await screen.findByRole("button", { name, disabled: false })
  await act(async () => fireEvent.press(button))
}

const typeReply = (text) =>
  fireEvent.changeText(screen.getByLabelText("Your reply"), text)

async function sendReply(text = "Yes & gladly") {
  typeReply(text)
  await pressEnabledButton("Send reply")
}

it("marks an unread enquiry as read", async () => {
  const { api } = await renderDetail({ readAt: null })

  await waitFor(() =>
    expect(api.getRequests("POST /enquiries/:id/read")).toHaveLength(1),
  )
})

it.each([
  ["WhatsApp", "https://wa.me/919876543212"],
  ["Call", "tel:+919876543212"],
])("opens %s for the customer's number", async (name, expectedUrl) => {
  const { adapters } = await renderDetail()

  await pressEnabledButton(name)

  expect(adapters.links.openedUrls).toEqual([expectedUrl])
})

it("reports that no app can place the call", async () => {
  const { adapters } = await renderDetail()
  adapters.links.canOpenUrls = false

  await pressEnabledButton("Call")

  expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen()
})

it("opens the contact form with the customer's details", async () => {
  const { getCurrentRoute } = await renderDetail()

  await pressEnabledButton("Save as contact")

  expect(getCurrentRoute()).toMatchObject({
    name: "ContactForm",
    params: { initialValues: { name: "Rohan Mehta", phone: "98765 43212" } },
  })
})

it("reopens a closed enquiry", async () => {
  await renderDetail({ state: "closed" })

  await pressEnabledButton("Reopen")

  expect(await screen.findByText("New")).toBeOnTheScreen()
})

describe("replying", () => {
  it("adds the reply and shows the replied state", async () => {
    await renderDetail()

    await sendReply()
    await pressEnabledButton("Not now")

    expect(await screen.findByText("Replied")).toBeOnTheScreen()
    expect(screen.getByText("Yes & gladly")).toBeOnTheScreen()
  })

  it.each([
    ["Send by WhatsApp", "https://wa.me/919876543212?text=Yes%20%26%20gladly"],
    [
      "Send by SMS",
      `sms:+919876543212${Platform.select({ ios: "&", android: "?" })}body=Yes%20%26%20gladly`,
    ],
  ])("offers %s with the same text", async (name, expectedUrl) => {
    const { adapters } = await renderDetail()

    await sendReply()
    await pressEnabledButton(name)

    expect(adapters.links.openedUrls).toEqual([expectedUrl])
  })

  it("disables sending for a blank reply", async () => {
    await renderDetail()

    typeReply(" \n")

    expect(screen.getByRole("button", { name: "Send reply" })).toBeDisabled()
  })

  it("names the limit for a reply that is too long", async () => {
    await renderDetail()

    typeReply("a".repeat(1001))

    expect(screen.getByText(/to 1,000 characters/)).toBeOnTheScreen()
  })

  it("keeps the text when sending fails", async () => {
    const { api } = await renderDetail()
    api.setReachable(false)

    await sendReply()

    await screen.findByText(/^Offline/)
    expect(screen.getByLabelText("Your reply")).toHaveDisplayValue(
      "Yes & gladly",
    )
  })

  it("reuses the Idempotency-Key after a lost response", async () => {
    const { api } = await renderDetail()
    api.loseNextResponse()
    await sendReply()
    await screen.findByText(/^Offline/)

    await pressEnabledButton("Send reply")
    await screen.findByRole("button", { name: "Not now" })

    const keys = api
      .getRequests("POST /enquiries/:id/replies")
      .map(({ headers }) => headers["idempotency-key"])
    expect(keys).toEqual([expect.any(String), keys[0]])
  })

  it("asks before leaving with an unsent reply", async () => {
    await renderDetail()
    typeReply("Yes")

    await pressEnabledButton("Back")

    expect(
      await screen.findByRole("button", { name: "Discard" }),
    ).toBeOnTheScreen()
  })
})
