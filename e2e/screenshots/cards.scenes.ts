import {
  activateWebsiteCard,
  findCard,
  listUnassignedCards,
} from "../support/cards.ts"
import { test } from "../support/test.ts"

async function openCard(app, signInToApi, name) {
  const card = await findCard(await signInToApi("cafe"), name)
  await app.signIn("cafe", `/cards/${card.id}`)
  return card
}

function chooseType(page, name) {
  return page.getByRole("radio", { name, exact: true }).click()
}

function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true })
}

test("cards list", async ({ app, page, context, t, capture }) => {
  await app.signIn("cafe", "/cards")
  await page.getByText("Billing counter").waitFor()
  await capture("cards-list")

  await page.getByPlaceholder(t("cards.search")).fill("Terrace")
  await capture("cards-no-results")

  await page.getByPlaceholder(t("cards.search")).fill("Table")
  await app.pressButton(t("cards.selection.start"))
  await page.getByRole("checkbox", { name: /Table 1/ }).click()
  await page.getByRole("checkbox", { name: /Table 2/ }).click()
  await capture("cards-selection")

  await context.setOffline(true)
  await app.pressButton(t("cards.pause"))
  await capture("cards-pause-confirmation")

  await app.pressButton(t("cards.pause"))
  await capture("cards-offline")
})

test("cards before they load", async ({ app, page, backend, t, capture }) => {
  const pendingRequest = page.waitForRequest(`${backend.url}/cards`)
  const routes = []
  await page.route(`${backend.url}/cards`, (route) => routes.push(route))
  await app.signIn("empty", "/cards")
  await pendingRequest
  await capture("cards-loading")

  await page.route(`${backend.url}/cards`, (route) => route.abort())
  await Promise.all(routes.map((route) => route.abort()))
  await page.getByRole("button", { name: t("common.retry") }).waitFor()
  await capture("cards-error")

  await page.unrouteAll()
  await page.reload()
  await page.getByText(t("cards.empty.title")).waitFor()
  await capture("cards-empty")
})

test("activation", async ({ app, page, backend, context, t, capture }) => {
  const [first, second] = await listUnassignedCards(backend, "qr_standee")
  await app.signIn("empty", "/activate")
  await page.getByTestId("qr-camera").waitFor({ state: "attached" })
  await capture("activation-scanner")

  await app.scanQr(`${backend.url}/q/7KQ4M2XD9RTA`)
  await page.getByText(t("errors.owned_other")).waitFor()
  await capture("activation-owned-other")

  await app.pressButton(t("activation.scanAgain"))
  await app.pressButton(t("activation.typeCode"))
  await getField(page, t("activation.codeLabel")).fill("AAAA-BBBB-CCCC")
  await app.pressButton(t("common.continue"))
  await page.getByText(t("errors.unknown_card")).waitFor()
  await capture("activation-typed-code")

  await getField(page, t("activation.codeLabel")).fill(first.code)
  await app.pressButton(t("common.continue"))
  await getField(page, t("cardDetail.nameLabel")).fill("Table 1")
  await getField(page, t("destination.labels.review")).fill(
    "g.page/r/CfX1/review",
  )
  await capture("activation-setup")

  await app.pressButton(t("cards.activate"))
  await page.getByText(t("activation.successMessage")).waitFor()
  await capture("activation-success")

  await app.pressButton(t("activation.another"))
  await app.scanQr(second.url)
  await page.getByText(t("activation.ready")).waitFor()
  await app.pressButton(t("cards.activate"))
  await page.getByTestId("qr-camera").waitFor({ state: "attached" })
  await capture("activation-next")

  await app.scanQr(first.url)
  await page.getByText(t("errors.owned_self")).waitFor()
  await capture("activation-owned-self")

  await app.pressButton(t("activation.scanAgain"))
  await context.setOffline(true)
  await capture("activation-offline")

  await page.evaluate(() => (tapsetuFakes.camera.permission = "blocked"))
  await context.setOffline(false)
  await page.getByText(t("common.openSettings")).waitFor()
  await capture("activation-camera-denied")
})

test("one card on a poor connection", async ({
  app,
  page,
  backend,
  context,
  signInToApi,
  t,
  capture,
}) => {
  const card = await activateWebsiteCard(await signInToApi("empty"), backend)
  await app.signIn("empty", "/cards")
  await page.getByText(card.name).last().waitFor()
  await capture("cards-single")

  await page.getByRole("button", { name: card.name }).last().click()
  await page.getByText(t("cardDetail.chart.empty")).waitFor()
  await context.setOffline(true)
  await app.pressButton(t("cards.pause"))
  await app.pressButton(t("cards.pause"))
  await capture("card-pending")

  await context.setOffline(false)
  await app.open("/check-cards")
  await app.scanQr(card.url)
  await page.getByText(t("checkCards.complete")).waitFor()
  await capture("check-cards-complete")
})

