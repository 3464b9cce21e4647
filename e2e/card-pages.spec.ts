import { listAccessibilityViolations } from "./support/accessibility.ts"
import { prepareCardPages } from "./support/card-pages.ts"
import { decodeQrCode } from "./support/qr-code.ts"
import { expect, test as baseTest } from "./support/test.ts"

const UPI_LINK = "upi://pay?pa=chaikatta@okbank&pn=Chai%20Katta&cu=INR"

const test = baseTest.extend({
  api: async ({ signInToApi }, use) => use(await signInToApi("cafe")),
  urls: async ({ backend, api }, use) =>
    use(await prepareCardPages(backend, api)),
})

for (const colorScheme of ["light", "dark"]) {
  test(`card pages pass axe in the ${colorScheme} scheme`, async ({
    page,
    urls,
  }) => {
    await page.emulateMedia({ colorScheme })

    for (const [name, url] of Object.entries(urls)) {
      await page.goto(url)
      expect(await listAccessibilityViolations(page), name).toEqual([])
    }
  })
}

// Chromium has no payment app, so a launch appears as a failed request.
test("the UPI page launches the payment on Android", async ({ page, urls }) => {
  const launch = page.waitForEvent("requestfailed")

  await page.goto(urls.upi)

  expect((await launch).url()).toBe(UPI_LINK)
})

test("the UPI page's QR code holds the payment link", async ({
  page,
  urls,
}) => {
  await page.goto(`${urls.upi}?lang=en`)

  const picture = await page.getByRole("img", { name: "QR code" }).screenshot()

  expect(decodeQrCode(picture)).toBe(UPI_LINK)
})

test("the UPI page copies the ID", async ({ page, context, urls }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await page.goto(`${urls.upi}?lang=en`)

  await page.getByRole("button", { name: "Copy" }).click()

  await expect(page.getByRole("button", { name: "Copied" })).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "chaikatta@okbank",
  )
})

test("a language link on a card page counts no second tap", async ({
  page,
  api,
  urls,
}) => {
  await page.goto(urls.paused)
  const insights = await api.get("/insights")

  await page.getByRole("link", { name: "हिन्दी" }).click()

  await expect(page.locator("html")).toHaveAttribute("lang", "hi")
  expect(await api.get("/insights")).toEqual(insights)
})

test("a tap on a menu photo zooms it at full resolution", async ({
  page,
  urls,
}) => {
  await page.goto(urls.menu)
  const photo = page.getByRole("img", { name: "Page 1 of 2" })
  const { width } = await photo.boundingBox()

  await photo.tap()

  await expect(photo).toHaveJSProperty("naturalWidth", 1200)
  expect((await photo.boundingBox()).width).toBeGreaterThan(2 * width)
})
