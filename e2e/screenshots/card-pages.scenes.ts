import { prepareCardPages } from "../support/card-pages.ts"
import { test } from "../support/test.ts"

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

  await page.goto(upi)
  await capture("page-card-upi")

  await backend.pool.query("ALTER TABLE cards RENAME TO unreadable_cards")
  await page.goto(upi)
  await capture("page-card-retry")
})
