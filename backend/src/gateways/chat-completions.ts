import { z } from "zod"
import { MAX_ASSISTANT_ANSWER_LENGTH } from "../rules/support-limits.ts"

export type ChatCompletionsConfig = {
  /** The server's address, with or without the API's version path. */
  baseUrl: string
  model: string
  apiKey?: string
  timeoutMs?: number
}

// Shorter than the app's 15 s, so that the fallback answer still arrives.
const DEFAULT_TIMEOUT_MS = 12_000

const choiceSchema = z.object({
  // Status 200 also carries an answer that was cut off in the middle.
  finish_reason: z
    .string()
    .refine((reason) => !["length", "content_filter"].includes(reason))
    .nullish(),
  message: z.object({
    content: z.string().trim().min(1).max(MAX_ASSISTANT_ANSWER_LENGTH),
  }),
})

const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
})

function getEndpointUrl(baseUrl: string): URL {
  const url = new URL(baseUrl)
  const basePath = url.pathname.replace(/\/+$/, "") || "/v1"
  url.pathname = `${basePath}/chat/completions`
  return url
}

/** Rejects on a timeout, an error status, and an empty, truncated or malformed answer. */
export async function requestChatCompletion(
  { baseUrl, model, apiKey, timeoutMs }: ChatCompletionsConfig,
  messages: { role: string; content: string }[],
): Promise<string> {
  const response = await fetch(getEndpointUrl(baseUrl), {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({ model, messages }),
    redirect: "error",
    signal: AbortSignal.timeout(timeoutMs ?? DEFAULT_TIMEOUT_MS),
  })
  if (!response.ok) {
    await response.body?.cancel()
    throw new Error(`Model server answered with status ${response.status}`)
  }
  const { choices } = completionSchema.parse(await response.json())
  return choices[0].message.content
}
