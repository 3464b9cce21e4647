import { LANGUAGES } from "../backend/src/rules/languages.ts"
import { expect, test } from "./support/test.ts"
import { createTranslator } from "./support/translation.ts"

const TAMIL_QUESTION = "கார்டை எப்படி மாற்றுவது?"

const ARTICLE_ID_BY_SUGGESTION = {
  changeDestination: "change-destination",
  tapsToday: "taps-today",
  bestCard: "best-card",
  orderStatus: "order-status",
  upiPaymentFailed: "upi-payment-failed",
}

test("acceptance check 12: a Tamil answer becomes an open support request", async ({
  app,
  page,
}) => {
  const api = await app.signIn("empty", "/assistant")
  await app.pressButton("Answer language: English")
  await page.getByRole("radio", { name: "தமிழ்" }).click()

  await page.getByRole("textbox").fill(TAMIL_QUESTION)
  await app.pressButton("Send")
  const { text, articleId } = await api.post("/assistant", {
    messages: [{ role: "user", text: TAMIL_QUESTION }],
    language: "ta",
  })
  const lastLine = text.split("\n").at(-1).replace(/[“”]/g, "")
  expect(articleId).toBe("change-destination")
  expect(lastLine).toMatch(/\p{Script=Tamil}/u)
  await expect(page.getByText(lastLine)).toBeVisible()

  await app.pressButton("Raise support request")
  await app.pressButton("Send request")

  await expect(page.getByText("Open", { exact: true })).toBeVisible()
  expect((await api.get("/support")).items).toMatchObject([
    {
      state: "open",
      transcript: `Owner: ${TAMIL_QUESTION}\n\nAssistant: ${text}`,
    },
  ])
})

for (const language of LANGUAGES) {
  test(`each suggested question finds its article in ${language}`, async ({
    signInToApi,
  }) => {
    const api = await signInToApi("cafe")
    const t = await createTranslator(language)
    const articleIds = {}

    for (const key of Object.keys(ARTICLE_ID_BY_SUGGESTION)) {
      const messages = [
        { role: "user", text: t(`assistant.suggestions.${key}`) },
      ]
      articleIds[key] = (
        await api.post("/assistant", { messages, language })
      ).articleId
    }

    expect(articleIds).toEqual(ARTICLE_ID_BY_SUGGESTION)
  })
}
