import { expect, test } from "../support/test.ts"

const LONG_PROFILE = {
  slug: "sri-lakshmi-narayana-dental-ca",
  name: "Dr. Venkatasubramanian Ramachandran",
  title: "Senior consultant orthodontist and implant surgeon",
  businessName: "ஸ்ரீ லட்சுமி நாராயணா பல் மருத்துவமனை மற்றும் ஆய்வகம்",
  phone: "044 2553 1234",
  published: true,
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView())
}

test("profile list and its dialogs", async ({ app, page, t, capture }) => {
  const name = "Chai Katta"
  await app.signIn("cafe", "/profiles")
  await expect(page.getByText(t("profiles.status.published"))).toBeVisible()
  await capture("profiles-list")

  await app.pressButton(t("profiles.moreActions", { name }))
  await capture("profiles-menu")
  await app.pressButton(t("profiles.unpublish.action"))
  await capture("profiles-unpublish")
  await app.pressButton(t("common.cancel"))

  await app.pressButton(t("profiles.moreActions", { name }))
  await app.pressButton(t("profiles.delete.action"))
  await capture("profiles-delete-blocked")
})

test("profile list without data", async ({ app, page, t, capture }) => {
  const requestPromise = new Promise((resolve) =>
    page.route(
      ({ pathname }) => pathname === "/profiles",
      (route) =>
        route.request().isNavigationRequest()
          ? route.fallback()
          : resolve(route),
    ),
  )
  await app.signIn("empty", "/profiles")
  const pendingRoute = await requestPromise
  await capture("profiles-loading")

  await pendingRoute.fulfill({
    status: 400,
    json: { code: "bad_request" },
    headers: { "Access-Control-Allow-Origin": "*" },
  })
  await capture("profiles-error")

  await page.unrouteAll()
  await app.pressButton(t("common.retry"))
  await expect(page.getByText(t("profiles.empty.title"))).toBeVisible()
  await capture("profiles-empty")
})

test("profile preview, Show mode and sharing", async ({
  app,
  page,
  t,
  capture,
}) => {
  await app.signIn("cafe", "/profiles")
  await app.pressButton(t("profiles.showQr"))
  await capture("profiles-show-mode")
  await app.pressButton(t("common.close"))

  await app.pressButton(t("profiles.preview"))
  await capture("profiles-preview")
  await app.pressButton(t("common.share"))
  await capture("profiles-share")

  await app.open("/profiles")
  await page.getByText(t("profiles.draftHint")).click()
  await capture("profiles-preview-draft")
  await app.pressButton(t("profiles.moreActions", { name: "Katta Catering" }))
  await app.pressButton(t("profiles.delete.action"))
  await capture("profiles-delete")
})

test("profile editor", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/profiles")
  await app.pressButton(t("common.edit"))
  await capture("profiles-editor")

  await page
    .getByLabel(t("profiles.editor.email"), { exact: true })
    .fill("asha@")
  await app.pressButton(t("profiles.editor.saveChanges"))
  await scrollToTop(page.getByText(t("profiles.editor.contactHint")))
  await capture("profiles-editor-invalid")

  const slugField = page.getByLabel(t("profiles.slug.label"), { exact: true })
  await slugField.fill("katta-catering")
  await scrollToTop(
    page.getByText(t("profiles.slug.taken", { slug: "katta-catering" })),
  )
  await capture("profiles-editor-slug-taken")

  await page.getByText(t("profiles.links.add")).click()
  await capture("profiles-editor-link")
})

test("new profile with uploads and offline", async ({
  app,
  page,
  context,
  t,
  capture,
}) => {
  async function addPhoto() {
    await app.pressButton(t("media.addPhoto"))
    await app.pressButton(t("media.chooseFromGallery"))
  }
  await app.signIn("empty", "/profiles")
  await app.pressButton(t("profiles.empty.action"))
  await capture("profiles-editor-new")

  await page.route("**/media", () => {})
  await addPhoto()
  await capture("profiles-editor-uploading")
  await app.pressButton(t("media.removePhoto", { number: 1 }))

  await context.setOffline(true)
  await addPhoto()
  await capture("profiles-editor-upload-failed")
  await app.pressButton(t("media.removePhoto", { number: 1 }))

  await page.getByText(t("media.addPdf")).click()
  await scrollToTop(page.getByText(t("profiles.links.title"), { exact: true }))
  await capture("profiles-editor-brochure-failed")
  await app.pressButton(t("media.removePdf"))

  await app.pressButton(t("profiles.publish"))
  await capture("profiles-offline")
  await app.pressButton(t("profiles.showQr"))
  await capture("profiles-show-mode-unsynced")
})

test("profile with long names, then suspended", async ({
  app,
  page,
  backend,
  signInToApi,
  t,
  capture,
}) => {
  const { id, url } = await (
    await signInToApi("empty")
  ).post("/profiles", LONG_PROFILE)
  await page.goto(url)
  await capture("page-profile-long-names")

  await app.signIn("empty", `/profiles/${id}/show`)
  await expect(page.getByText(t("profiles.show.instruction"))).toBeVisible()
  await capture("profiles-show-mode-long-names")
  await app.open(`/profiles/${id}/share`)
  await expect(page.getByText(t("profiles.share.imageCaption"))).toBeVisible()
  await capture("profiles-share-long-names")

  await backend.pool.query(
    "UPDATE profiles SET suspension_reason = 'Misleading links' WHERE id = $1",
    [id],
  )
  await app.open("/profiles")
  await expect(
    page.getByText(t("profiles.status.suspended"), { exact: true }),
  ).toBeVisible()
  await capture("profiles-suspended")
})

test("profile pages", async ({ page, backend, capture }) => {
  await page.goto(`${backend.url}/p/chai-katta`)
  await capture("page-profile")
  await page.goto(`${backend.url}/p/katta-catering`)
  await capture("page-profile-unavailable")
})
