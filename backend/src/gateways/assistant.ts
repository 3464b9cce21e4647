import type { Logger } from "pino"
import type { AssistantRequest } from "../schemas/assistant.schemas.ts"
import {
  requestChatCompletion,
  type ChatCompletionsConfig,
} from "./chat-completions.ts"

export type AssistantConfig = ChatCompletionsConfig

type AnswerRequest = AssistantRequest & {
  /** The matching help article, with the owner's figures where it has any. */
  reference: string
}

export type Assistant = {
  writeAnswer: (request: AnswerRequest) => Promise<string>
}

// Small models have short context windows.
const HISTORY_MESSAGE_COUNT = 7

/**
 * Many chat templates refuse a conversation unless the user starts it and the
 * roles alternate. A question that failed leaves two user messages in a row.
 */
function listAlternatingMessages(messages: AssistantRequest["messages"]) {
  const recentMessages = messages
    .filter(({ role }, index) => role !== messages[index + 1]?.role)
    .slice(-HISTORY_MESSAGE_COUNT)
  return recentMessages.slice(
    recentMessages.findIndex(({ role }) => role === "user"),
  )
}

function buildPrompt({ messages, language, reference }: AnswerRequest) {
  const languageName = new Intl.DisplayNames("en", { type: "language" }).of(
    language,
  )
  const instructions = [
    "You answer questions about TapSetu, an app with which a shop owner in India manages NFC cards and QR standees.",
    `Answer the last question in ${languageName}, briefly and in plain text without Markdown.`,
    "Use only the facts and figures in the reference, and keep the button labels in “curly quotes” unchanged.",
    "If the reference does not answer the question, say so and suggest raising a support request.",
    `Reference:\n${reference}`,
  ]
  return [
    { role: "system", content: instructions.join("\n") },
    ...listAlternatingMessages(messages).map(({ role, text }) => ({
      role,
      content: text,
    })),
  ]
}

/** Answers with the reference itself, unless a configured model rewrites it. */
export function createAssistant(
  config: AssistantConfig | undefined,
  logger: Logger,
): Assistant {
  return {
    async writeAnswer(request) {
      if (!config) return request.reference
      try {
        return await requestChatCompletion(config, buildPrompt(request))
      } catch (error) {
        logger.warn({ err: error }, "chat completion failed")
        return request.reference
      }
    },
  }
}
