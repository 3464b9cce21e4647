import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { buildCard, buildTimeWindow } from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { pressButton } from "@/test/interactions"
import {
  buildDraftProfile,
  buildProfile,
  buildProfileCard,
  createProfileRoutes,
} from "@/test/profiles"
import { renderScreen } from "@/test/render"

import { ProfilesScreen } from "./profiles-screen"

function renderProfiles(profiles, cards) {
  return renderScreen(ProfilesScreen, {
    routes: createProfileRoutes(profiles, cards),
  })
}

async function chooseMenuAction(name) {
  await pressButton("More actions for Chai Katta")
  await pressButton(name)
}

it("opens the editor from the empty state", async () => {
  const { getCurrentRoute } = await renderProfiles([])

  await pressButton("Create your first profile")

  expect(getCurrentRoute()).toMatchObject({ name: "ProfileEditor" })
})

it("loads the list on Retry after an error", async () => {
  const { api } = await renderScreen(ProfilesScreen, {
    routes: { "GET /profiles": createErrorResponse(400, "bad_request") },
  })
  await screen.findByText("Couldn't load this")
  api.setRoutes(createProfileRoutes([buildProfile()]))

  await pressButton("Retry")

  expect(await screen.findByText("Chai Katta")).toBeOnTheScreen()
})

it("counts cards that open the profile only in a time window", async () => {
  const timeWindows = [
    buildTimeWindow({ destType: "profile", profileId: "profile-1" }),
  ]

  await renderProfiles(
    [buildProfile({ enquiryCount: 9 })],
    [
      buildProfileCard(),
      buildCard({ id: "card-2", timeWindows }),
      buildCard({ id: "card-3" }),
    ],
  )

  expect(
    await screen.findByText("2 cards open this · 9 enquiries"),
  ).toBeOnTheScreen()
})

it("opens the preview of a draft", async () => {
  const { getCurrentRoute } = await renderProfiles([buildDraftProfile()])

  fireEvent.press(await screen.findByText("Only you can see this"))

  expect(getCurrentRoute()).toMatchObject({
    name: "ProfilePreview",
    params: { profileId: "profile-1" },
  })
})

it("gives the operator's reason for a suspension", async () => {
  await renderProfiles([
    buildProfile({ isLive: false, suspensionReason: "Misleading links" }),
  ])

  expect(await screen.findByText("Reason: Misleading links")).toBeOnTheScreen()
})

describe("unpublishing", () => {
  it("lists the cards that open the profile in its warning", async () => {
    await renderProfiles([buildProfile()], [buildProfileCard()])
    await screen.findByText(/1 card opens this/)

    await chooseMenuAction("Unpublish")

    expect(await screen.findByText("Front door")).toBeOnTheScreen()
  })

  it("sends the change after confirmation", async () => {
    const { api } = await renderProfiles([buildProfile()])
    await chooseMenuAction("Unpublish")

    await pressButton("Unpublish")

    await screen.findByText("Draft")
    expect(api.getRequests("PATCH /profiles/:id")).toMatchObject([
      { body: { published: false } },
    ])
  })

  it("says that the page is still visible while offline", async () => {
    const { adapters } = await renderProfiles([buildProfile()])
    await chooseMenuAction("Unpublish")
    act(() => adapters.network.setOnline(false))

    await pressButton("Unpublish")

    expect(
      await screen.findByText("Still visible until this change syncs"),
    ).toBeOnTheScreen()
  })
})

describe("deleting", () => {
  it("leads to the card that blocks it", async () => {
    const { getCurrentRoute } = await renderProfiles(
      [buildProfile()],
      [buildProfileCard()],
    )
    await screen.findByText(/1 card opens this/)
    await chooseMenuAction("Delete profile")
    await screen.findByText("This profile is in use")

    fireEvent.press(screen.getByText("Front door"))

    expect(getCurrentRoute()).toMatchObject({
      name: "CardDetail",
      params: { cardId: "card-1" },
    })
  })

  it("says what happens to the enquiries", async () => {
    await renderProfiles([buildProfile()])

    await chooseMenuAction("Delete profile")

    expect(
      await screen.findByText(/stay in your Enquiries tab/),
    ).toBeOnTheScreen()
  })

  it("sends the deletion after confirmation", async () => {
    const { api } = await renderProfiles([buildProfile()])
    await chooseMenuAction("Delete profile")

    await pressButton("Delete")

    await waitFor(() =>
      expect(api.getRequests("DELETE /profiles/:id")).toHaveLength(1),
    )
  })
})
