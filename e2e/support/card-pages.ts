import { createSamplePdf } from "../../backend/dev/seed/sample-pdf.ts"

/** Arranges each page that a card link can show, and returns their URLs. */
export async function prepareCardPages(backend, api) {
  const { items: cards } = await api.get("/cards")
  const findCard = (name) => cards.find((card) => card.name === name)
  const getLink = ({ code }) => `${backend.url}/q/${code}`

  const pdf = createSamplePdf("Weekend specials", [
    "Puran poli - Rs 60",
    "Modak - Rs 45",
  ])
  const form = new FormData()
  form.set("file", new Blob([pdf]), "menu.pdf")
  const upload = await fetch(`${backend.url}/media`, {
    method: "POST",
    headers: { Authorization: `Bearer ${api.token}` },
    body: form,
  })
  const pdfMenu = await api.post("/menus", {
    name: "Weekend specials",
    mediaKeys: [(await upload.json()).key],
  })
  const pdfCard = findCard("Table 2")
  await api.patch(`/cards/${pdfCard.id}`, {
    updatedAt: pdfCard.updatedAt,
    destType: "menu",
    menuId: pdfMenu.id,
  })

  const suspendedCard = findCard("Table 3")
  await backend.pool.query(
    "UPDATE cards SET suspension_reason = 'Reported' WHERE id = $1",
    [suspendedCard.id],
  )
  const { items: unassignedCards } = await api.get("/dev/cards")

  return {
    upi: getLink(findCard("Billing counter")),
    menu: getLink(findCard("Table 1")),
    "menu-pdf": getLink(pdfCard),
    "menu-unavailable": `${backend.url}/m/${crypto.randomUUID()}`,
    paused: getLink(findCard("Selfie wall")),
    suspended: getLink(suspendedCard),
    unassigned: getLink(unassignedCards[0]),
    unknown: getLink({ code: "000000000000" }),
  }
}
