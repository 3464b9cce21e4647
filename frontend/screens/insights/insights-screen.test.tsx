import { toIndiaTime } from "@rules/india-time"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import {
  buildCard,
  buildPage,
  buildStandee,
  createCardRoutes,
} from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { buildInsights, buildTapDaily } from "@/test/insights"
import { renderScreen } from "@/test/render"
import { InsightsScreen } from "./insights-screen"

const TODAY = toIndiaTime(new Date()).date
const ITEMS = [
  buildTapDaily("card-1", TODAY, { 10: 5 }),
  buildTapDaily("table-1", TODAY, { 17: 8, 22: 1 }),
]

function renderInsights(overrides = {}, routes = {}) {
  return renderScreen(InsightsScreen, {
    routes: {
      ...createCardRoutes([buildCard(), buildStandee(1), buildStandee(2)]),
      "GET /insights": ({ query }) =>
        buildInsights({
          dayCount: Number(query.range),
          items: ITEMS,
          ...overrides,
        }),
      ...routes,
    },
  })
}

const selectView = (name) => fireEvent.press(screen.getByRole("tab", { name }))

describe("by day", () => {
  it("lists days without taps as zero", async () => {
    await renderInsights()

    expect(await screen.findAllByLabelText(/: 0 taps$/)).toHaveLength(6)
  })

  it("lists taps under their IST date", async () => {
    await renderInsights({
      from: "2027-01-05",
      to: "2027-01-11",
      items: [buildTapDaily("card-1", "2027-01-11", { 0: 5 })],
    })

    expect(
      await screen.findByLabelText("Mon, 11 Jan: 5 taps"),
    ).toBeOnTheScreen()
  })

  it.each([30, 90])("lists every day of the %i day range", async (dayCount) => {
    await renderInsights()

    fireEvent.press(screen.getByRole("radio", { name: `${dayCount} days` }))

    await waitFor(() =>
      expect(screen.getAllByLabelText(/: \d+ taps$/)).toHaveLength(dayCount),
    )
  })
})

describe("by hour", () => {
  it.each([
    "10:00: 5 taps",
    "22:00: 1 tap",
    "Busiest hour: 5–6 pm",
    "Total taps: 14",
  ])("shows %s", async (label) => {
    await renderInsights()

    selectView("By hour")

    expect(await screen.findByLabelText(label)).toBeOnTheScreen()
  })

  it("expands to all 24 hours", async () => {
    await renderInsights()
    selectView("By hour")

    fireEvent.press(
      await screen.findByRole("button", { name: "Show all 24 hours" }),
    )

    expect(screen.getAllByLabelText(/^\d\d:00: /)).toHaveLength(24)
  })
})

describe("by card", () => {
  it("sorts the cards by taps", async () => {
    await renderInsights()

    selectView("By card")

    const rows = await screen.findAllByRole("button", { name: /: \d+ taps$/ })
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      "Table 1: 9 taps",
      "Front door: 5 taps",
      "Table 2: 0 taps",
    ])
  })

  it("reveals cards beyond the first 25 on request", async () => {
    const cards = Array.from({ length: 30 }, (_, index) =>
      buildStandee(index + 1),
    )
    await renderInsights({}, { "GET /cards": buildPage(cards) })
    selectView("By card")

    fireEvent.press(await screen.findByText("Show more cards"))

    expect(screen.getByText("Table 30")).toBeOnTheScreen()
  })

  it("keeps the taps of a released card", async () => {
    await renderInsights({
      items: [buildTapDaily("old", TODAY, { 9: 3 })],
      releasedCards: [{ id: "old", name: "Old counter", kind: "nfc_card" }],
    })

    selectView("By card")

    expect(
      await screen.findByLabelText("Old counter (released): 3 taps"),
    ).toBeDisabled()
  })
})

it("shows the empty state for a range without taps", async () => {
  await renderInsights({ items: [] })

  expect(await screen.findByText("No taps in 7 days")).toBeOnTheScreen()
})

it("offers Retry when the request fails", async () => {
  await renderInsights(
    {},
    { "GET /insights": createErrorResponse(500, "internal_error") },
  )

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen()
})

it("shares the taps export", async () => {
  const { adapters } = await renderInsights(
    {},
    { "GET /exports/taps.csv": new Response("date") },
  )

  fireEvent.press(screen.getByRole("button", { name: "Export taps" }))

  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1))
})
