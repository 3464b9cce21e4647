import {
  activateWebsiteCard,
  findCard,
  followCardLink,
  listUnassignedCards,
} from "./support/cards.ts"
import { expect, test } from "./support/test.ts"

const UPI_LINK = "upi://pay?pa=shop@okbank&pn=Tea%20%26%20Toast&cu=INR"

async function openNewCard({ app, backend, signInToApi }) {
  const card = await activateWebsiteCard(await signInToApi("empty"), backend)
  const api = await app.signIn("empty", `/cards/${card.id}`)
  return { api, card }
}

async function saveUpiDestination({ app, page }, upiId) {
  await app.pressButton("Change destination")
  await page.getByRole("radio", { name: "UPI" }).click()
  await page.getByLabel("UPI ID").fill(upiId)
  await page.getByLabel("Name shown to the customer").fill("Tea & Toast")
  await app.pressButton("Save")
}

/** Lets the server handle the request, then fails it in the browser. */
async function loseResponse(route) {
  await route.fetch()
  await route.abort()
}

test("acceptance check 1: a new account's Cards tab shows the empty state", async ({
  app,
  page,
}) => {
  await app.signIn("empty")

  await page.getByRole("tab", { name: "Cards" }).click()

  await expect(
    page.getByRole("heading", { name: "No cards yet", exact: true }),
  ).toBeVisible()
  await expect(
    page.getByRole("button", { name: "Activate your first card" }),
  ).toBeVisible()
})

test("acceptance check 2: an activated card leads a customer to its website", async ({
  app,
  page,
  backend,
  customerPage,
}) => {
  const [card] = await listUnassignedCards(backend, "nfc_card")
  await app.signIn("empty", "/cards")
  await app.pressButton("Activate your first card")
  await app.scanQr(card.url)
  await page.getByLabel("Card name").fill("Front door")
  await page.getByRole("radio", { name: "Website" }).click()
  await page.getByLabel("Website address").fill("https://example.in")

  await app.pressButton("Activate card")

  await app.pressButton("Done")
  await page.getByRole("button", { name: /Front door/ }).click()
  await expect(page.getByText("Active", { exact: true })).toBeVisible()
  expect(await followCardLink(customerPage, card.url)).toBe(
    "https://example.in/",
  )
})

test("acceptance check 3: after a change to UPI, the next tap opens a payment intent", async ({
  app,
  page,
  backend,
  signInToApi,
  customerPage,
}) => {
  const { api, card } = await openNewCard({ app, backend, signInToApi })
  await followCardLink(customerPage, card.url)

  await saveUpiDestination({ app, page }, "shop@okbank")
  await app.pressButton("Yes, change it")
  await app.pressButton("Matching fingerprint")

  await expect
    .poll(() => findCard(api, "Counter"))
    .toMatchObject({ destType: "upi" })
  // Chromium has no UPI app, so the launch is reported as a failed request.
  const launch = customerPage.waitForEvent("requestfailed")
  await customerPage.goto(card.url)
  expect((await launch).url()).toBe(UPI_LINK)
})

test("acceptance check 4: the UPI ID shop@ is blocked with a message", async ({
  app,
  page,
  backend,
  signInToApi,
}) => {
  const { api } = await openNewCard({ app, backend, signInToApi })

  await saveUpiDestination({ app, page }, "shop@")

  await expect(page.getByRole("alert")).toContainText("Add the part after @")
  expect(await findCard(api, "Counter")).toMatchObject({ destType: "website" })
})

test("acceptance check 6: another account's card is refused and nothing is saved", async ({
  app,
  page,
  backend,
  signInToApi,
}) => {
  const card = await activateWebsiteCard(await signInToApi("cafe"), backend)
  const api = await app.signIn("empty", "/activate")

  await app.scanQr(card.url)

  await expect(
    page.getByText("This card belongs to another account"),
  ).toBeVisible()
  expect((await api.get("/cards")).items).toEqual([])
})

test("acceptance check 11: an offline rename applies locally and syncs after reconnecting", async ({
  app,
  page,
  context,
  backend,
  signInToApi,
}) => {
  const { api } = await openNewCard({ app, backend, signInToApi })
  await app.pressButton("Rename")
  await context.setOffline(true)

  await page.getByLabel("Card name").fill("Till")
  await app.pressButton("Save")

  await expect(
    page.getByText("Offline · 1 change will sync").filter({ visible: true }),
  ).toBeVisible()
  await expect(
    page.getByText("Till", { exact: true }).filter({ visible: true }),
  ).toBeVisible()
  expect(await findCard(api, "Till")).toBeUndefined()
  await context.setOffline(false)
  await expect.poll(() => findCard(api, "Till")).toBeDefined()
  await expect(page.getByText("Not live yet")).toHaveCount(0)
})

test("a correction after a lost activation response reaches the server", async ({
  app,
  page,
  backend,
}) => {
  const [card] = await listUnassignedCards(backend, "nfc_card")
  const api = await app.signIn("empty", "/activate")
  await app.scanQr(card.url)
  await page.getByLabel("Card name").fill("Mirror")
  await page.getByLabel("Review link").fill("example.in/revew")
  await page.route(`${backend.url}/cards`, loseResponse, { times: 1 })
  await app.pressButton("Activate card")
  await page.getByText("Check your connection").waitFor()
  await page.getByLabel("Review link").fill("example.in/review")

  await app.pressButton("Activate card")

  await expect
    .poll(() => findCard(api, "Mirror"))
    .toMatchObject({ destValue: "https://example.in/review" })
})

test("a destination changes in five presses from Home", async ({
  app,
  page,
}) => {
  const api = await app.signIn("cafe")

  await page.getByRole("tab", { name: "Cards" }).click()
  await page.getByRole("button", { name: /Front door/ }).click()
  await app.pressButton("Change destination")
  await page.getByRole("radio", { name: "Profile" }).click()
  await app.pressButton("Save")

  await expect
    .poll(() => findCard(api, "Front door"))
    .toMatchObject({ destType: "profile" })
})

test("Test opens the destination without counting a tap", async ({
  app,
  page,
  backend,
  signInToApi,
  customerPage,
}) => {
  const { api } = await openNewCard({ app, backend, signInToApi })

  await app.pressButton("Test")

  const testUrl = await page.evaluate(() => tapsetuFakes.links.openedUrls[0])
  expect(await followCardLink(customerPage, testUrl)).toBe(
    "https://example.in/",
  )
  expect((await api.get("/insights")).items).toEqual([])
})
