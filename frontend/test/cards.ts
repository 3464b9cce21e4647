import { createErrorResponse } from "./fake-api"
import { buildInsights } from "./insights"

export const WEBSITE_DESTINATION = {
  destType: "website",
  destValue: "https://example.in/",
  profileId: null,
  menuId: null,
}

export function buildUpiDestination(upiId, extraQuery = "") {
  return {
    ...WEBSITE_DESTINATION,
    destType: "upi",
    destValue: `upi://pay?pa=${upiId}&pn=Chai%20Katta${extraQuery}&cu=INR`,
  }
}

export function buildCard(overrides = {}) {
  return {
    id: "card-1",
    code: "7KQ4M2XD9RTA",
    ownerId: "user-1",
    kind: "nfc_card",
    name: "Front door",
    state: "active",
    ...WEBSITE_DESTINATION,
    timeWindows: [],
    tapsLast7Days: 0,
    isInactive: false,
    suspensionReason: null,
    activatedAt: "2027-01-01T04:30:00.000Z",
    updatedAt: "2027-01-01T04:30:00.000Z",
    ...overrides,
  }
}

/** "Table 4", with the id table-4 and the code 000000000004. */
export function buildStandee(number, overrides = {}) {
  return buildCard({
    id: `table-${number}`,
    code: String(number).padStart(12, "0"),
    kind: "qr_standee",
    name: `Table ${number}`,
    ...overrides,
  })
}

export function buildTimeWindow(overrides = {}) {
  return {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startMinute: 12 * 60,
    endMinute: 15 * 60,
    ...WEBSITE_DESTINATION,
    destType: "menu",
    destValue: "https://example.in/lunch",
    ...overrides,
  }
}

export function buildMenu(overrides = {}) {
  return {
    id: "menu-1",
    name: "Our menu",
    format: "pdf",
    mediaKeys: ["menu.pdf"],
    updatedAt: "2027-01-01T04:30:00.000Z",
    ...overrides,
  }
}

export function buildPage(items) {
  return { items, nextCursor: null }
}

/** Fake API routes that keep `initialCards` and apply edits to them. */
export function createCardRoutes(initialCards) {
  const cardsById = new Map(initialCards.map((card) => [card.id, card]))

  function storeCard(card) {
    cardsById.set(card.id, card)
    return card
  }

  return {
    "GET /cards": () => buildPage([...cardsById.values()]),
    "POST /cards/activate": ({ body }) => ({ ...body, kind: "qr_standee" }),
    "POST /cards": ({ body }) =>
      cardsById.has(body.code)
        ? createErrorResponse(409, "owned_self")
        : storeCard(buildCard({ ...body, id: body.code, kind: "qr_standee" })),
    "PATCH /cards/:id": ({ params, body }) =>
      storeCard({
        ...cardsById.get(params.id),
        ...body,
        updatedAt: new Date(Date.parse(body.updatedAt) + 1).toISOString(),
      }),
    "POST /cards/:id/release": ({ params }) => void cardsById.delete(params.id),
    "GET /cards/:id/history": buildPage([]),
    "GET /menus": buildPage([]),
    "GET /profiles": buildPage([]),
    "GET /insights": buildInsights(),
  }
}

/** The card edits that reached the fake API, as `{ id, ...body }`. */
export function listCardPatches(api) {
  return api
    .getRequests("PATCH /cards/:id")
    .map(({ params, body }) => ({ id: params.id, ...body }))
}
