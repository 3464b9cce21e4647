import {
  CONTACT_TEXT_CONSTRAINTS,
  formatContactPhone,
  normalizeContactPhone,
} from "@rules/contact-fields"
import { normalizeOptionalEmail } from "@rules/email-address"
import type { RuleResult } from "@rules/rule-result"
import { normalizeText } from "@rules/text"

import { unwrapRuleResult } from "@/lib/forms"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"

export const CONTACT_FIELD_NAMES = [
  "name",
  "company",
  "phone",
  "email",
  "notes",
] as const

export const CONTACT_RULES: Record<
  keyof ContactFields,
  (input: string) => RuleResult<string>
> = {
  name: (input) => normalizeText(input, CONTACT_TEXT_CONSTRAINTS.name),
  company: (input) => normalizeText(input, CONTACT_TEXT_CONSTRAINTS.company),
  phone: normalizeContactPhone,
  email: normalizeOptionalEmail,
  notes: (input) => normalizeText(input, CONTACT_TEXT_CONSTRAINTS.notes),
}

export function toFormValues({
  name = "",
  company = "",
  phone = "",
  email = "",
  notes = "",
}: Partial<ContactFields> = {}): ContactFields {
  return { name, company, phone: formatContactPhone(phone), email, notes }
}

export function normalizeFormValues(values: ContactFields): ContactFields {
  const fields = { ...values }
  for (const field of CONTACT_FIELD_NAMES) {
    fields[field] = unwrapRuleResult(CONTACT_RULES[field](values[field]))
  }
  return fields
}
