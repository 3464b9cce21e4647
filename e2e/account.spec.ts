import { expect, test } from "./support/test.ts"

test("a new owner signs in, verifies a mobile number and reaches Home", async ({
  app,
  page,
  backend,
}) => {
  await app.open()
  await app.pressButton("Continue with Test login")
  await app.pressButton("new")
  await page.getByLabel("Mobile number").fill("91234 56789")
  await app.pressButton("Send code")
  await expect(page.getByText("Enter the code")).toBeVisible()
  const sms = await fetch(`${backend.url}/dev/sms?phone=9123456789`)
  const [code] = (await sms.json()).text.match(/\d{6}/)

  await page.getByLabel("6-digit code").fill(code)

  await expect(page.getByRole("tab", { name: "Cards" })).toBeVisible()
})

test("signing out everywhere ends the app's session", async ({ app, page }) => {
  const api = await app.signIn("cafe")
  await api.delete("/auth/sessions")

  await page.reload()

  await expect(page.getByText("Please sign in again.")).toBeVisible()
})
