import { expect, test } from "../support/test.ts"

const isApiPath = (backend, path) => (url) =>
  url.origin === backend.url && url.pathname === path

test("home", async ({ app, page, t, capture }) => {
  await app.signIn("cafe")
  await page.getByText(t("home.topCard")).waitFor()
  await capture("home")

  await page.context().setOffline(true)
  await page.getByText(t("common.offline")).waitFor()
  await capture("home-offline")
})

test("home with no cards", async ({ app, page, t, capture }) => {
  await app.signIn("empty")
  await page.getByText(t("home.membership.learnMore")).waitFor()
  await capture("home-empty")

  await app.open("/insights")
  await page.getByText(t("insights.empty.message")).waitFor()
  await capture("insights-empty")
})

test("home and insights while loading", async ({
  app,
  backend,
  page,
  t,
  capture,
}) => {
  await page.route(isApiPath(backend, "/cards"), () => {})
  await page.route(isApiPath(backend, "/insights"), () => {})
  await app.signIn("cafe")
  await page.getByLabel(t("common.loading")).waitFor()
  await capture("home-loading")

  await app.open("/insights")
  await page.getByRole("tab", { name: t("insights.views.day") }).waitFor()
  await capture("insights-loading")
})

test("home and insights after a failed request", async ({
  app,
  backend,
  page,
  t,
  capture,
}) => {
  await page.route(isApiPath(backend, "/insights"), (route) =>
    route.fulfill({
      status: 500,
      json: { code: "internal_error", message: "" },
    }),
  )
  await app.signIn("cafe")
  await page.getByText(t("home.tapsFailed")).waitFor()
  await capture("home-error")

  await app.pressButton(t("insights.title"))
  await page.getByRole("heading", { name: t("common.loadFailed") }).waitFor()
  await capture("insights-error")
})

test("insights", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/insights")
  for (const view of ["day", "hour", "card"]) {
    await page.getByRole("tab", { name: t(`insights.views.${view}`) }).click()
    await expect(
      page.getByText(t("insights.totalTaps"), { exact: true }),
    ).toBeVisible()
    await capture(`insights-${view}`)
  }

  await page.getByRole("tab", { name: t("insights.views.day") }).click()
  await page
    .getByRole("radio", { name: t("insights.range", { count: 90 }) })
    .click()
  await page.getByRole("listitem").nth(89).waitFor()
  await capture("insights-90-days")
})
