import { normalizeOptionalEmail } from "@rules/email-address"

import { extractPhoneNumbers, type PhoneMatch } from "./phone-extraction"
import { CONTACT_LABEL_PATTERN } from "./vocabulary"

/** One recognised line, split into its contact details and other text. */
export type CardLine = {
  text: string
  phones: PhoneMatch[]
  emails: string[]
  /** Host names of web addresses, in lower case. */
  hosts: string[]
  /** What remains, split where a detail or a "|" was. */
  segments: string[]
}

// Text recognition often adds a space beside "@" or before the last dot.
const EMAIL_PATTERN = /[\w.+-]+ ?@ ?[\w-]+(?:(?: ?\.|\. (?=[a-z]+$))[\w-]+)+/g
const EMAIL_LABEL_PATTERN = /^e-?mail[.-]/i
const WEBSITE_PATTERN = /(?:https?:\/\/|www\.)(?:www\.)?([\w.-]+)\S*/gi
const EDGE_PUNCTUATION_PATTERN = /^[\s.,:;/|)-]+|[\s,:;/|(-]+$/g

function extractEmails(line: string) {
  const emails: string[] = []
  const remainder = line.replace(EMAIL_PATTERN, (match) => {
    const result = normalizeOptionalEmail(
      match.replaceAll(" ", "").replace(EMAIL_LABEL_PATTERN, ""),
    )
    if (!result.ok) return match
    emails.push(result.value)
    return "|"
  })
  return { emails, remainder }
}

export function parseCardLine(text: string): CardLine {
  const { emails, remainder: withoutEmails } = extractEmails(text)
  const hosts = [...withoutEmails.matchAll(WEBSITE_PATTERN)].map(
    ([, host = ""]) => host.toLowerCase(),
  )
  const { matches: phones, remainder } = extractPhoneNumbers(
    withoutEmails.replace(WEBSITE_PATTERN, "|"),
  )
  const hasDetail = phones.length + emails.length + hosts.length > 0
  const segments = remainder
    .split("|")
    .map((segment) =>
      hasDetail ? segment.replace(CONTACT_LABEL_PATTERN, "") : segment,
    )
    .map((segment) => segment.replace(EDGE_PUNCTUATION_PATTERN, ""))
    .filter((segment) => /[\p{L}\p{N}]/u.test(segment))
  return { text, phones, emails, hosts, segments }
}
