import { act, fireEvent, screen } from "@testing-library/react-native"
import { NewSupportRequestScreen } from "@/screens/support/new-support-request-screen"
import { createErrorResponse } from "@/test/fake-api"
import { pressButtonSync } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { buildSupportRequest } from "@/test/support"
import { AssistantScreen } from "./assistant-screen"

const ANSWER = {
  text: "1. Tap “Pause”.\nTaps still count.",
  articleId: "pause-card",
}

async function renderAssistant({ routes, ...options } = {}) {
  const result = await renderScreen(AssistantScreen, {
    routes: { "POST /assistant": ANSWER, ...routes },
    ...options,
  })
  await screen.findByLabelText("Ask a question")
  return result
}

function askQuestion(text = "Pause my card") {
  fireEvent.changeText(screen.getByLabelText("Ask a question"), text)
  pressButtonSync("Send")
}

const findAnswer = () => screen.findByText("Taps still count.")

it("answers a suggested question", async () => {
  const { api } = await renderAssistant()

  pressButtonSync("How many taps today?")

  await findAnswer()
  expect(api.getRequests("POST /assistant")[0].body).toEqual({
    messages: [{ role: "user", text: "How many taps today?" }],
    language: "en",
  })
})

it("asks in the chosen language", async () => {
  const { api } = await renderAssistant()
  pressButtonSync("Answer language: English")
  fireEvent.press(await screen.findByRole("radio", { name: /தமிழ்/ }))
  await screen.findByRole("button", { name: "Answer language: தமிழ்" })

  askQuestion()

  await findAnswer()
  expect(api.getRequests("POST /assistant")[0].body.language).toBe("ta")
})

it("shows the typing state until the answer arrives", async () => {
  let sendAnswer
  const answer = new Promise((resolve) => (sendAnswer = resolve))
  await renderAssistant({ routes: { "POST /assistant": () => answer } })

  askQuestion()

  expect(await screen.findByLabelText("The assistant is typing")).toBeVisible()
  sendAnswer(ANSWER)
  await findAnswer()
  expect(screen.queryByLabelText("The assistant is typing")).toBeNull()
})

it("retries a failed question without repeating it", async () => {
  const { api } = await renderAssistant({
    routes: {
      "POST /assistant": createErrorResponse(503, "service_unavailable"),
    },
  })
  askQuestion()
  await screen.findByText(/busy right now/)
  api.setRoutes({ "POST /assistant": ANSWER })

  pressButtonSync("Retry")

  await findAnswer()
  expect(screen.getAllByText("Pause my card")).toHaveLength(1)
})

it("says that it needs a connection when offline", async () => {
  const { adapters } = await renderAssistant()
  await act(async () => adapters.network.setOnline(false))

  askQuestion()

  expect(await screen.findByText(/assistant needs a connection/)).toBeVisible()
})

it("refuses an oversized question and keeps it", async () => {
  await renderAssistant()

  askQuestion("a".repeat(1_001))

  expect(screen.getByText(/Shorten this to 1,000/)).toBeVisible()
  expect(screen.getByLabelText("Ask a question").props.value).toHaveLength(
    1_001,
  )
})

it("opens the screen that the answer describes", async () => {
  const { getCurrentRoute } = await renderAssistant()
  askQuestion()

  fireEvent.press(await screen.findByRole("button", { name: "Go to Cards" }))

  expect(getCurrentRoute()).toMatchObject({
    name: "Tabs",
    params: { screen: "Cards" },
  })
})

it("keeps the chat after a restart", async () => {
  const { adapters, unmount } = await renderAssistant()
  askQuestion()
  await findAnswer()
  unmount()

  await renderAssistant({ adapters })

  expect(await findAnswer()).toBeVisible()
})

it("clears the chat after a confirmation", async () => {
  await renderAssistant()
  askQuestion()
  await findAnswer()

  pressButtonSync("Clear chat")
  await screen.findByText("Clear this chat?")
  pressButtonSync("Clear chat")

  expect(await screen.findByText("How can I help?")).toBeVisible()
})

it("carries the chat into a support request", async () => {
  const { api } = await renderAssistant({
    routes: { "POST /support": buildSupportRequest() },
    screens: { NewSupportRequest: NewSupportRequestScreen },
  })
  askQuestion()
  await findAnswer()
  fireEvent.press(
    await screen.findByRole("button", { name: "Raise support request" }),
  )

  fireEvent.press(await screen.findByRole("button", { name: "Send request" }))

  await screen.findByText("Request sent")
  expect(api.getRequests("POST /support")[0].body).toMatchObject({
    category: "card",
    subject: "Pause my card",
    transcript: `Owner: Pause my card\n\nAssistant: ${ANSWER.text}`,
  })
})
