import { normalizePhoneNumber } from "@rules/phone-number"

export type VCardContact = {
  name: string
  company: string
  phone: string
  email: string
  notes: string
}

type Property = { name: string; components: string[] }

/** An optional group, the name, optional parameters and the value. */
const PROPERTY_PATTERN = /^(?:[\w-]+\.)?([\w-]+)((?:;[^:]*)?):(.*)$/
/** An escape sequence, or a separator of components. */
const TOKEN_PATTERN = /(\\.|;)/
const NOTE_PROPERTY_NAMES = ["TITLE", "ADR", "URL", "NOTE"]

/** Reads the first vCard (2.1 to 4.0) in `text`; null if it names nobody. */
export function parseVCardContact(text: string): VCardContact | null {
  if (!/^BEGIN:VCARD/i.test(text)) return null

  const properties = parseProperties(text)
  const listValues = (name: string) =>
    properties
      .filter((property) => property.name === name)
      .map(({ components }) => components.filter(Boolean).join(", "))
      .filter(Boolean)

  const phones = listValues("TEL").map((value) => value.replace(/^tel:/i, ""))
  const phone =
    phones.find((value) => normalizePhoneNumber(value).ok) ?? phones[0] ?? ""
  const [email = "", ...otherEmails] = listValues("EMAIL")
  const name = listValues("FN")[0] ?? getStructuredName(properties)
  const company = listValues("ORG")[0] ?? ""
  if (!name && !company && !phone && !email) return null

  const notes = [
    ...phones.filter((value) => value !== phone),
    ...otherEmails,
    ...NOTE_PROPERTY_NAMES.flatMap(listValues),
  ].join("\n")
  return { name, company, phone, email, notes }
}

function getStructuredName(properties: Property[]): string {
  const [family, given, middle, prefix, suffix] =
    properties.find(({ name }) => name === "N")?.components ?? []
  return [prefix, given, middle, family, suffix].filter(Boolean).join(" ")
}

function parseProperties(text: string): Property[] {
  const [firstCard = ""] = text.replace(/\r\n?/g, "\n").split(/^END:VCARD/im)
  const lines = firstCard
    // A quoted-printable line that ends in "=" continues on the next one.
    .replace(/(=[\dA-F]{2})=\n/g, "$1")
    .replace(/\n[ \t]/g, "")
    .split("\n")

  return lines.flatMap((line) => {
    const [, name, parameters = "", value = ""] =
      PROPERTY_PATTERN.exec(line) ?? []
    if (!name) return []
    const isEncoded = /QUOTED-PRINTABLE/i.test(parameters)
    const components = splitComponents(
      isEncoded ? decodeQuotedPrintable(value) : value,
    )
    return { name: name.toUpperCase(), components }
  })
}

function splitComponents(value: string): string[] {
  const components = [""]
  for (const token of value.split(TOKEN_PATTERN)) {
    if (token === ";") components.push("")
    else components[components.length - 1] += unescapeToken(token)
  }
  return components.map((component) => component.trim())
}

function unescapeToken(token: string): string {
  if (!token.startsWith("\\")) return token
  return token.toLowerCase() === "\\n" ? "\n" : token.slice(1)
}

/** Android's contact sharing uses this encoding for names in Indic scripts. */
function decodeQuotedPrintable(value: string): string {
  return value.replace(/(?:=[\dA-F]{2})+/gi, (sequence) => {
    const hexBytes = sequence.slice(1).split("=")
    const bytes = Uint8Array.from(hexBytes, (hex) => parseInt(hex, 16))
    return new TextDecoder().decode(bytes)
  })
}
