import { act, screen } from "@testing-library/react-native"
import {
  buildStandee,
  buildUpiDestination,
  createCardRoutes,
} from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { scanQrCode } from "@/test/device-actions"
import { pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { CheckCardsScreen } from "./check-cards-screen"

const TABLE_4_LINK = "https://tapsetu.test/q/000000000004"
const TABLE_5_LINK = "https://tapsetu.test/q/000000000005"
const OTHER_CARD_LINK = "https://tapsetu.test/q/7KQ4M2XD9RTA"

async function scanInOrder(contents, routes = {}) {
  const cards = [
    buildStandee(4, buildUpiDestination("chaikatta@okbank")),
    buildStandee(5, { state: "paused" }),
  ]
  const result = await renderScreen(CheckCardsScreen, {
    routes: { ...createCardRoutes(cards), ...routes },
  })
  for (const content of contents) await scanQrCode(result.adapters, content)
  return result
}

describe("Check my cards", () => {
  it("names the owner's card and whom it pays", async () => {
    await scanInOrder([TABLE_4_LINK])

    expect(screen.getByText("Table 4 is yours")).toBeOnTheScreen()
    expect(screen.getByText("Pays chaikatta@okbank")).toBeOnTheScreen()
  })

  it("counts no tap", async () => {
    const { api, adapters } = await scanInOrder([TABLE_4_LINK])

    expect([
      ...api.getRequests("GET /q/:code"),
      ...adapters.links.openedUrls,
    ]).toEqual([])
  })

  it("counts a card once however its link is written", async () => {
    await scanInOrder([TABLE_4_LINK, TABLE_4_LINK.toUpperCase()])

    expect(screen.getByText("1 of 2 checked")).toBeOnTheScreen()
  })

  it.each([
    [TABLE_5_LINK, /It is paused/],
    ["https://tapsetu.example/q/000000000004", /It goes to tapsetu\.example/],
    [
      "https://tapsetu.test@other.example/q/000000000004",
      /It goes to other\.example/,
    ],
    ["upi://pay?pa=chaikata@okbank", /It pays chaikata@okbank, which none/],
    ["upi://pay?pa=ChaiKatta@okbank", "This payment QR pays you"],
    ["000000000004", "This QR is not a TapSetu card"],
    [OTHER_CARD_LINK, "This card is not activated"],
  ])("describes %s", async (content, expectedText) => {
    await scanInOrder([content])

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  it("warns about a card of another account", async () => {
    await scanInOrder([OTHER_CARD_LINK], {
      "POST /cards/activate": createErrorResponse(409, "owned_other"),
    })

    expect(
      await screen.findByText(/belongs to another account/),
    ).toBeOnTheScreen()
  })

  it("repeats earlier warnings when every card is checked", async () => {
    await scanInOrder(["https://other.example/", TABLE_4_LINK, TABLE_5_LINK])

    expect(screen.getByText(/1 other QR code you scanned/)).toBeOnTheScreen()
  })

  it.each([
    [59, "1 of 2 checked"],
    [61, "0 of 2 checked"],
  ])(
    "reopened after %i minutes, shows %s",
    async (minuteCount, expectedProgress) => {
      const { navigationRef } = await scanInOrder([TABLE_4_LINK])
      await pressButton("Back")
      const returnTimeMs = Date.now() + minuteCount * 60_000
      const clock = jest.spyOn(Date, "now").mockReturnValue(returnTimeMs)

      await act(async () => navigationRef.navigate("Subject"))

      clock.mockRestore()
      expect(await screen.findByText(expectedProgress)).toBeOnTheScreen()
    },
  )

  it("does not show the previous visit's result when reopened", async () => {
    const { navigationRef } = await scanInOrder([TABLE_4_LINK])
    await pressButton("Back")

    await act(async () => navigationRef.navigate("Subject"))

    await screen.findByText("1 of 2 checked")
    expect(screen.queryByText("Table 4 is yours")).toBeNull()
  })

  it.each([
    ["a partial", [TABLE_4_LINK]],
    ["a complete", [TABLE_4_LINK, TABLE_5_LINK]],
  ])("clears %s checklist on Start again", async (_description, links) => {
    await scanInOrder(links)

    await pressButton("Start again")

    expect(screen.getByText("0 of 2 checked")).toBeOnTheScreen()
  })
})
