import { expect, test } from "./support/test.ts"

test("the owner and the operator answer each other", async ({
  app,
  page,
  backend,
  signInToApi,
}) => {
  const api = await signInToApi("empty")
  const { number } = await api.post("/support", {
    category: "card",
    subject: "Card is slow",
    message: "It needs three taps.",
  })
  await backend.runOperator(
    "answer-support",
    `${number}`,
    "--message",
    "Is it on metal?",
  )

  await app.signIn("empty", "/more")
  await page.getByText("1 reply").click()
  await page.getByText("Is it on metal?").click()
  await page.getByRole("textbox").fill("Yes, moving it fixed that.")
  await app.pressButton("Send reply")

  await expect(page.getByText("We have your message")).toBeVisible()
  expect(await backend.runOperator("show-support", `${number}`)).toContain(
    "Yes, moving it fixed that.",
  )
})
