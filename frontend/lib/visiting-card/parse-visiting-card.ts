import {
  CONTACT_TEXT_CONSTRAINTS,
  formatContactPhone,
} from "@rules/contact-fields"

import { parseCardLine, type CardLine } from "./card-line"
import { findCompanyName } from "./company-name"
import { findPersonName } from "./person-name"

export type ContactFields = {
  name: string
  company: string
  phone: string
  email: string
  notes: string
}

// A photo of a whole page is no visiting card, and must not freeze the form.
const MAX_LINE_COUNT = 60
const MAX_LINE_LENGTH = 200

/** Prefers the first mobile number, since it also works for WhatsApp. */
function selectPhone(lines: CardLine[]): string {
  const matches = lines.flatMap(({ phones }) => phones)
  const match =
    matches.find(({ kind }) => kind === "mobile") ??
    matches.find(({ kind }) => kind === "landline") ??
    matches[0]
  return match?.phone ?? ""
}

/** Proposes a contact from the text of a card. Unused lines become notes. */
export function parseVisitingCard(recognizedLines: string[]): ContactFields {
  const lines = recognizedLines
    .map((line) => line.slice(0, MAX_LINE_LENGTH).replace(/\s+/g, " ").trim())
    .filter((line) => line !== "")
    .slice(0, MAX_LINE_COUNT)
    .map(parseCardLine)

  const name = findPersonName(lines)
  const company = findCompanyName(lines, name)
  const phone = selectPhone(lines)
  const email = lines.flatMap(({ emails }) => emails)[0] ?? ""

  function hasUnusedContent(line: CardLine): boolean {
    const isSegmentUsed = (segment: string) =>
      company?.lines.includes(line) ||
      segment.toLowerCase() === name?.value.toLowerCase()
    return (
      line.hosts.length > 0 ||
      line.phones.some((match) => match.phone !== phone) ||
      line.emails.some((address) => address !== email) ||
      !line.segments.every(isSegmentUsed)
    )
  }

  return {
    name: name?.value ?? "",
    company: company?.value ?? "",
    phone: formatContactPhone(phone),
    email,
    notes: lines
      .filter(hasUnusedContent)
      .map(({ text }) => text)
      .join("\n")
      .slice(0, CONTACT_TEXT_CONSTRAINTS.notes.maxLength),
  }
}

/** The part of `text` that belongs in `field`, or else all of it. */
export function extractFieldValue(
  text: string,
  field: keyof ContactFields,
): string {
  const line = parseCardLine(text.slice(0, MAX_LINE_LENGTH))
  const values = {
    name: findPersonName([line])?.value,
    company: line.segments[0],
    phone: formatContactPhone(selectPhone([line])),
    email: line.emails[0],
    notes: text,
  }
  return values[field] || text
}
