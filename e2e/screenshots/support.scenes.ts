import { test } from "../support/test.ts"

test("assistant", async ({ app, page, context, t, capture }) => {
  async function askQuestion(text) {
    await page.getByRole("textbox").fill(text)
    await app.pressButton(t("assistant.send"))
  }
  const raiseButton = page.getByRole("button", {
    name: t("assistant.raiseRequest"),
  })

  await app.signIn("cafe", "/assistant")
  await raiseButton.waitFor()
  await capture("assistant-welcome")

  await app.pressButton(t("assistant.suggestions.changeDestination"))
  await page.getByText(t("assistant.shortcuts.Cards")).waitFor()
  await capture("assistant-answer")

  await askQuestion("aaj kitne tap hue")
  await page.getByText(t("assistant.shortcuts.Insights")).waitFor()
  await askQuestion("Will it rain tomorrow?")
  await capture("assistant-no-match")

  await raiseButton.click()
  await capture("support-form-with-chat")
  await app.pressButton(t("common.back"))

  await context.setOffline(true)
  await askQuestion(t("assistant.suggestions.orderStatus"))
  await capture("assistant-offline")

  await context.setOffline(false)
  await page.route("**/assistant", () => {})
  await page
    .getByText(t("common.offline"))
    .first()
    .waitFor({ state: "detached" })
  await app.pressButton(t("common.retry"))
  await capture("assistant-typing")
})

test("support", async ({ app, page, capture }) => {
  await app.signIn("cafe", "/support")
  const requestRow = page.getByText("Front door card is slow to tap")
  await requestRow.waitFor()
  await capture("support-list")

  await requestRow.click()
  await capture("support-thread")
})

test("first support request", async ({ app, page, t, capture }) => {
  await app.signIn("empty", "/support")
  await page.getByText(t("support.emptyTitle")).waitFor()
  await capture("support-empty")

  await app.pressButton(t("support.newRequest"))
  await app.pressButton(t("support.form.submit"))
  await capture("support-form-errors")

  await page.getByLabel(t("support.form.subject")).fill("Menu photo is blurred")
  await page
    .getByLabel(t("support.form.message"))
    .fill("The second page is hard to read.")
  await app.pressButton(t("media.addPhoto"))
  const upload = page.waitForResponse("**/media")
  await app.pressButton(t("media.chooseFromGallery"))
  await upload
  await capture("support-form-filled")

  await app.pressButton(t("support.form.submit"))
  await page.getByText(t("support.thread.waiting")).waitFor()
  await capture("support-thread-new")

  await app.pressButton(t("support.thread.screenshot"))
  await capture("support-screenshot")
})

for (const name of ["support", "orders"]) {
  test(`${name} while loading and after a failed request`, async ({
    app,
    backend,
    page,
    t,
    capture,
  }) => {
    const heldRoutes = []
    await page.route(`${backend.url}/${name}`, (route) =>
      heldRoutes.push(route),
    )
    await app.signIn("cafe", `/${name}`)
    await page.getByLabel(t("common.loading")).last().waitFor()
    await capture(`${name}-loading`)

    await Promise.all(heldRoutes.map((route) => route.abort()))
    await page.getByRole("button", { name: t("common.retry") }).waitFor()
    await capture(`${name}-error`)
  })
}

test("orders", async ({ app, page, backend, t, capture }) => {
  await app.signIn("cafe", "/orders")
  await page.getByText(t("orders.inProgress")).waitFor()
  await capture("orders")

  await backend.pool.query("UPDATE memberships SET ends_at = now() + '6 days'")
  await page.evaluate(() => localStorage.clear())
  await app.signIn("cafe", "/orders")
  await page.getByText(t("membership.renew")).waitFor()
  await capture("orders-membership-expiring")

  await app.open("/")
  await page.getByText(t("home.topCard")).scrollIntoViewIfNeeded()
  await capture("home-membership-expiring")
})

test("no orders", async ({ app, page, t, capture }) => {
  await app.signIn("empty", "/orders")
  await page.getByText(t("orders.emptyTitle")).waitFor()
  await capture("orders-empty")
})