test("activation on a poor connection", async ({
  app,
  page,
  backend,
  t,
  capture,
}) => {
  const [card] = await listUnassignedCards(backend, "nfc_card")
  await app.signIn("empty", "/activate")
  await page.route(`${backend.url}/cards/activate`, (route) => route.abort(), {
    times: 1,
  })
  await app.scanQr(card.url)
  await page.getByText(t("activation.failed")).waitFor()
  await capture("activation-lookup-failed")

  await app.pressButton(t("common.retry"))
  await getField(page, t("cardDetail.nameLabel")).fill("Mirror")
  await chooseType(page, t("destination.types.whatsapp"))
  await page.route(`${backend.url}/cards`, (route) => route.abort())
  await app.pressButton(t("cards.activate"))
  await page.getByText(t("errors.unreachable")).waitFor()
  await capture("activation-save-failed")
})

test("card detail", async ({ app, page, signInToApi, t, capture }) => {
  await openCard(app, signInToApi, "Front door")
  await page.getByText(t("cardHistory.title")).waitFor()
  await capture("card-detail")

  await page.getByText(t("cardHistory.restore")).scrollIntoViewIfNeeded()
  await capture("card-history")

  await app.pressButton(t("cardDetail.rename"))
  await capture("card-rename")

  await app.pressButton(t("common.close"))
  await app.pressButton(t("common.moreActions"))
  await capture("card-more-actions")

  await app.pressButton(t("cardDetail.release.action"))
  await capture("card-release")
})

test("card states", async ({ app, page, backend, signInToApi, t, capture }) => {
  await openCard(app, signInToApi, "Selfie wall")
  await page.getByText(t("cardDetail.pausedNotice")).waitFor()
  await capture("card-paused")

  await backend.pool.query(
    "UPDATE cards SET suspension_reason = $1 WHERE name = 'Table 2'",
    ["Reported as lost"],
  )
  await page.evaluate(() => localStorage.clear())
  await openCard(app, signInToApi, "Table 2")
  await page.getByText(t("cardDetail.suspended.title")).waitFor()
  await capture("card-suspended")

  await openCard(app, signInToApi, "Table 6")
  await page.getByText(t("cardDetail.inactive.message")).waitFor()
  await capture("card-inactive")

  await app.pressButton(t("menus.replaceFiles"))
  await capture("menu-editor")

  await app.open("/cards/released")
  await page.getByText(t("cardDetail.missing.title")).waitFor()
  await capture("card-missing")
})

test("destination sheet", async ({ app, page, signInToApi, t, capture }) => {
  await openCard(app, signInToApi, "Billing counter")
  await app.pressButton(t("destination.change"))
  await getField(page, t("destination.labels.upi")).fill("chaikatta@")
  await app.pressButton(t("common.save"))
  await capture("destination-upi-error")

  await chooseType(page, t("destination.types.profile"))
  await capture("destination-profile")

  await chooseType(page, t("destination.types.whatsapp"))
  await capture("destination-whatsapp")

  await chooseType(page, t("destination.types.menu"))
  await capture("destination-menu")

  await page.getByRole("button", { name: t("menus.upload") }).click()
  await app.pressButton(t("menus.save"))
  await capture("menu-upload")

  await app.pressButton(t("common.close"))
  await chooseType(page, t("destination.types.upi"))
  await app.pressButton(t("destination.paymentQr.action"))
  await app.scanQr("00020101021126580010A000000524")
  await capture("destination-payment-qr")

  await app.scanQr("upi://pay?pa=q48120937@ybl&pn=Chai%20Katta%20Cafe&mc=5812")
  await app.pressButton(t("common.save"))
  await capture("destination-upi-confirmation")
})

test("time windows", async ({ app, page, signInToApi, t, capture }) => {
  await page.clock.setSystemTime("2027-01-11T13:00:00+05:30")
  await openCard(app, signInToApi, "Parcel window")
  await page.getByText(t("timeWindows.liveNow")).waitFor()
  await capture("card-time-window-live")

  await page
    .getByText(t("timeWindows.footnote", { limit: 4 }))
    .scrollIntoViewIfNeeded()
  await capture("card-time-windows")

  await page.getByRole("button", { name: t("timeWindows.add") }).click()
  await capture("time-window-editor")

  await page.getByRole("button", { name: `${t("timeWindows.from")},` }).click()
  await page.getByLabel("Time as HH:MM").fill("14:00")
  await app.pressButton(t("common.save"))
  await capture("time-window-overlap")
})

test("check my cards", async ({ app, page, backend, t, capture }) => {
  await app.signIn("cafe", "/check-cards")
  await page.getByText("Billing counter").waitFor()
  await capture("check-cards-start")

  await app.scanQr(`${backend.url}/q/7KQ4M2XD9RTA`)
  await app.scanQr(`${backend.url}/q/4HB8W1NC6ZPE`)
  await capture("check-cards-own")

  await app.scanQr("upi://pay?pa=chaikata@okbank&pn=Chai%20Katta")
  await capture("check-cards-warning")

  await app.pressButton(t("common.back"))
  await page.evaluate(() => (tapsetuFakes.camera.permission = "blocked"))
  await page.getByRole("tab").nth(1).click()
  await app.pressButton(t("checkCards.title"))
  await capture("check-cards-camera-denied")
})
