import { once } from "node:events"
import express from "express"
import { describe, expect, it, onTestFinished } from "vitest"
import { createLogger } from "../lib/logger.ts"
import { createAssistant } from "./assistant.ts"

const REQUEST = {
  messages: [{ role: "user", text: "How many taps today?" }],
  language: "ta",
  reference: "Your taps so far today: 148.",
}

function sendCompletion(content, finishReason = "stop") {
  const choices = [{ message: { content }, finish_reason: finishReason }]
  return (response) => response.json({ choices })
}

async function setUpAssistant(respond, { basePath = "", ...config } = {}) {
  const requests = []
  const httpServer = express()
    .post("/v1/chat/completions", express.json(), (request, response) => {
      requests.push(request)
      respond(response)
    })
    .listen(0, "127.0.0.1")
  await once(httpServer, "listening")
  onTestFinished(() => httpServer.close().closeAllConnections())

  const baseUrl = `http://127.0.0.1:${httpServer.address().port}${basePath}`
  const assistant = createAssistant(
    { baseUrl, model: "local-model", ...config },
    createLogger("silent"),
  )
  return { assistant, requests }
}

describe("an assistant with a chat-completions server", () => {
  it.each(["", "/", "/v1", "/v1/"])(
    "returns the model's answer with the base path %j",
    async (basePath) => {
      const { assistant } = await setUpAssistant(
        sendCompletion(" இன்று 148\n"),
        { basePath },
      )

      expect(await assistant.writeAnswer(REQUEST)).toBe("இன்று 148")
    },
  )

  it("sends the model, language, reference and question", async () => {
    const { assistant, requests } = await setUpAssistant(sendCompletion("148"))

    await assistant.writeAnswer(REQUEST)

    expect(requests[0].body).toEqual({
      model: "local-model",
      messages: [
        {
          role: "system",
          content: expect.stringMatching(/in Tamil.+today: 148/s),
        },
        { role: "user", content: "How many taps today?" },
      ],
    })
  })

  it("sends the API key as a bearer token", async () => {
    const { assistant, requests } = await setUpAssistant(
      sendCompletion("148"),
      { apiKey: "test-key" },
    )

    await assistant.writeAnswer(REQUEST)

    expect(requests[0].headers.authorization).toBe("Bearer test-key")
  })

  it("starts the history with a question", async () => {
    const { assistant, requests } = await setUpAssistant(sendCompletion("148"))
    const messages = [{ role: "assistant", text: "Hi" }, ...REQUEST.messages]

    await assistant.writeAnswer({ ...REQUEST, messages })

    expect(requests[0].body.messages).toMatchObject([
      { role: "system" },
      { role: "user" },
    ])
  })

  it("omits a question that was never answered", async () => {
    const { assistant, requests } = await setUpAssistant(sendCompletion("148"))
    const messages = [{ role: "user", text: "Hi" }, ...REQUEST.messages]

    await assistant.writeAnswer({ ...REQUEST, messages })

    expect(requests[0].body.messages).toMatchObject([
      { role: "system" },
      { role: "user", content: "How many taps today?" },
    ])
  })

  it.each([
    [
      "status 503",
      (response) => response.status(503).json({ error: "loading" }),
    ],
    ["an HTML body", (response) => response.send("<h1>Proxy</h1>")],
    ["no choices", (response) => response.json({ choices: [] })],
    ["blank content", sendCompletion(" ")],
    ["null content", sendCompletion(null)],
    ["truncated content", sendCompletion("1. Open", "length")],
    ["oversized content", sendCompletion("a".repeat(4_001))],
    ["a closed connection", (response) => response.destroy()],
    ["no response", () => {}],
    ["an unfinished body", (response) => response.write("{")],
  ])("falls back to the reference on %s", async (_title, respond) => {
    const { assistant } = await setUpAssistant(respond, { timeoutMs: 300 })

    expect(await assistant.writeAnswer(REQUEST)).toBe(REQUEST.reference)
  })
})
