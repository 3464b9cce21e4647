import { convertToAsciiDigits } from "./digits.ts"
import { parseTypedUrl } from "./https-url.ts"
import type { RuleResult } from "./rule-result.ts"

/** Crockford base32, which omits I, L, O and U. */
export const CARD_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
export const CARD_CODE_LENGTH = 12

const CARD_CODE_PATTERN = new RegExp(
  `^[${CARD_CODE_ALPHABET}]{${CARD_CODE_LENGTH}}$`,
)
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}._]/gu
const CARD_PATH_PATTERN = /\/([qn])\/([^/]+)\/?$/i

type CardLink = { code: string; source: "qr" | "nfc" }

function parsePrintedCode(text: string): string | null {
  const code = convertToAsciiDigits(text.normalize("NFKC"))
    .replace(SEPARATOR_PATTERN, "")
    .toUpperCase()
    .replace(/[IL]/g, "1")
    .replace(/O/g, "0")
  return CARD_CODE_PATTERN.test(code) ? code : null
}

function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment)
  } catch {
    return segment
  }
}

function parseCardPath(pathname: string): CardLink | null {
  const [, prefix = "", segment = ""] = CARD_PATH_PATTERN.exec(pathname) ?? []
  const code = parsePrintedCode(decodePathSegment(segment))
  if (!code) return null
  return { code, source: prefix.toLowerCase() === "n" ? "nfc" : "qr" }
}

/** Reads a typed code, or the code inside a card link on any host. */
export function normalizeCardCode(
  input: string,
): RuleResult<string, "required" | "invalid_card_code"> {
  if (input.trim() === "") return { ok: false, error: "required" }

  const code =
    parsePrintedCode(input) ??
    parseCardPath(parseTypedUrl(input)?.pathname ?? "")?.code
  return code
    ? { ok: true, value: code }
    : { ok: false, error: "invalid_card_code" }
}

/** Formats 7KQ4M2XD9RTA as it is printed: 7KQ4-M2XD-9RTA. */
export function formatCardCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, "$1-")
}

export function buildCardLink(
  publicBaseUrl: string,
  code: string,
  source: CardLink["source"],
): string {
  return `${publicBaseUrl}/${source === "nfc" ? "n" : "q"}/${code}`
}

/** Returns null unless `text` is a card link on the host of `publicBaseUrl`. */
export function parseCardLink(
  text: string,
  publicBaseUrl: string,
): CardLink | null {
  const url = parseTypedUrl(text)
  if (!url || !/^https?:$/.test(url.protocol)) return null
  if (url.host !== new URL(publicBaseUrl).host) return null
  return parseCardPath(url.pathname)
}
