import { test } from "../support/test.ts"

test("account pages", async ({ page, backend, capture }) => {
  await page.goto(backend.url)
  await capture("page-home")

  await page.goto(`${backend.url}/unknown-path`)
  await capture("page-not-found")

  await page.goto(`${backend.url}/p/%E0`)
  await capture("page-bad-request")

  await page.goto(`${backend.url}/privacy`)
  await capture("page-privacy")

  await page.goto(`${backend.url}/delete-account`)
  await page.getByRole("textbox").fill("12345")
  await page.getByRole("button").click()
  await capture("page-deletion-error")

  await page.getByRole("textbox").fill("9876543210")
  await page.getByRole("button").click()
  await capture("page-deletion-requested")

  for (let count = 0; count < 2; count++) {
    await page.goto(`${backend.url}/delete-account`)
    await page.getByRole("textbox").fill("9876543210")
    await page.getByRole("button").click()
    await page.getByRole("textbox").waitFor({ state: "detached" })
  }
  await capture("page-rate-limited")
})
