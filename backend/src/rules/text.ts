import type { RuleResult } from "./rule-result.ts"

export type TextConstraints = {
  maxLength: number
  isRequired?: boolean
  isMultiline?: boolean
}

// Control characters other than tab and newline, and lone surrogates.
// PostgreSQL rejects NUL in text and lone surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[^\P{Cc}\t\n]|\p{Cs}/gu

/** Trims free text and checks its length in UTF-16 code units. */
export function normalizeText(
  input: string,
  { maxLength, isRequired = false, isMultiline = false }: TextConstraints,
): RuleResult<string, "required" | "too_long"> {
  const storableText = input
    .replace(/\r\n?/g, "\n")
    .replace(UNSTORABLE_CHARACTER_PATTERN, "")
    .trim()
  const value = isMultiline ? storableText : storableText.replace(/\s+/g, " ")

  if (isRequired && value === "") return { ok: false, error: "required" }
  if (value.length > maxLength) return { ok: false, error: "too_long" }
  return { ok: true, value }
}
