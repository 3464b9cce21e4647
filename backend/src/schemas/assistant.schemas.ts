import { z } from "zod"
import { ARTICLE_IDS } from "../help/help-content.ts"
import {
  MAX_ASSISTANT_ANSWER_LENGTH,
  MAX_ASSISTANT_MESSAGE_COUNT,
  ASSISTANT_QUESTION_CONSTRAINTS,
} from "../rules/support-limits.ts"
import { createTextSchema, languageSchema } from "./common.schemas.ts"

const chatMessageSchema = z.discriminatedUnion("role", [
  z.object({
    role: z.literal("user"),
    text: createTextSchema(ASSISTANT_QUESTION_CONSTRAINTS),
  }),
  z.object({
    role: z.literal("assistant"),
    text: z.string().max(MAX_ASSISTANT_ANSWER_LENGTH),
  }),
])

export const assistantRequestSchema = z.object({
  messages: z
    .array(chatMessageSchema)
    .max(MAX_ASSISTANT_MESSAGE_COUNT)
    .meta({ description: "Oldest first. The last one is the question." }),
  language: languageSchema,
})

export const assistantAnswerSchema = z
  .object({ text: z.string(), articleId: z.enum(ARTICLE_IDS).nullable() })
  .meta({ id: "AssistantAnswer" })

export type AssistantRequest = z.output<typeof assistantRequestSchema>
export type AssistantAnswer = z.output<typeof assistantAnswerSchema>
