import { listAccessibilityViolations } from "./support/accessibility.ts"
import { expect, test } from "./support/test.ts"

for (const colorScheme of ["light", "dark"]) {
  for (const path of ["/", "/privacy", "/delete-account", "/unknown-path"]) {
    test(`${path} has no axe violation in the ${colorScheme} scheme`, async ({
      page,
      backend,
    }) => {
      await page.emulateMedia({ colorScheme })

      await page.goto(backend.url + path)

      expect(await listAccessibilityViolations(page)).toEqual([])
    })
  }
}

test("a double press on a slow connection sends one enquiry", async ({
  page,
  backend,
}) => {
  let submissionCount = 0
  await page.goto(`${backend.url}/p/chai-katta`)
  await page.getByLabel("Your name").fill("Sana Shaikh")
  await page.getByLabel("Mobile number").fill("91234 56789")
  await page.getByLabel("Message").fill("Are you open on Sunday?")
  // A 204 leaves the form on screen, as a response that is still awaited does.
  await page.route("**/enquiries?*", (route) => {
    submissionCount++
    return route.fulfill({ status: 204 })
  })
  const button = page.getByRole("button", { name: "Send enquiry" })

  await button.click()
  await button.click({ force: true })

  expect(submissionCount).toBe(1)
})
