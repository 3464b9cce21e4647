import { convertToAsciiDigits } from "./digits.ts"
import { normalizeOptionalEmail } from "./email-address.ts"
import { normalizeHttpsUrl, trimPadding } from "./https-url.ts"
import { stripPhoneSeparators } from "./phone-number.ts"
import {
  MAX_PROFILE_LENGTHS,
  MAX_SLUG_LENGTH,
  MIN_SLUG_LENGTH,
} from "./profile-limits.ts"
import type { RuleResult } from "./rule-result.ts"
import { normalizeText, type TextConstraints } from "./text.ts"
import { normalizeWhatsAppNumber } from "./whatsapp.ts"

// A mobile number, or a landline number with its STD code.
const NATIONAL_NUMBER_PATTERN = /^(?:\+?91|0091)?0?([1-9]\d{9})$/
const TOLL_FREE_NUMBER_PATTERN = /^18[06]0\d{6,9}$/

function normalizeBusinessPhone(input: string): RuleResult<string> {
  const digits = stripPhoneSeparators(input)
  if (digits === "" || TOLL_FREE_NUMBER_PATTERN.test(digits)) {
    return { ok: true, value: digits }
  }
  const nationalNumber = NATIONAL_NUMBER_PATTERN.exec(digits)?.[1]
  return nationalNumber
    ? { ok: true, value: `+91${nationalNumber}` }
    : { ok: false, error: "invalid_business_phone" }
}

function normalizeOptionalWhatsAppNumber(input: string): RuleResult<string> {
  if (trimPadding(input) === "") return { ok: true, value: "" }
  return normalizeWhatsAppNumber(input)
}

/** Lower-cases a typed slug and reads spaces and underscores as hyphens. */
export function normalizeSlug(input: string): RuleResult<string> {
  const value = convertToAsciiDigits(input)
    .toLowerCase()
    .replace(/[\s_\p{Pd}]+/gu, "-")
    .replace(/^-|-$/g, "")

  if (!/^[a-z\d-]*$/.test(value)) return { ok: false, error: "invalid_slug" }
  if (value.length < MIN_SLUG_LENGTH || value.length > MAX_SLUG_LENGTH) {
    return { ok: false, error: "invalid_slug_length" }
  }
  return { ok: true, value }
}

function createTextRule(
  field: keyof typeof MAX_PROFILE_LENGTHS,
  constraints?: Omit<TextConstraints, "maxLength">,
) {
  const maxLength = MAX_PROFILE_LENGTHS[field]
  return (input: string) => normalizeText(input, { maxLength, ...constraints })
}

/** The rule of each text field of a profile, for the form and the server. */
export const PROFILE_RULES = {
  name: createTextRule("name", { isRequired: true }),
  title: createTextRule("title"),
  businessName: createTextRule("businessName"),
  about: createTextRule("about", { isMultiline: true }),
  phone: normalizeBusinessPhone,
  whatsapp: normalizeOptionalWhatsAppNumber,
  email: normalizeOptionalEmail,
  address: createTextRule("address", { isMultiline: true }),
  openingHours: createTextRule("openingHours", { isMultiline: true }),
}

export const PROFILE_LINK_RULES = {
  label: createTextRule("linkLabel", { isRequired: true }),
  url: normalizeHttpsUrl,
}
