import { stripPhoneSeparators } from "./phone-number.ts"
import type { RuleResult } from "./rule-result.ts"

export const VERIFICATION_CODE_LENGTH = 6
export const RESEND_INTERVAL_SECONDS = 30

export function normalizeVerificationCode(
  input: string,
): RuleResult<string, "invalid_verification_code"> {
  const code = stripPhoneSeparators(input)
  return code.length === VERIFICATION_CODE_LENGTH && /^\d+$/.test(code)
    ? { ok: true, value: code }
    : { ok: false, error: "invalid_verification_code" }
}
