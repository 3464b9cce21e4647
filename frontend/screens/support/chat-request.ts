import {
  SUPPORT_SUBJECT_CONSTRAINTS,
  MAX_SUPPORT_TRANSCRIPT_LENGTH,
} from "@rules/support-limits"
import type { TFunction } from "i18next"
import type { ArticleId, ChatMessage } from "@/services/api/assistant"
import type { NewSupportRequest } from "@/services/api/support"

const CATEGORY_PATTERNS = [
  ["order", /order|membership/],
  ["profile", /profile|enquiry/],
  ["account", /account|app-lock|sign-out|notifications|language/],
  ["card", /card|destination|upi|many|menu|review/],
] as const

function suggestCategory(articleId: ArticleId | null | undefined) {
  const match = CATEGORY_PATTERNS.find(([, pattern]) =>
    pattern.test(articleId ?? ""),
  )
  return match?.[0] ?? "other"
}

/** Proposes a request about the last question. A long chat keeps its end. */
export function buildChatRequest(
  messages: ChatMessage[],
  t: TFunction,
): NewSupportRequest | undefined {
  const question = messages.findLast(({ role }) => role === "user")
  if (!question) return undefined

  const transcript = messages
    .map(({ role, text }) =>
      role === "user"
        ? t("assistant.transcriptQuestion", { text })
        : t("assistant.transcriptAnswer", { text }),
    )
    .join("\n\n")
  return {
    category: suggestCategory(messages.at(-1)?.articleId),
    subject: question.text
      .replace(/\s+/g, " ")
      .slice(0, SUPPORT_SUBJECT_CONSTRAINTS.maxLength),
    message: t("support.form.defaultMessage"),
    transcript: transcript.slice(-MAX_SUPPORT_TRANSCRIPT_LENGTH),
  }
}
