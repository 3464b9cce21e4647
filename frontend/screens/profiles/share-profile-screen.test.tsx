import { screen, waitFor } from "@testing-library/react-native"

import { pressButton } from "@/test/interactions"
import { buildProfile, createProfileRoutes } from "@/test/profiles"
import { renderScreen } from "@/test/render"

import { ShareProfileScreen } from "./share-profile-screen"

const profile = buildProfile()
let adapters

beforeEach(async () => {
  const result = await renderScreen(ShareProfileScreen, {
    params: { profileId: profile.id },
    routes: createProfileRoutes([profile]),
  })
  adapters = result.adapters
})

it("copies the link", async () => {
  await pressButton("Copy link")

  await screen.findByText("Copied")
  expect(adapters.clipboard.text).toBe(profile.url)
})

it("passes the link to the share sheet", async () => {
  await pressButton("Share link")

  await waitFor(() =>
    expect(adapters.sharing.sharedTexts).toEqual([profile.url]),
  )
})

it("passes a PNG to the share sheet", async () => {
  await pressButton("Share image")

  await waitFor(() =>
    expect(adapters.sharing.sharedFiles).toMatchObject([
      { mimeType: "image/png" },
    ]),
  )
})

it("reports an image that could not be made", async () => {
  adapters.viewCapture.error = new Error("capture failed")

  await pressButton("Share image")

  expect(await screen.findByText(/couldn't share that/)).toBeOnTheScreen()
})
