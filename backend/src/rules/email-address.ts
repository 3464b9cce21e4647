import isEmail from "validator/lib/isEmail.js"

import { trimPadding } from "./https-url.ts"
import type { RuleResult } from "./rule-result.ts"

/** Trims and lower-cases an optional email address. Empty input stays empty. */
export function normalizeOptionalEmail(
  input: string,
): RuleResult<string, "invalid_email"> {
  const value = trimPadding(input).toLowerCase()
  const isValid = value === "" || (/^[!-~]+$/.test(value) && isEmail(value))
  return isValid ? { ok: true, value } : { ok: false, error: "invalid_email" }
}
