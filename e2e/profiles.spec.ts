import { readFile } from "node:fs/promises"
import { listAccessibilityViolations } from "./support/accessibility.ts"
import { decodeQrCode } from "./support/qr-code.ts"
import { expect, test } from "./support/test.ts"

async function readShowModeQrCode(app, page) {
  await app.pressButton("Show QR")
  await expect(page.getByText("Scan with your camera")).toBeVisible()
  return decodeQrCode(await page.screenshot())
}

test("acceptance check 7: the QR code of Show mode opens the profile page", async ({
  app,
  page,
  customerPage,
}) => {
  await app.signIn("cafe", "/profiles")

  await customerPage.goto(await readShowModeQrCode(app, page))

  await expect(customerPage.getByRole("heading", { level: 1 })).toHaveText(
    "Chai Katta",
  )
})

test("Show mode works offline", async ({ app, page, context, backend }) => {
  await app.signIn("cafe", "/profiles")
  await expect(page.getByText("Published")).toBeVisible()
  await context.setOffline(true)

  expect(await readShowModeQrCode(app, page)).toBe(
    `${backend.url}/p/chai-katta`,
  )
})

test("the shared image holds a QR code of the profile link", async ({
  app,
  page,
  backend,
}) => {
  await app.signIn("cafe", "/profiles")
  await app.pressButton("Share")
  const download = page.waitForEvent("download")

  await app.pressButton("Share image")

  const image = await readFile(await (await download).path())
  expect(decodeQrCode(image)).toBe(`${backend.url}/p/chai-katta`)
})

test("a photo uploaded in the editor loads on the public page", async ({
  app,
  page,
  backend,
  customerPage,
}) => {
  await app.signIn("empty", "/profiles")
  await app.pressButton("Create your first profile")
  await app.pressButton("Add photo")
  await app.pressButton("Choose from gallery")
  await expect(page.getByText("Profile photo", { exact: true })).toBeVisible()
  await app.pressButton("Publish")
  await expect(page.getByText("Published", { exact: true })).toBeVisible()

  await customerPage.goto(`${backend.url}/p/ravi-menon`)

  await expect(customerPage.locator("img")).toHaveJSProperty(
    "naturalWidth",
    320,
  )
})

test("a profile created and then edited offline syncs on reconnect", async ({
  app,
  page,
  context,
}) => {
  const api = await app.signIn("empty", "/profiles")
  await app.pressButton("Create your first profile")
  await context.setOffline(true)
  await page.getByLabel("Business name").fill("चाय कट्टा")
  await app.pressButton("Publish")
  await app.pressButton("Edit")
  await page.getByLabel("Title").fill("Owner")
  await app.pressButton("Save changes")

  await context.setOffline(false)

  await expect
    .poll(async () => (await api.get("/profiles")).items)
    .toMatchObject([{ slug: "chay-katta", title: "Owner", isLive: true }])
})

for (const colorScheme of ["light", "dark"]) {
  for (const slug of ["chai-katta", "katta-catering"]) {
    test(`/p/${slug} has no axe violation in the ${colorScheme} scheme`, async ({
      page,
      backend,
    }) => {
      await page.emulateMedia({ colorScheme })

      await page.goto(`${backend.url}/p/${slug}`)

      expect(await listAccessibilityViolations(page)).toEqual([])
    })
  }
}

test("the public page requests nothing from another host", async ({
  page,
  backend,
}) => {
  const origins = new Set()
  page.on("request", (request) => origins.add(new URL(request.url()).origin))

  await page.goto(`${backend.url}/p/chai-katta`)

  expect([...origins]).toEqual([backend.url])
})

test("the public page has the same layout before its images load", async ({
  page,
  backend,
}) => {
  const measureFooter = async () => {
    await page.goto(`${backend.url}/p/chai-katta`)
    return page.getByRole("contentinfo").boundingBox()
  }
  const boxWithImages = await measureFooter()

  await page.route("**/media/**", (route) => route.abort())

  expect(await measureFooter()).toEqual(boxWithImages)
})
