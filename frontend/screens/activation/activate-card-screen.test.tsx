import { act, screen, waitFor } from "@testing-library/react-native"
import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { buildCard, createCardRoutes, listCardPatches } from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { pressOption } from "@/test/choices"
import { scanQrCode } from "@/test/device-actions"
import { fillField, pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { ActivateCardScreen } from "./activate-card-screen"

const FIRST_LINK = "https://tapsetu.test/q/7KQ4M2XD9RTA"
const SECOND_LINK = "https://tapsetu.test/q/4HB8W1NC6ZPE"

function renderActivation({ routes = {}, ...options } = {}) {
  return renderScreen(ActivateCardScreen, {
    routes: { ...createCardRoutes([]), ...routes },
    ...options,
  })
}

async function fillInFirstCard() {
  const result = await renderActivation()
  await scanQrCode(result.adapters, FIRST_LINK)
  await fillField("Card name", "Table 1")
  await pressOption("radio", "Website")
  await fillField("Website address", "example.in")
  return result
}

describe("scanning a card", () => {
  it("sends one request for five callbacks of one QR", async () => {
    const { api, adapters } = await renderActivation()

    await scanQrCode(adapters, FIRST_LINK)

    await screen.findByText("Set up your card")
    expect(api.getRequests("POST /cards/activate")).toHaveLength(1)
  })

  it.each([
    [404, "unknown_card", "We don’t recognise this card"],
    [409, "owned_other", "This card belongs to another account"],
    [409, "owned_self", "This card is already yours"],
    [429, "rate_limited", "The card could not be checked"],
  ])("explains a %i %s response", async (status, code, expectedTitle) => {
    const { adapters } = await renderActivation({
      routes: { "POST /cards/activate": createErrorResponse(status, code) },
    })

    await scanQrCode(adapters, FIRST_LINK)

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it("offers to open a card that is already the owner's", async () => {
    const { adapters, getCurrentRoute } = await renderActivation({
      routes: {
        ...createCardRoutes([buildCard()]),
        "POST /cards/activate": createErrorResponse(409, "owned_self"),
      },
    })
    await scanQrCode(adapters, FIRST_LINK)

    await pressButton("Open this card")

    expect(getCurrentRoute().params).toEqual({ cardId: "card-1" })
  })

  it("offers to open a card that was activated on another phone", async () => {
    const { api, adapters } = await renderActivation()
    await waitFor(() => expect(api.getRequests("GET /cards")).toHaveLength(1))
    api.setRoutes({
      ...createCardRoutes([buildCard()]),
      "POST /cards/activate": createErrorResponse(409, "owned_self"),
    })

    await scanQrCode(adapters, FIRST_LINK)

    expect(await screen.findByText("Open this card")).toBeOnTheScreen()
  })

  it("passes the code of another account's card to support", async () => {
    const { adapters, getCurrentRoute } = await renderActivation({
      routes: {
        "POST /cards/activate": createErrorResponse(409, "owned_other"),
      },
    })
    await scanQrCode(adapters, FIRST_LINK)

    await pressButton("Contact support")

    expect(getCurrentRoute()).toMatchObject({
      name: "NewSupportRequest",
      params: { category: "card", subject: "7KQ4-M2XD-9RTA" },
    })
  })

  it("retries an unanswered lookup without another scan", async () => {
    const { api, adapters } = await renderActivation()
    api.loseNextResponse()
    await scanQrCode(adapters, FIRST_LINK)
    await screen.findByText("The card could not be checked")

    await pressButton("Retry")

    expect(await screen.findByText("Set up your card")).toBeOnTheScreen()
  })

  it("explains a QR that holds no card code", async () => {
    const { adapters } = await renderActivation()

    await scanQrCode(adapters, "upi://pay?pa=shop@okbank")

    expect(screen.getByText("This is not a TapSetu card")).toBeOnTheScreen()
  })

  it("accepts a typed code when the camera is denied", async () => {
    const adapters = createFakeAdapters()
    adapters.camera.permission = "blocked"
    await renderActivation({ adapters })
    await pressButton("Type the code")
    await fillField("Card code", "7kq4 m2xd 9rta")

    await pressButton("Continue")

    expect(await screen.findByText("7KQ4-M2XD-9RTA")).toBeOnTheScreen()
  })

  it("looks up the code that another screen passes", async () => {
    await renderActivation({ params: { code: "7KQ4M2XD9RTA" } })

    expect(await screen.findByText("7KQ4-M2XD-9RTA")).toBeOnTheScreen()
  })

  it("says that activation needs a connection", async () => {
    const { adapters } = await renderActivation()

    await act(async () => adapters.network.setOnline(false))

    expect(screen.getByText("Activation needs a connection")).toBeOnTheScreen()
  })
})

describe("setting up a card", () => {
  it("claims the card with its name and destination", async () => {
    const { api } = await fillInFirstCard()

    await pressButton("Activate card")

    await screen.findByText("Table 1 is live")
    expect(api.getRequests("POST /cards")[0].body).toMatchObject({
      code: "7KQ4M2XD9RTA",
      name: "Table 1",
      destValue: "https://example.in/",
    })
  })

  it("reports a missing name and destination together", async () => {
    const { adapters } = await renderActivation()
    await scanQrCode(adapters, FIRST_LINK)
    await screen.findByText("Set up your card")

    await pressButton("Activate card")

    expect(screen.getAllByRole("alert")).toHaveLength(2)
  })

  it("keeps the form when the connection is lost", async () => {
    const { adapters } = await fillInFirstCard()
    await act(async () => adapters.network.setOnline(false))

    await pressButton("Activate card")

    await screen.findByText("Activation needs a connection")
    expect(screen.getByLabelText("Card name")).toHaveDisplayValue("Table 1")
  })
})

describe("after a lost activation response", () => {
  async function loseActivationResponse() {
    const result = await fillInFirstCard()
    result.api.loseNextResponse()
    await pressButton("Activate card")
    await screen.findByText(/Check your connection/)
    return result
  }

  it("succeeds on a retry", async () => {
    await loseActivationResponse()

    await pressButton("Activate card")

    expect(await screen.findByText("Table 1 is live")).toBeOnTheScreen()
  })

  it("saves a correction that was made before the retry", async () => {
    const { api } = await loseActivationResponse()
    await fillField("Website address", "example.in/menu")

    await pressButton("Activate card")

    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([
        { destValue: "https://example.in/menu" },
      ]),
    )
  })
})

describe("activating another card", () => {
  async function activateFirstCard() {
    const result = await fillInFirstCard()
    await pressButton("Activate card")
    await pressButton("Activate another")
    return result
  }

  it("takes one scan and one press, with the next name and same destination", async () => {
    const { api, adapters } = await activateFirstCard()
    await scanQrCode(adapters, SECOND_LINK)

    await pressButton("Activate card")

    await screen.findByText("Scan the next one: Table 3")
    expect(api.getRequests("POST /cards")[1].body).toMatchObject({
      name: "Table 2",
      destValue: "https://example.in/",
    })
  })

  it("ignores the card that was just activated", async () => {
    const { api, adapters } = await activateFirstCard()

    await scanQrCode(adapters, FIRST_LINK)

    expect(api.getRequests("POST /cards/activate")).toHaveLength(1)
  })
})
