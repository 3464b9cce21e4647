import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { pressButton } from "@/test/interactions"
import { buildDraftProfile, createProfileRoutes } from "@/test/profiles"
import { renderScreen } from "@/test/render"

import { ProfilePreviewScreen } from "./profile-preview-screen"

function renderPreview(profiles) {
  return renderScreen(ProfilePreviewScreen, {
    params: { profileId: "profile-1" },
    routes: { ...createProfileRoutes(profiles), "GET /media/:key": {} },
  })
}

it("shows the content of a draft", async () => {
  await renderPreview([
    buildDraftProfile({
      about: "Cutting chai since 2014",
      photoKeys: ["a", "b", "c"],
    }),
  ])

  expect(await screen.findByText("Cutting chai since 2014")).toBeOnTheScreen()
})

it.each([
  ["Call", { phone: "+919876543210" }, "tel:+919876543210"],
  ["WhatsApp", { whatsapp: "+919876543210" }, "https://wa.me/919876543210"],
  [
    "Menu",
    { links: [{ label: "Menu", url: "https://example.in/" }] },
    "https://example.in/",
  ],
])("opens the address behind %s", async (label, fields, expectedUrl) => {
  const { adapters } = await renderPreview([buildDraftProfile(fields)])

  fireEvent.press(await screen.findByText(label))

  expect(adapters.links.openedUrls).toEqual([expectedUrl])
})

it("opens the private brochure of a draft", async () => {
  const { adapters } = await renderPreview([
    buildDraftProfile({ brochureKey: "a.pdf" }),
  ])

  fireEvent.press(await screen.findByText("Brochure"))

  await waitFor(() =>
    expect(adapters.sharing.sharedFiles).toMatchObject([
      { mimeType: "application/pdf" },
    ]),
  )
})

it("publishes a draft", async () => {
  const { api } = await renderPreview([buildDraftProfile()])

  await pressButton("Publish")

  await waitFor(() =>
    expect(api.getRequests("PATCH /profiles/:id")).toMatchObject([
      { body: { published: true } },
    ]),
  )
})

it("explains a profile that no longer exists", async () => {
  await renderPreview([])

  expect(await screen.findByText("Profile not found")).toBeOnTheScreen()
})
