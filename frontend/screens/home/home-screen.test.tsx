import { addCalendarDays, toIndiaTime } from "@rules/india-time"
import { screen, waitFor } from "@testing-library/react-native"
import {
  buildCard,
  buildPage,
  buildStandee,
  buildUpiDestination,
  createCardRoutes,
} from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { buildInsights, buildTapDaily } from "@/test/insights"
import { pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { HomeScreen } from "./home-screen"

const TODAY = toIndiaTime(new Date()).date
const YESTERDAY = addCalendarDays(TODAY, -1)
const CARDS = [
  buildCard(),
  buildStandee(1, buildUpiDestination("chaikatta@okbank")),
]
const INSIGHTS = buildInsights({
  previousTotal: 1000,
  items: [
    buildTapDaily("card-1", TODAY, { 9: 148 }),
    buildTapDaily("table-1", YESTERDAY, { 9: 1032 }),
  ],
})

function renderHome({ cards = CARDS, ...routes } = {}) {
  return renderScreen(HomeScreen, {
    routes: {
      ...createCardRoutes(cards),
      "GET /insights": INSIGHTS,
      ...routes,
    },
  })
}

function buildProfile(id, isLive) {
  return {
    id,
    name: id,
    title: "",
    businessName: "",
    published: isLive,
    isLive,
  }
}

describe("taps", () => {
  afterEach(() => jest.useRealTimers())

  it("shows today's count and the week's total", async () => {
    await renderHome()

    expect(
      await screen.findByRole("button", { name: "Taps today" }),
    ).toHaveTextContent(/Taps today148Last 7 days1,180/)
  })

  it("compares the week with the one before", async () => {
    await renderHome()

    expect(
      await screen.findByLabelText("18% more than the week before"),
    ).toBeOnTheScreen()
  })

  it.each([
    ["2027-01-11T18:29:00Z", "Taps today"],
    ["2027-01-11T18:30:00Z", "Taps on 11 Jan"],
  ])(
    "at %s labels the figure of 11 January IST %s",
    async (now, expectedLabel) => {
      jest.useFakeTimers({ now: new Date(now), advanceTimers: true })

      await renderHome({
        "GET /insights": buildInsights({
          from: "2027-01-05",
          to: "2027-01-11",
        }),
      })

      expect(await screen.findByText(expectedLabel)).toBeOnTheScreen()
    },
  )

  it("shows the most tapped card with its destination", async () => {
    await renderHome()

    expect(
      await screen.findByRole("button", { name: "Table 1" }),
    ).toHaveTextContent(/UPI · chaikatta@okbank1,032/)
  })

  it("names no top card in a week without taps", async () => {
    await renderHome({ "GET /insights": buildInsights() })

    await screen.findByText("No taps this week yet")
    expect(screen.queryByText("Top card this week")).toBeNull()
  })

  it("loads again on Retry after a failure", async () => {
    const { api } = await renderHome({
      "GET /insights": createErrorResponse(500, "internal_error"),
    })
    await screen.findByText("Couldn't load your taps")
    api.setRoutes({ "GET /insights": INSIGHTS })

    await pressButton("Retry")

    expect(await screen.findByText("148")).toBeOnTheScreen()
  })

  it("shows cached figures on launch before any request returns", async () => {
    const { api, adapters, unmount } = await renderHome()
    await screen.findByText("148")
    await waitFor(() =>
      expect([...adapters.fileStorage.items.values()].join()).toContain(
        "previousTotal",
      ),
    )
    unmount()
    api.http.fetch = () => new Promise(() => {})

    await renderScreen(HomeScreen, { api, adapters })

    expect(screen.getByText("148")).toBeOnTheScreen()
  })
})

describe("cards", () => {
  it("offers activation to an owner with no cards", async () => {
    const { getCurrentRoute } = await renderHome({ cards: [] })

    await pressButton("Activate your first card")

    expect(getCurrentRoute().name).toBe("ActivateCard")
  })

  it("opens the one inactive card from its alert", async () => {
    const { getCurrentRoute } = await renderHome({
      cards: [buildStandee(4, { isInactive: true })],
    })
    await screen.findByText("No taps on Table 4 for 3 days")

    await pressButton("Open card")

    expect(getCurrentRoute()).toMatchObject({
      name: "CardDetail",
      params: { cardId: "table-4" },
    })
  })

  it("names several inactive cards in one alert", async () => {
    await renderHome({
      cards: [4, 5].map((number) => buildStandee(number, { isInactive: true })),
    })

    expect(await screen.findByText(/Table 4, Table 5/)).toBeOnTheScreen()
  })
})

describe("status tiles", () => {
  const latestCreatedAt = "2026-01-08T06:00:00Z"

  it.each([
    [{ unreadCount: 3, latestCreatedAt }, "3 unread"],
    [{ unreadCount: 0, latestCreatedAt }, "All read"],
    [{ unreadCount: 0, latestCreatedAt: null }, "Sent from your profile"],
  ])("describe the enquiry summary %j as %s", async (summary, expectedText) => {
    await renderHome({ "GET /enquiries/summary": summary })

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  it.each([
    [{ state: "active", endsAt: "2099-08-14T06:00:00Z" }, "Until 14 Aug 2099"],
    [
      { state: "expired", endsAt: "2020-08-14T06:00:00Z" },
      "Ended on 14 Aug 2020",
    ],
    [{ state: "none" }, "Find out more"],
  ])("describe the membership %j as %s", async (membership, expectedText) => {
    await renderHome({ "GET /membership": membership })

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })
})

describe("Show QR", () => {
  async function pressShowQr(profiles) {
    const result = await renderHome({ "GET /profiles": buildPage(profiles) })
    await screen.findByText("Top card this week")
    await pressButton("Show QR")
    return result
  }

  it("opens the only live profile", async () => {
    const { getCurrentRoute } = await pressShowQr([
      buildProfile("draft", false),
      buildProfile("cafe", true),
    ])

    expect(getCurrentRoute()).toMatchObject({
      name: "ShowMode",
      params: { profileId: "cafe" },
    })
  })

  it("offers a choice between several live profiles", async () => {
    const { getCurrentRoute } = await pressShowQr([
      buildProfile("cafe", true),
      buildProfile("catering", true),
    ])

    await pressButton("catering")

    expect(getCurrentRoute().params).toEqual({ profileId: "catering" })
  })

  it("leads to Profiles when none is live", async () => {
    const { getCurrentRoute } = await pressShowQr([])

    expect(getCurrentRoute().params).toEqual({ screen: "Profiles" })
  })
})
