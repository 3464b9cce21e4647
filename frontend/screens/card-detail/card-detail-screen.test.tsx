import { act, screen, waitFor } from "@testing-library/react-native"
import { renderCardDetail } from "@/test/card-detail"
import {
  buildCard,
  buildPage,
  buildTimeWindow,
  buildUpiDestination,
  createCardRoutes,
  listCardPatches,
  WEBSITE_DESTINATION,
} from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { buildInsights, buildTapDaily } from "@/test/insights"
import { fillField, pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { CardDetailScreen } from "./card-detail-screen"

describe("card detail", () => {
  it("shows the printed code", async () => {
    await renderCardDetail()

    expect(screen.getByText("NFC card · 7KQ4-M2XD-9RTA")).toBeOnTheScreen()
  })

  it("counts only this card's taps, by source", async () => {
    const { to } = buildInsights()
    const items = [
      buildTapDaily("card-1", to, { 10: 5 }, 3),
      buildTapDaily("card-2", to, { 10: 40 }, 40),
    ]

    await renderCardDetail({}, { "GET /insights": buildInsights({ items }) })

    expect(screen.getByText("3 NFC · 2 QR")).toBeOnTheScreen()
  })

  it.each([
    [{ state: "paused" }, /temporarily unavailable/],
    [{ suspensionReason: "Reported as lost" }, /Reason: Reported as lost/],
    [{ isInactive: true }, "No taps for 3 days"],
  ])("explains the state %j", async (cardFields, expectedText) => {
    await renderCardDetail(cardFields)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("does not offer to resume a suspended card", async () => {
    await renderCardDetail({ state: "paused", suspensionReason: "Lost" })

    expect(screen.getByText("Opens after the suspension")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Resume" })).toBeDisabled()
  })

  it("does not claim that customers see a pause that has not synced", async () => {
    const { adapters } = await renderCardDetail()
    act(() => adapters.network.setOnline(false))
    await pressButton("Pause")

    await pressButton("Pause")

    await screen.findByText("Not live yet")
    expect(screen.queryByText(/temporarily unavailable/)).toBeNull()
  })

  it("warns when the card opens an unpublished profile", async () => {
    const profile = { id: "profile-1", name: "Asha", published: false }

    await renderCardDetail(
      { destType: "profile", destValue: "", profileId: profile.id },
      { "GET /profiles": buildPage([profile]) },
    )

    expect(await screen.findByText(/is not published/)).toBeOnTheScreen()
  })

  it("says when the card is not in the account", async () => {
    await renderScreen(CardDetailScreen, {
      params: { cardId: "released" },
      routes: createCardRoutes([buildCard()]),
    })

    expect(
      await screen.findByText("This card is not in your account"),
    ).toBeOnTheScreen()
  })

  it("tests the card through the link that counts no tap", async () => {
    const { adapters } = await renderCardDetail()

    await pressButton("Test")

    expect(adapters.links.openedUrls).toEqual([
      "https://tapsetu.test/q/7KQ4M2XD9RTA?preview=1",
    ])
  })

  it("sends the normalised name on rename", async () => {
    const { api } = await renderCardDetail()
    await pressButton("Rename")
    await fillField("Card name", "  Back   door ")

    await pressButton("Save")

    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([{ name: "Back door" }]),
    )
  })

  it("asks before discarding a typed name", async () => {
    await renderCardDetail()
    await pressButton("Rename")
    await fillField("Card name", "Back door")

    await pressButton("Close")

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
  })

  it("pauses after a confirmation", async () => {
    const { api } = await renderCardDetail()
    await pressButton("Pause")

    await pressButton("Pause")

    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([{ state: "paused" }]),
    )
  })
})

describe("releasing a card", () => {
  async function confirmRelease() {
    await pressButton("More actions")
    await pressButton(/Release card/)
    await pressButton("Release card")
  }

  it("returns to the list once the server has released it", async () => {
    const { getCurrentRoute } = await renderCardDetail()

    await confirmRelease()

    await screen.findByText("Card released")
    expect(getCurrentRoute().params).toEqual({ screen: "Cards" })
  })

  it("succeeds when an earlier attempt already released it", async () => {
    await renderCardDetail(
      {},
      { "POST /cards/:id/release": createErrorResponse(404, "not_found") },
    )

    await confirmRelease()

    expect(await screen.findByText("Card released")).toBeOnTheScreen()
  })

  it("releases nothing when authentication fails", async () => {
    const { api, adapters } = await renderCardDetail()
    adapters.biometrics.result = "failed"

    await confirmRelease()

    expect(api.getRequests("POST /cards/:id/release")).toEqual([])
  })

  it("keeps the card and reports the failure when offline", async () => {
    const { adapters } = await renderCardDetail()
    act(() => adapters.network.setOnline(false))

    await confirmRelease()

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen()
    expect(screen.getByText("Front door")).toBeOnTheScreen()
  })
})

describe("destination history", () => {
  function buildEntry(id, overrides = {}) {
    return {
      id,
      ...WEBSITE_DESTINATION,
      timeWindows: [],
      changedAt: "2027-01-01T04:30:00.000Z",
      ...overrides,
    }
  }

  function renderWithEarlierEntry(entryFields) {
    const entries = [buildEntry("2"), buildEntry("1", entryFields)]
    return renderCardDetail(
      {},
      { "GET /cards/:id/history": buildPage(entries) },
    )
  }

  it("restores an entry's destination and time windows", async () => {
    const earlier = {
      destValue: "https://old.example.in/",
      timeWindows: [buildTimeWindow()],
    }
    const { api } = await renderWithEarlierEntry(earlier)
    await pressButton("Restore old.example.in")

    await pressButton("Restore")

    await waitFor(() => expect(listCardPatches(api)).toMatchObject([earlier]))
  })

  it("loads the next page on Show more", async () => {
    const firstPage = {
      items: [buildEntry("3"), buildEntry("2")],
      nextCursor: "2",
    }
    const lastPage = buildPage([
      buildEntry("1", buildUpiDestination("old@okbank")),
    ])
    await renderCardDetail(
      {},
      {
        "GET /cards/:id/history": ({ query }) =>
          query.cursor === "2" ? lastPage : firstPage,
      },
    )

    await pressButton("Show more")

    expect(await screen.findByText(/old@okbank/)).toBeOnTheScreen()
  })

  it("offers to undo a change that has not synced", async () => {
    const { adapters } = await renderWithEarlierEntry({
      destValue: "https://old.example.in/",
    })
    await screen.findByText("Current")
    act(() => adapters.network.setOnline(false))
    await pressButton("Restore old.example.in")

    await pressButton("Restore")

    expect(
      await screen.findByRole("button", { name: "Restore example.in" }),
    ).toBeOnTheScreen()
  })

  it("offers an entry that differs only in a window's hours", async () => {
    const entries = [
      buildEntry("2", { timeWindows: [buildTimeWindow()] }),
      buildEntry("1", { timeWindows: [buildTimeWindow({ endMinute: 960 })] }),
    ]

    await renderCardDetail(
      { timeWindows: [buildTimeWindow()] },
      { "GET /cards/:id/history": buildPage(entries) },
    )

    expect(await screen.findAllByText("Restore")).toHaveLength(1)
  })

  it("asks to confirm the payee of a restored UPI destination", async () => {
    await renderWithEarlierEntry(buildUpiDestination("old@okbank"))
    await pressButton("Restore old@okbank")

    await pressButton("Restore")

    expect(screen.getByText("Send payments to a new UPI ID?")).toBeOnTheScreen()
  })

  it("refuses to restore a deleted menu", async () => {
    await renderWithEarlierEntry({
      destType: "menu",
      destValue: "",
      menuId: "deleted",
    })

    await pressButton("Restore Menu")

    expect(screen.getByText(/cannot be restored/)).toBeOnTheScreen()
  })
})
