import { test } from "../support/test.ts"

test("more", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/more")
  await page.getByText(t("orders.statuses.shipped")).waitFor()
  await capture("more")
})

test("settings", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/settings")
  await page.getByText(t("settings.yourData")).waitFor()
  await capture("settings")

  await page.getByText(t("deleteAccount.title")).scrollIntoViewIfNeeded()
  await capture("settings-account")

  await app.pressButton(t("settings.export.title"))
  await capture("settings-export")

  await app.pressButton(t("common.close"))
  await app.pressButton(t("signOut.thisPhone.action"))
  await capture("settings-sign-out")
})

test("language", async ({ app, page, capture }) => {
  await app.signIn("cafe", "/settings/language")
  await page.getByRole("radio", { checked: true }).waitFor()
  await capture("language")
})

test("privacy", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/privacy")
  await page.getByText(t("privacy.choices")).waitFor()
  await capture("privacy")
})

test("delete account", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/settings/delete-account")
  await page.getByText(t("deleteAccount.keepCopy")).waitFor()
  await capture("delete-account")

  await app.pressButton(t("deleteAccount.action"))
  await capture("delete-account-confirmation")

  await page.context().setOffline(true)
  await app.pressButton(t("deleteAccount.confirm.action"))
  await page.getByText(t("errors.offline")).waitFor()
  await capture("delete-account-offline")
})
