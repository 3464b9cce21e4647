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
