import { prepareCardPages } from "../support/card-pages.ts"
import { expect, test } from "../support/test.ts"

test("card pages", async ({ page, backend, signInToApi, capture }) => {
  const { upi, ...urls } = await prepareCardPages(
    backend,
    await signInToApi("cafe"),
  )
  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url)
    await capture(`page-card-${name}`)
  }

  await page.goto(urls.menu)
  await page
    .getByRole("img")
    .first()
    .tap({ position: { x: 40, y: 200 } })
  await capture("page-card-menu-zoomed")

  // A background job renders the PDF's pages.
  await expect(async () => {
    await page.goto(urls["menu-pdf"])
    expect(await page.getByRole("img").count()).toBe(1)
  }).toPass()
  await capture("page-card-menu-pdf-rendered")

  await page.goto(upi)
  await capture("page-card-upi")

  await backend.pool.query("ALTER TABLE cards RENAME TO unreadable_cards")
  await page.goto(upi)
  await capture("page-card-retry")
})
