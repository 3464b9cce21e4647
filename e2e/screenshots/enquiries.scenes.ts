import { randomUUID } from "node:crypto"
import { createNotifications } from "../../backend/src/repositories/notifications.repository.ts"
import { submitEnquiryForm } from "../support/enquiry-form.ts"
import { test } from "../support/test.ts"

const LIST_PATHS = ["/enquiries", "/notifications"]
const REPLY_TEXT =
  "Yes, gladly. It is ₹90 a head with chai, samosa and bun maska."

const SAMPLE_NOTIFICATIONS = [
  {
    type: "card_suspended",
    data: { name: "Selfie wall", reason: "Its link was reported as unsafe." },
  },
  { type: "support_reply", data: { subject: "Table 3 standee is damaged" } },
  { type: "order_update", data: { status: "shipped" } },
  {
    type: "taps_digest",
    data: {
      date: "2027-01-10",
      tapCount: 131,
      topCardName: "Billing counter",
      inactiveCardNames: ["Table 4"],
    },
  },
]

function interceptRequests(page, backend, paths, handler) {
  return page.route(
    ({ origin, pathname }) =>
      origin === backend.url && paths.includes(pathname),
    handler,
  )
}

test("enquiry list and detail", async ({ app, page, t, capture }) => {
  await app.signIn("cafe", "/enquiries")
  await page.getByText("Rohan Mehta").waitFor()
  await capture("enquiries-list")

  await page.getByText("Rohan Mehta").click()
  await capture("enquiries-detail-new")

  await page.getByLabel(t("enquiries.reply.label")).fill(REPLY_TEXT)
  await page.context().setOffline(true)
  await app.pressButton(t("enquiries.reply.send"))
  await capture("enquiries-detail-offline")

  await page.context().setOffline(false)
  await app.pressButton(t("enquiries.reply.send"))
  await page.getByRole("dialog").waitFor()
  await capture("enquiries-forward-sheet")

  await app.pressButton(t("enquiries.forward.skip"))
  await capture("enquiries-detail-replied")

  await app.pressButton(t("enquiries.detail.markClosed"))
  await capture("enquiries-detail-closed")
})

test("empty lists", async ({ app, page, t, capture, backend }) => {
  await app.signIn("empty", "/enquiries")
  await page.getByText(t("enquiries.empty.all.title")).waitFor()
  await capture("enquiries-empty")

  await app.open("/notifications")
  await page.getByText(t("notifications.emptyTitle")).waitFor()
  await capture("notifications-empty")

  await backend.pool.query("UPDATE enquiries SET state = 'closed'")
  await app.signIn("cafe", "/enquiries")
  await page.getByRole("radio", { name: t("enquiries.filters.new") }).click()
  await page.getByText(t("enquiries.empty.new.title")).waitFor()
  await capture("enquiries-filter-empty")
})

test("loading and failed lists", async ({ app, page, t, capture, backend }) => {
  await interceptRequests(page, backend, LIST_PATHS, () => {})
  await app.signIn("cafe", "/enquiries")
  await page.getByRole("radiogroup").waitFor()
  await capture("enquiries-loading")

  await interceptRequests(page, backend, LIST_PATHS, (route) =>
    route.fulfill({
      status: 503,
      json: { code: "service_unavailable" },
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  )
  for (const path of LIST_PATHS) {
    await app.open(path)
    await page.getByRole("button", { name: t("common.retry") }).waitFor()
    await capture(`${path.slice(1)}-error`)
  }

  await app.open(`/enquiries/${randomUUID()}`)
  await page.getByText(t("errors.not_found")).waitFor()
  await capture("enquiries-detail-not-found")
})

test("notification list", async ({
  app,
  page,
  capture,
  backend,
  signInToApi,
}) => {
  const { user } = await signInToApi("cafe")
  const notifications = SAMPLE_NOTIFICATIONS.map((content) => ({
    ...content,
    ownerId: user.id,
  }))
  await createNotifications(backend.pool, notifications, new Date())

  await app.signIn("cafe", "/notifications")
  await page.getByText("Table 4").last().waitFor()
  await capture("notifications-list")
})

test("customer pages", async ({
  customerPage: page,
  backend,
  capture,
  signInToApi,
}) => {
  await page.goto(`${backend.url}/p/chai-katta`)
  await submitEnquiryForm(page, { phone: "12345" })
  await capture("enquiries-page-invalid", page)

  await submitEnquiryForm(page)
  await capture("enquiries-page-sent", page)

  const api = await signInToApi("cafe")
  const { items } = await api.get("/enquiries")
  await api.post(`/enquiries/${items[0].id}/replies`, { text: REPLY_TEXT })
  await page.reload()
  await capture("enquiries-page-replied", page)

  for (let count = 0; count < 3; count++) {
    await page.goto(`${backend.url}/p/chai-katta`)
    await submitEnquiryForm(page)
  }
  await capture("enquiries-page-rate-limited", page)

  await page.goto(`${backend.url}/e/unknown-token`)
  await capture("enquiries-page-not-found", page)
})
