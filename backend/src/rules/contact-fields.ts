import {
  formatPhoneNumber,
  normalizePhoneNumber,
  stripPhoneSeparators,
} from "./phone-number.ts"
import type { RuleResult } from "./rule-result.ts"
import type { TextConstraints } from "./text.ts"

export const MAX_CONTACTS_PER_ACCOUNT = 20_000

export const CONTACT_TEXT_CONSTRAINTS = {
  name: { maxLength: 100, isRequired: true },
  company: { maxLength: 120 },
  notes: { maxLength: 2000, isMultiline: true },
} satisfies Record<string, TextConstraints>

const LANDLINE_PATTERN = /^(?:(?:\+|00)?910?|0)([1-5]\d{9})$/
const FOREIGN_NUMBER_PATTERN = /^(?:\+|00)(?!91)([1-9]\d{7,14})$/
// Neither a toll-free number nor a landline without its STD code has an E.164
// form, so both are stored as dialled.
const LOCAL_NUMBER_PATTERN = /^(?:18[06]0\d{6,9}|[2-6]\d{5,7})$/

/**
 * Accepts any number that a visiting card carries: mobile, landline, toll-free
 * or foreign. Empty input stays empty.
 */
export function normalizeContactPhone(
  input: string,
): RuleResult<string, "invalid_contact_phone"> {
  const mobileNumber = normalizePhoneNumber(input)
  if (mobileNumber.ok) return mobileNumber

  const compactInput = stripPhoneSeparators(input)
  if (compactInput === "" || LOCAL_NUMBER_PATTERN.test(compactInput)) {
    return { ok: true, value: compactInput }
  }
  const landlineNumber = LANDLINE_PATTERN.exec(compactInput)?.[1]
  if (landlineNumber) return { ok: true, value: `+91${landlineNumber}` }

  const foreignNumber = FOREIGN_NUMBER_PATTERN.exec(compactInput)?.[1]
  if (foreignNumber) return { ok: true, value: `+${foreignNumber}` }
  return { ok: false, error: "invalid_contact_phone" }
}

/** Formats a stored number as it is dialled in India. */
export function formatContactPhone(phone: string): string {
  return formatPhoneNumber(phone)
    .replace(/^\+91(11|20|22|33|40|44)(\d{4})(\d{4})$/, "0$1 $2 $3")
    .replace(/^\+91(\d{3})(\d{3})(\d{4})$/, "0$1 $2 $3")
}
