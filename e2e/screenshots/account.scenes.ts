import { test } from "../support/test.ts"

test("account pages", async ({ page, backend, capture }) => {
  await page.goto(`${backend.url}/privacy`)
  await capture("page-privacy")

  await page.goto(`${backend.url}/delete-account`)
  await page.getByRole("textbox").fill("12345")
  await page.getByRole("button").click()
  await capture("page-deletion-error")

  await page.getByRole("textbox").fill("9876543210")
  await page.getByRole("button").click()
  await capture("page-deletion-requested")
})
