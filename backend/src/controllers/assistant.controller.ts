import { composeAnswer } from "../help/compose-answer.ts"
import { findArticleId, isGreeting } from "../help/find-article.ts"
import { HELP_CONTENT } from "../help/help-content.ts"
import { ValidationError } from "../lib/errors.ts"
import { consumeRateLimit, type RateLimit } from "../lib/rate-limit.ts"
import type { OwnerContext } from "../lib/route.ts"
import { MAX_ASSISTANT_QUESTIONS_PER_HOUR } from "../rules/support-limits.ts"
import type {
  AssistantAnswer,
  AssistantRequest,
} from "../schemas/assistant.schemas.ts"

const QUESTION_LIMIT: RateLimit = {
  name: "assistant-question",
  maxCount: MAX_ASSISTANT_QUESTIONS_PER_HOUR,
  windowSeconds: 3_600,
}

export async function askAssistant({
  database,
  dependencies: { assistant, clock },
  user,
  body,
}: OwnerContext<{ body: AssistantRequest }>): Promise<AssistantAnswer> {
  const question = body.messages.at(-1)
  if (question?.role !== "user") {
    throw new ValidationError({ messages: "required" })
  }
  await consumeRateLimit(database, QUESTION_LIMIT, user.id)

  // Without an article a model could only guess, so it is not asked.
  const articleId = findArticleId(question.text)
  if (!articleId) {
    const { greeting, noMatch } = HELP_CONTENT[body.language].answers
    return { text: isGreeting(question.text) ? greeting : noMatch, articleId }
  }

  const reference = await composeAnswer(articleId, {
    database,
    ownerId: user.id,
    language: body.language,
    now: clock.now(),
  })
  const text = await assistant.writeAnswer({ ...body, reference })
  return { text, articleId }
}
