import { act, fireEvent, screen } from "@testing-library/react-native"

import { pressButton } from "@/test/interactions"
import {
  buildDraftProfile,
  buildProfile,
  createProfileRoutes,
} from "@/test/profiles"
import { renderScreen } from "@/test/render"

import { ShowModeScreen } from "./show-mode-screen"

const BRIGHT = { isBrightnessMaximized: true, isKeptAwake: true }
const RESTORED = { isBrightnessMaximized: false, isKeptAwake: false }

function renderShowMode(profile) {
  return renderScreen(ShowModeScreen, {
    params: { profileId: profile.id },
    routes: createProfileRoutes([profile]),
  })
}

describe("with a published profile", () => {
  let adapters

  beforeEach(async () => {
    adapters = (await renderShowMode(buildProfile())).adapters
    await screen.findByText("Scan with your camera")
  })

  it("maximises the brightness and keeps the display awake", () => {
    expect(adapters.display).toMatchObject(BRIGHT)
  })

  it("restores both when it is tapped to close", () => {
    fireEvent.press(screen.getByText("Tap anywhere to close"))

    expect(adapters.display).toMatchObject(RESTORED)
  })

  it("restores both in the background", async () => {
    await act(async () => adapters.appState.setStatus("background"))

    expect(adapters.display).toMatchObject(RESTORED)
  })

  it("brightens again on return from the background", async () => {
    await act(async () => adapters.appState.setStatus("background"))

    await act(async () => adapters.appState.setStatus("active"))

    expect(adapters.display).toMatchObject(BRIGHT)
  })
})

it("shows the QR code once a draft is published", async () => {
  await renderShowMode(buildDraftProfile())

  await pressButton("Publish")

  expect(await screen.findByText("Scan with your camera")).toBeOnTheScreen()
})

it("shows no QR code for a suspended profile", async () => {
  await renderShowMode(
    buildProfile({ isLive: false, suspensionReason: "Spam" }),
  )

  await screen.findByText("Reason: Spam")

  expect(screen.queryByLabelText("QR code for Chai Katta")).toBeNull()
})
