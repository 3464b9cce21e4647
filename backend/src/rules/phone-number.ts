import { convertToAsciiDigits } from "./digits.ts"
import type { RuleResult } from "./rule-result.ts"

// Includes the direction marks that contact apps put around a copied number.
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}().]/gu
const MOBILE_NUMBER_PATTERN = /^(?:\+?91|0091)?0?([6-9]\d{9})$/

/** Converts digits to ASCII and removes spaces, dashes, dots and brackets. */
export function stripPhoneSeparators(input: string): string {
  return convertToAsciiDigits(input.normalize("NFKC")).replace(
    SEPARATOR_PATTERN,
    "",
  )
}

/** Converts an Indian mobile number, as typed, to E.164. */
export function normalizePhoneNumber(
  input: string,
): RuleResult<string, "required" | "invalid_phone"> {
  const compactInput = stripPhoneSeparators(input)
  if (compactInput === "") return { ok: false, error: "required" }

  const nationalNumber = MOBILE_NUMBER_PATTERN.exec(compactInput)?.[1]
  if (!nationalNumber) return { ok: false, error: "invalid_phone" }
  return { ok: true, value: `+91${nationalNumber}` }
}

/** Formats +919876543210 as "98765 43210". Other values are unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+91([6-9]\d{4})(\d{5})$/, "$1 $2")
}
