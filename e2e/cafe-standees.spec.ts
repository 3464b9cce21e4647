import { toIndiaTime } from "../backend/src/rules/india-time.ts"
import { followCardLink, listUnassignedCards } from "./support/cards.ts"
import { expect, test } from "./support/test.ts"

const STANDEE_COUNT = 12
const HOUR_MS = 3_600_000
const WINDOW_URL = "https://example.in/happy-hour"

/** The server's clock is real, so the window moves relative to it. */
async function saveTimeWindow({ app, page }, startOffsetHours, endOffsetHours) {
  for (const [name, offsetHours] of [
    [/^From/, startOffsetHours],
    [/^Until/, endOffsetHours],
  ]) {
    const { hour } = toIndiaTime(new Date(Date.now() + offsetHours * HOUR_MS))
    await page.getByRole("button", { name }).click()
    await page.getByLabel("Time as HH:MM").fill(`${hour}:00`.padStart(5, "0"))
  }
  const response = page.waitForResponse(
    (response) => response.request().method() === "PATCH",
  )
  await app.pressButton("Save")
  await response
}

test("a café runs 12 standees from an uploaded menu and a time window", async ({
  app,
  page,
  backend,
  customerPage,
}) => {
  const standees = (await listUnassignedCards(backend, "qr_standee")).slice(
    0,
    STANDEE_COUNT,
  )
  const [firstStandee, ...otherStandees] = standees
  const api = await app.signIn("empty", "/activate")

  async function expectMenuPage(url) {
    await customerPage.goto(url)
    await expect(
      customerPage.getByRole("heading", { name: "Our menu" }),
    ).toBeVisible()
  }

  await test.step("activate the standees", async () => {
    await app.scanQr(firstStandee.url)
    await page.getByLabel("Card name").fill("Table 1")
    await page.getByLabel("Review link").fill("example.in/review")
    await app.pressButton("Activate card")
    await app.pressButton("Activate another")
    for (const [index, standee] of otherStandees.entries()) {
      await page.getByText(`Scan the next one: Table ${index + 2}`).waitFor()
      await app.scanQr(standee.url)
      await app.pressButton("Activate card")
    }
    await app.pressButton("Done")

    const { items } = await api.get("/cards")
    expect(items.map(({ name }) => name).sort()).toEqual(
      standees.map((_, index) => `Table ${index + 1}`).sort(),
    )
  })

  await test.step("point them all at an uploaded menu", async () => {
    await app.pressButton("Select")
    await app.pressButton("Select all")
    await app.pressButton("Change destination")
    await page.getByRole("radio", { name: "Menu" }).click()
    await page.getByRole("button", { name: "Upload a menu" }).click()
    await app.pressButton("Add photo")
    const upload = page.waitForResponse(
      (response) =>
        response.url().endsWith("/media") && response.status() === 201,
    )
    await page.getByRole("button", { name: "Choose from gallery" }).click()
    await upload
    await app.pressButton("Save menu")
    await app.pressButton("Save")

    await expect
      .poll(async () =>
        (await api.get("/cards")).items.filter(({ menuId }) => menuId),
      )
      .toHaveLength(STANDEE_COUNT)
    for (const { url } of standees) await expectMenuPage(url)
  })

  await test.step("before the time window, the menu opens", async () => {
    await page.getByRole("button", { name: /Table 1 / }).click()
    await page.getByRole("button", { name: "Add a time window" }).click()
    await page.getByRole("radio", { name: "Website" }).click()
    await page.getByLabel("Website address").fill(WINDOW_URL)
    await saveTimeWindow({ app, page }, 2, 4)

    await expectMenuPage(firstStandee.url)
  })

  await test.step("during the time window, its website opens", async () => {
    await page.getByRole("button", { name: "Every day" }).click()
    await saveTimeWindow({ app, page }, -1, 2)

    await expect(page.getByText("Live now")).toBeVisible()
    expect(await followCardLink(customerPage, firstStandee.url)).toBe(
      WINDOW_URL,
    )
  })

  await test.step("after the time window, the menu opens again", async () => {
    await page.getByRole("button", { name: "Every day" }).click()
    await saveTimeWindow({ app, page }, -3, -1)

    await expectMenuPage(firstStandee.url)
  })
})
