import { recordTaps } from "../backend/src/repositories/taps.repository.ts"
import { toIndiaTime } from "../backend/src/rules/india-time.ts"
import { expect, test } from "./support/test.ts"

async function activateCard(backend, api) {
  const { items } = await api.get("/dev/cards")
  const card = await api.post("/cards", {
    code: items[0].code,
    name: "Front door",
    destType: "website",
    destValue: "https://example.in",
  })
  return { ...card, url: `${backend.url}/q/${card.code}` }
}

test("acceptance check 5: five taps at 10:xx IST show at hour 10 and in the day's total", async ({
  app,
  backend,
  page,
  signInToApi,
}) => {
  const { code } = await activateCard(backend, await signInToApi("empty"))
  const today = toIndiaTime(new Date()).date
  // The server's clock is real, so this calls its tap writer with set times.
  for (const minute of ["00", "10", "29", "30", "59"]) {
    const tap = { code, source: "nfc", userAgentClass: "ios", isCounted: true }
    await recordTaps(
      backend.pool,
      [tap],
      new Date(`${today}T10:${minute}:00+05:30`),
    )
  }

  await app.signIn("empty")
  await app.pressButton("Insights")
  await expect(page.getByRole("listitem").first()).toHaveAccessibleName(
    /: 5 taps$/,
  )
  await page.getByRole("tab", { name: "By hour" }).click()

  await expect(page.getByLabel("10:00: 5 taps")).toBeVisible()
  await expect(page.getByLabel("Total taps: 5")).toBeVisible()
})

test("a customer's tap shows on returning to Home", async ({
  app,
  backend,
  page,
  signInToApi,
}) => {
  const card = await activateCard(backend, await signInToApi("empty"))
  await app.signIn("empty")
  await page.getByText("No taps this week yet").waitFor()
  await page.getByRole("tab", { name: "More" }).click()

  await page.request.get(card.url, { maxRedirects: 0 })
  await page.getByRole("tab", { name: "Home" }).click()

  await expect(
    page.getByRole("button", { name: /^Taps today 1 / }),
  ).toBeVisible()
})
