import { test } from "../support/test.ts"

const findField = (page, label) => page.getByLabel(label, { exact: true })

test("contact list and detail", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/contacts")
  await page.getByText("Anita Fernandes").waitFor()
  await capture("contacts-list")

  await app.pressButton(t("contacts.add.title"))
  await capture("contacts-add-menu")
  await page.getByText(t("contacts.add.typeDetails")).click()
  await findField(page, t("contacts.fields.phone")).fill("98901 42276")
  await findField(page, t("contacts.fields.email")).fill("amol@")
  await app.pressButton(t("contacts.form.save"))
  await capture("contacts-form-errors")

  await app.open("/contacts")
  await app.pressButton(t("contacts.export.title"))
  await capture("contacts-export-menu")
  await app.pressButton(t("common.close"))

  await page.getByRole("searchbox").fill("xyz")
  await capture("contacts-no-results")
  await page.getByRole("searchbox").fill("anita")
  await page.getByText("Anita Fernandes").click()
  await capture("contacts-detail")
  await app.pressButton(t("contacts.delete.action"))
  await capture("contacts-delete")
})

test("contact from a photo", async ({ app, page, context, t, capture }) => {
  await app.signIn("empty", "/contacts")
  await page.getByText(t("contacts.empty.title")).waitFor()
  await capture("contacts-empty")

  await app.pressButton(t("contacts.add.takePhoto"))
  await findField(page, t("contacts.fields.name")).waitFor()
  await capture("contacts-card-review")
  await app.pressButton("Sales Manager")
  await capture("contacts-card-line")
  await page.getByText(t("contacts.card.useAs.company")).click()

  await context.setOffline(true)
  await app.pressButton(t("contacts.form.save"))
  await capture("contacts-card-offline")
  await app.pressButton(t("contacts.card.saveWithoutPhoto"))
  await capture("contacts-pending")
})

test("contact with a card photo", async ({ app, page, t, capture }) => {
  await app.signIn("empty", "/contacts")
  await app.pressButton(t("contacts.add.takePhoto"))
  await app.pressButton(t("contacts.form.save"))
  await page.getByRole("searchbox").waitFor()
  await page.getByText("Sunil Deshpande").click()
  await page.getByText(t("contacts.saved")).waitFor({ state: "hidden" })
  await page.getByText(t("contacts.card.private")).scrollIntoViewIfNeeded()
  await capture("contacts-detail-photo")

  await app.pressButton(t("common.edit"))
  await page
    .getByRole("button", { name: t("contacts.card.replace") })
    .scrollIntoViewIfNeeded()
  await capture("contacts-form-photo")
})

test("contact photo failures", async ({ app, page, t, capture }) => {
  await app.signIn("empty", "/contacts")
  await page.getByText(t("contacts.empty.title")).waitFor()
  await page.evaluate(() => {
    globalThis.tapsetuFakes.photoPicker.result = { status: "permission_denied" }
  })
  await app.pressButton(t("contacts.add.takePhoto"))
  await capture("contacts-camera-denied")

  await app.pressButton(t("common.cancel"))
  await page.evaluate(() => {
    globalThis.tapsetuFakes.photoPicker.result = null
    globalThis.tapsetuFakes.textRecognition.lines = []
  })
  await app.pressButton(t("contacts.add.takePhoto"))
  await capture("contacts-card-unreadable")
})

test("contacts loading", async ({ app, page, backend, t, capture }) => {
  const routePromise = new Promise((resolve) =>
    page.route(`${backend.url}/contacts`, resolve),
  )
  await app.signIn("cafe", "/contacts")
  const route = await routePromise
  await capture("contacts-loading")

  await route.abort()
  await page.getByRole("button", { name: t("common.retry") }).waitFor()
  await capture("contacts-error")
})

test("rejected edit", async ({ app, page, backend, t, capture }) => {
  await app.signIn("cafe", "/contacts")
  await page.getByText("Amol Jagtap").click()
  await app.pressButton(t("common.edit"))
  await backend.pool.query("UPDATE contacts SET updated_at = now()")
  await findField(page, t("contacts.fields.company")).fill("Jagtap Fuels")
  await app.pressButton(t("contacts.form.save"))
  const notice = page.getByRole("button", {
    name: t("rejectedEdits.title", { count: 1 }),
  })
  await notice.waitFor()
  await capture("sync-rejected-notice")

  await notice.click()
  await capture("sync-rejected-sheet")
})
