import { LANGUAGE_NAMES } from "../../backend/src/rules/languages.ts"
import { test } from "../support/test.ts"

test("sign-in", async ({ app, page, backend, language, t, capture }) => {
  await page.route(`${backend.url}/auth/providers`, (route) => route.abort())
  await app.open()
  await page.getByRole("button", { name: t("common.retry") }).waitFor()
  await capture("sign-in-unreachable")

  await page.unrouteAll()
  await app.pressButton(t("common.retry"))
  await capture("sign-in-welcome")
  await app.pressButton(LANGUAGE_NAMES[language])
  await capture("sign-in-language")
})

test("phone verification", async ({ app, page, t, capture }) => {
  await app.signIn("new")
  const phoneField = page.getByLabel(t("signIn.phone.label"))
  await phoneField.fill("58765")
  await app.pressButton(t("signIn.phone.sendCode"))
  await capture("sign-in-phone-error")

  await phoneField.fill("91234 56789")
  await capture("sign-in-phone")
  await app.pressButton(t("signIn.phone.sendCode"))
  const codeField = page.getByLabel(t("signIn.code.label"))
  await codeField.fill("482")
  await capture("sign-in-code")

  await codeField.fill("482916")
  await capture("sign-in-code-error")
})

test("deleted account", async ({ app, page, t, capture }) => {
  const api = await app.signIn("empty")
  await api.delete("/me")
  await page.reload()
  await page.getByText(t("signIn.sessionEnded.expired")).waitFor()
  await capture("sign-in-expired")

  await app.signIn("empty")
  await page.getByText(t("signIn.keepAccount.title")).waitFor()
  await capture("sign-in-keep-account")
})
