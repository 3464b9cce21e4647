import { askAssistant } from "../controllers/assistant.controller.ts"
import { defineRoute } from "../lib/route.ts"
import {
  assistantAnswerSchema,
  assistantRequestSchema,
} from "../schemas/assistant.schemas.ts"

export const assistantRoutes = [
  defineRoute({
    method: "post",
    path: "/assistant",
    operationId: "askAssistant",
    summary: "Answer a question from the help articles and the owner's data",
    access: "owner",
    body: assistantRequestSchema,
    response: assistantAnswerSchema,
    errorStatuses: [429],
    handler: askAssistant,
  }),
]
