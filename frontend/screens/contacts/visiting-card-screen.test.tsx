import { screen, waitFor } from "@testing-library/react-native"

import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { createContactRoutes } from "@/test/contacts"
import { fillField, pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"

import { VisitingCardScreen } from "./visiting-card-screen"

async function renderReview(textRecognition = {}) {
  const adapters = createFakeAdapters()
  Object.assign(adapters.textRecognition, textRecognition)
  const result = await renderScreen(VisitingCardScreen, {
    adapters,
    params: { photo: await adapters.photoPicker.createPhoto(0, "camera") },
    routes: {
      ...createContactRoutes(),
      "POST /media": new Response('{"key":"card.jpg"}', { status: 201 }),
    },
  })
  await screen.findByLabelText("Name")
  return result
}

function listFieldValues() {
  return ["Name", "Company", "Phone", "Email"].map(
    (label) => screen.getByLabelText(label).props.value,
  )
}

it("fills the form from the card", async () => {
  await renderReview()

  expect(listFieldValues()).toEqual([
    "Sunil Deshpande",
    "Deshpande Dairy Pvt. Ltd.",
    "98220 12345",
    "sunil@deshpandedairy.example",
  ])
})

it("saves and uploads nothing before Save", async () => {
  const { api, adapters } = await renderReview()

  expect(adapters.fileTransfer.uploads).toEqual([])
  expect(api.getRequests("POST /contacts")).toEqual([])
})

it("fills a field from a pressed line", async () => {
  await renderReview({ lines: ["Mob: 98220 12345", "Tel: 020-2445 1234"] })

  await pressButton("Tel: 020-2445 1234")
  await pressButton("Use as phone")

  expect(await screen.findByLabelText("Phone")).toHaveDisplayValue(
    "020 2445 1234",
  )
})

it.each([
  ["no text", { lines: [] }],
  ["a recognition error", { error: new Error("model unavailable") }],
])("explains an empty form after %s", async (_, textRecognition) => {
  await renderReview(textRecognition)

  expect(screen.getByText("We couldn't read this card")).toBeVisible()
  expect(listFieldValues()).toEqual(["", "", "", ""])
})

it("reads a new photo of an unreadable card", async () => {
  const { adapters } = await renderReview({ lines: [] })
  adapters.textRecognition.lines = ["Mob: 98220 12345"]

  await pressButton("Take another photo")

  expect(await screen.findByDisplayValue("98220 12345")).toBeOnTheScreen()
})

it("asks before a new photo discards typed text", async () => {
  await renderReview({ lines: [] })
  await fillField("Name", "Anita")

  await pressButton("Take another photo")

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
})

it("saves the contact with its uploaded photo", async () => {
  const { api } = await renderReview()

  await pressButton("Save contact")

  await waitFor(() =>
    expect(api.getRequests("POST /contacts")).toMatchObject([
      { body: { name: "Sunil Deshpande", cardPhotoKey: "card.jpg" } },
    ]),
  )
})

it("saves without the photo when the upload fails", async () => {
  const { api, adapters } = await renderReview()
  adapters.fileTransfer.error = new Error("connection reset")
  await pressButton("Save contact")

  await pressButton("Save without the photo")

  expect(api.getRequests("POST /contacts")).toMatchObject([
    { body: { name: "Sunil Deshpande", cardPhotoKey: null } },
  ])
})
