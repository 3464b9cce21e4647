import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { BackHandler } from "react-native"
import {
  buildCard,
  buildStandee,
  buildTimeWindow,
  buildUpiDestination,
  createCardRoutes,
  listCardPatches,
} from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { pressOption } from "@/test/choices"
import { fillField, pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { CardsScreen } from "./cards-screen"

const CAFE_CARDS = [
  buildStandee(10, { state: "paused" }),
  buildStandee(2, buildUpiDestination("chaikatta@okbank")),
  buildCard({ tapsLast7Days: 123456 }),
]

function renderCards(cards = CAFE_CARDS) {
  return renderScreen(CardsScreen, { routes: createCardRoutes(cards) })
}

function listCardNames() {
  return screen
    .queryAllByText(/^(Table \d+|Front door)$/)
    .map((element) => element.props.children)
}

async function selectAllCards() {
  await pressButton("Select")
  await pressButton("Select all")
}

describe("Cards list", () => {
  it("opens activation from the empty state", async () => {
    const { getCurrentRoute } = await renderCards([])

    await pressButton("Activate your first card")

    expect(getCurrentRoute().name).toBe("ActivateCard")
  })

  it("loads the cards on Retry after an error", async () => {
    const { api } = await renderScreen(CardsScreen, {
      routes: { "GET /cards": createErrorResponse(400, "invalid") },
    })
    await screen.findByRole("button", { name: "Retry" })
    api.setRoutes(createCardRoutes([buildCard()]))

    await pressButton("Retry")

    expect(await screen.findByText("Front door")).toBeOnTheScreen()
  })

  it("shows a card's kind, destination and weekly taps", async () => {
    await renderCards()

    const row = await screen.findByRole("button", { name: /Front door/ })

    expect(row).toHaveTextContent(/NFC card · Website.*1,23,456/)
  })

  it("shows the destination of a live time window", async () => {
    const allDay = buildTimeWindow({ startMinute: 0, endMinute: 0 })

    await renderCards([buildCard({ timeWindows: [allDay] })])

    expect(await screen.findByText("NFC card · Menu")).toBeOnTheScreen()
  })

  it("orders numbered names by their value", async () => {
    await renderCards()
    await screen.findByText("Front door")

    expect(listCardNames()).toEqual(["Front door", "Table 2", "Table 10"])
  })

  it("hides search and selection from an owner with one card", async () => {
    await renderCards([buildCard()])
    await screen.findByText("Front door")

    expect(screen.queryByPlaceholderText("Search cards")).toBeNull()
    expect(screen.queryByRole("button", { name: "Select" })).toBeNull()
  })

  it("opens the pressed card", async () => {
    const { getCurrentRoute } = await renderCards()

    await pressButton(/Table 2/)

    expect(getCurrentRoute()).toMatchObject({
      name: "CardDetail",
      params: { cardId: "table-2" },
    })
  })

  it.each([
    [" TABLE१० ", ["Table 10"]],
    ["7kq4-m2xd", ["Front door"]],
    ["chaikatta@", ["Table 2"]],
  ])("finds cards by %j", async (searchText, expectedNames) => {
    await renderCards()

    fireEvent.changeText(
      await screen.findByPlaceholderText("Search cards"),
      searchText,
    )

    expect(listCardNames()).toEqual(expectedNames)
  })

  it.each([
    ["NFC cards", ["Front door"]],
    ["Standees", ["Table 2", "Table 10"]],
    ["Paused", ["Table 10"]],
  ])("filters by %s", async (filterName, expectedNames) => {
    await renderCards()

    await pressOption("radio", filterName)

    expect(listCardNames().sort()).toEqual(expectedNames.sort())
  })

  it("clears a search that matches nothing", async () => {
    await renderCards()
    fireEvent.changeText(
      await screen.findByPlaceholderText("Search cards"),
      "zz",
    )

    await pressButton("Show all cards")

    expect(listCardNames()).toHaveLength(3)
  })
})

describe("editing many cards", () => {
  it("starts a selection with a long press", async () => {
    await renderCards()

    fireEvent(await screen.findByText("Table 2"), "longPress")

    expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(
      /Table 2/,
    )
  })

  it("ends the selection on Android back", async () => {
    await renderCards()
    const addListener = jest.spyOn(BackHandler, "addEventListener")
    await pressButton("Select")
    const [, handleBackPress] = addListener.mock.lastCall

    act(() => void handleBackPress())

    expect(screen.queryAllByRole("checkbox")).toEqual([])
  })

  it("changes the destination of only the filtered cards", async () => {
    const { api } = await renderCards()
    await pressOption("radio", "Standees")
    await selectAllCards()
    await pressButton("Change destination")
    await pressOption("radio", "Instagram")
    await fillField("Instagram username", "@chai.katta")

    await pressButton("Save")

    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([
        { id: "table-10", destType: "instagram" },
        { id: "table-2", destType: "instagram" },
      ]),
    )
  })

  it("authenticates once for a new UPI ID on many cards", async () => {
    const { api, adapters } = await renderCards()
    await selectAllCards()
    await pressButton("Change destination")
    await pressOption("radio", "UPI")
    await fillField("UPI ID", "new@okbank")
    await fillField("Name shown to the customer", "Chai Katta")
    await pressButton("Save")

    await pressButton("Yes, change it")

    await waitFor(() => expect(listCardPatches(api)).toHaveLength(3))
    expect(adapters.biometrics.promptMessages).toHaveLength(1)
  })

  it("starts with an empty form when the cards' destinations differ", async () => {
    await renderCards()
    await selectAllCards()

    await pressButton("Change destination")

    expect(screen.getByLabelText("Review link")).toHaveDisplayValue("")
  })

  it("resumes only the paused cards", async () => {
    const { api } = await renderCards()
    await selectAllCards()

    await pressButton("Resume")

    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([
        { id: "table-10", state: "active" },
      ]),
    )
  })

  it("marks cards paused offline as not live yet", async () => {
    const { adapters } = await renderCards()
    await selectAllCards()
    act(() => adapters.network.setOnline(false))
    await pressButton("Pause")
    await screen.findByText("Pause 2 cards?")

    await pressButton("Pause")

    expect(await screen.findAllByText("Not live yet")).toHaveLength(2)
  })

  it("disables the actions while nothing is selected", async () => {
    await renderCards()

    await pressButton("Select")

    expect(
      screen.getByRole("button", { name: "Change destination" }),
    ).toBeDisabled()
  })
})
