import { readFile } from "node:fs/promises"
import { listAccessibilityViolations } from "./support/accessibility.ts"
import { submitEnquiryForm } from "./support/enquiry-form.ts"
import { expect, test } from "./support/test.ts"

const PROFILE_PATH = "/p/chai-katta"
const REPLY_TEXT = "Yes, they will be ready."

test("acceptance check 8: an enquiry notifies the owner, is listed as new, and becomes replied", async ({
  app,
  page,
  backend,
  customerPage,
}) => {
  const firstPoll = page.waitForResponse("**/notifications/feed")
  await app.signIn("cafe", "/enquiries")
  await firstPoll
  const row = page.getByRole("button", { name: /Sana Shaikh.*91234 56789/ })
  const notification = page.getByTestId("fake-notification")

  await customerPage.goto(backend.url + PROFILE_PATH)
  await submitEnquiryForm(customerPage)

  await expect(notification).toContainText("New enquiry from Sana Shaikh")
  await expect(notification).not.toContainText("masala chai")
  await expect(row).toContainText("New")

  await notification.click()
  await page.getByLabel("Your reply").fill(REPLY_TEXT)
  await app.pressButton("Send reply")
  await app.pressButton("Not now")
  await app.pressButton("Back")
  await expect(row).toContainText("Replied")

  await customerPage.getByRole("link", { name: "Check for replies" }).click()
  await expect(customerPage.getByText(REPLY_TEXT)).toBeVisible()
})

test("exports enquiries with Indic text through the share sheet", async ({
  app,
  page,
}) => {
  await app.signIn("cafe", "/enquiries")
  const download = page.waitForEvent("download")

  await app.pressButton("Export enquiries")

  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "रविवारी सकाळी उघडे असता का?",
  )
})

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false })

  test("a customer corrects the phone number without retyping the message", async ({
    page,
    backend,
  }) => {
    await page.goto(backend.url + PROFILE_PATH)
    await submitEnquiryForm(page, { phone: "12345" })

    await page.getByLabel("Mobile number").fill("91234 56789")
    await page.getByRole("button", { name: "Send enquiry" }).click()

    await expect(page.getByRole("listitem")).toContainText("25 cups")
  })
})

for (const colorScheme of ["light", "dark"]) {
  test(`the enquiry pages have no accessibility violation in ${colorScheme} mode`, async ({
    customerPage: page,
    backend,
    signInToApi,
  }) => {
    await page.emulateMedia({ colorScheme })
    await page.goto(`${backend.url}/e/unknown-token`)
    expect(await listAccessibilityViolations(page)).toEqual([])

    await page.goto(backend.url + PROFILE_PATH)
    await submitEnquiryForm(page, { phone: "12345" })
    expect(await listAccessibilityViolations(page)).toEqual([])

    await submitEnquiryForm(page)
    const api = await signInToApi("cafe")
    const { items } = await api.get("/enquiries")
    await api.post(`/enquiries/${items[0].id}/replies`, { text: REPLY_TEXT })
    await page.reload()
    expect(await listAccessibilityViolations(page)).toEqual([])
  })
}
