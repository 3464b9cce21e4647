import { expect, test } from "./support/test.ts"

test("a notification switch is saved to the account", async ({ app, page }) => {
  const api = await app.signIn("cafe", "/settings")

  await page.getByRole("switch", { name: "Order updates" }).click()

  await expect
    .poll(async () => (await api.get("/me")).notifPrefs)
    .toMatchObject({ orderUpdates: false, newEnquiry: true })
})

test("deleting the account signs out and releases its cards", async ({
  app,
  page,
  signInToApi,
}) => {
  const api = await app.signIn("cafe", "/settings/delete-account")
  const [{ code }] = (await api.get("/cards")).items

  await app.pressButton("Delete my account")
  await app.pressButton("Yes, delete it")

  await expect(page.getByText("Your account is closed")).toBeVisible()
  const otherOwner = await signInToApi("empty")
  expect(await otherOwner.post("/cards/activate", { code })).toMatchObject({
    code,
  })
})
