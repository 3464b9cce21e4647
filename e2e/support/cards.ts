/** Lists seeded cards that no account owns, as `{ code, kind, url }`. */
export async function listUnassignedCards(backend, kind) {
  const response = await fetch(`${backend.url}/dev/cards`)
  const { items } = await response.json()
  return items.filter((card) => card.kind === kind)
}

export async function findCard(api, name) {
  const { items } = await api.get("/cards")
  return items.find((card) => card.name === name)
}

/** Activates an NFC card named "Counter" that opens https://example.in. */
export async function activateWebsiteCard(api, backend) {
  const [{ code, url }] = await listUnassignedCards(backend, "nfc_card")
  const card = await api.post("/cards", {
    code,
    name: "Counter",
    destType: "website",
    destValue: "https://example.in",
  })
  return { ...card, url }
}

/**
 * Opens a card's link and returns the last URL that the browser requested.
 * Playwright cannot stub a redirect's target, so loading that page may fail.
 */
export async function followCardLink(customerPage, url) {
  const urls = []
  const recordRequest = (request) => {
    if (request.isNavigationRequest()) urls.push(request.url())
  }
  customerPage.on("request", recordRequest)
  await customerPage.goto(url).catch((error) => {
    if (!error.message.includes("ERR_NAME_NOT_RESOLVED")) throw error
  })
  customerPage.off("request", recordRequest)
  return urls.at(-1)
}
