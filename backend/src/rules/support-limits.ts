import type { TextConstraints } from "./text.ts"

export const SUPPORT_CATEGORIES = [
  "card",
  "profile",
  "order",
  "account",
  "other",
] as const

export const SUPPORT_SUBJECT_CONSTRAINTS = {
  maxLength: 120,
  isRequired: true,
} satisfies TextConstraints

export const SUPPORT_MESSAGE_CONSTRAINTS = {
  maxLength: 2_000,
  isRequired: true,
  isMultiline: true,
} satisfies TextConstraints

export const MAX_SUPPORT_TRANSCRIPT_LENGTH = 20_000
export const MAX_SUPPORT_REQUESTS_PER_DAY = 20
export const MAX_SUPPORT_REPLIES_PER_DAY = 100

export const ASSISTANT_QUESTION_CONSTRAINTS = {
  maxLength: 1_000,
  isRequired: true,
  isMultiline: true,
} satisfies TextConstraints

export const MAX_ASSISTANT_ANSWER_LENGTH = 4_000
export const MAX_ASSISTANT_MESSAGE_COUNT = 50
export const MAX_ASSISTANT_QUESTIONS_PER_HOUR = 1_000
