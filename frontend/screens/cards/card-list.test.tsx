import { screen } from "@testing-library/react-native"
import { ListRow } from "@/components/list-row"
import { buildStandee, createCardRoutes } from "@/test/cards"
import { fillField, pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { CardDetailScreen } from "../card-detail/card-detail-screen"
import { CardsScreen } from "./cards-screen"

jest.mock("@/components/list-row", () => ({
  ListRow: jest.fn(jest.requireActual("@/components/list-row").ListRow),
}))

const CARDS = Array.from({ length: 200 }, (_, index) => buildStandee(index + 1))

/** The names of the cards whose row has rendered since the last mockClear. */
function listRenderedCardNames() {
  const titles = ListRow.mock.calls.map(([{ title }]) => title)
  return [...new Set(titles)].filter((title) => title.startsWith("Table"))
}

async function renderManyCards() {
  ListRow.mockClear()
  await renderScreen(CardsScreen, {
    routes: createCardRoutes(CARDS),
    screens: { CardDetail: CardDetailScreen },
  })
  await screen.findByText("Table 2")
}

describe("a list of 200 cards", () => {
  it("mounts only the rows near the screen", async () => {
    await renderManyCards()

    expect(listRenderedCardNames().length).toBeLessThan(40)
  })

  it("re-renders one row when one card is edited", async () => {
    await renderManyCards()
    await pressButton(/Table 2\b/)
    await pressButton("Rename")
    await fillField("Card name", "Table 2 window")
    ListRow.mockClear()

    await pressButton("Save")

    await screen.findByText("Active")
    expect(listRenderedCardNames()).toEqual(["Table 2 window"])
  })
})
