import { expect, test } from "./support/test.ts"

const OWNER_NAME = /Asha/

async function spendTimeInBackground(page, duration) {
  const setStatus = (status) =>
    page.evaluate(
      (value) => globalThis.tapsetuFakes.appState.setStatus(value),
      status,
    )
  await setStatus("background")
  await page.clock.fastForward(duration)
  await setStatus("active")
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install()
  await app.signIn("cafe", "/settings")
  await page.getByRole("switch", { name: "App lock" }).click()
  await app.pressButton("Matching fingerprint")
  await expect(page.getByText("App lock is on")).toBeVisible()
})

test("acceptance check 10: after 2 minutes in the background, the prompt appears before any data", async ({
  app,
  page,
}) => {
  await app.pressButton("Back")
  const greeting = page.getByText(OWNER_NAME).first()
  await expect(greeting).toBeVisible()

  await spendTimeInBackground(page, "02:00")

  await expect(
    page.getByRole("dialog", { name: "Unlock TapSetu" }),
  ).toBeVisible()
  expect(await page.locator("body").innerText()).not.toMatch(OWNER_NAME)
  await app.pressButton("Matching fingerprint")
  await expect(greeting).toBeVisible()
})

test("a deep link opens its screen only after unlocking", async ({
  app,
  page,
}) => {
  const cardName = page.getByText("Billing counter").filter({ visible: true })

  await app.open("/cards")

  await app.pressButton("Wrong fingerprint")
  await expect(cardName).toHaveCount(0)
  await app.pressButton("Unlock")
  await app.pressButton("Matching fingerprint")
  await expect(cardName).toHaveCount(1)
})
