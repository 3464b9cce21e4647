import isFQDN from "validator/lib/isFQDN.js"
import type { RuleResult } from "./rule-result.ts"

const MAX_URL_LENGTH = 2048

// The lookahead keeps "example.in:8443" from being read as a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i
// Includes the direction marks that chat apps put around a copied link.
const PADDING_CHARACTER_PATTERN = /[\s\p{Cf}]/u

type HttpsUrlError =
  | "required"
  | "invalid_url"
  | "url_not_https"
  | "url_unsupported_scheme"
  | "url_has_credentials"
  | "url_too_long"

/** Removes whitespace and invisible format characters from both ends. */
export function trimPadding(input: string): string {
  const characters = input.split("")
  const isContent = (character: string) =>
    !PADDING_CHARACTER_PATTERN.test(character)
  const startIndex = characters.findIndex(isContent)
  if (startIndex === -1) return ""
  return input.slice(startIndex, characters.findLastIndex(isContent) + 1)
}

/** Parses an address as typed. One without a scheme is read as https. */
export function parseTypedUrl(input: string): URL | null {
  const text = trimPadding(input)
  try {
    return new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`)
  } catch {
    return null
  }
}

/** Converts an address as typed to an https URL that is encoded once. */
export function normalizeHttpsUrl(
  input: string,
): RuleResult<string, HttpsUrlError> {
  if (input.length > MAX_URL_LENGTH) return { ok: false, error: "url_too_long" }
  if (trimPadding(input) === "") return { ok: false, error: "required" }

  const url = parseTypedUrl(input)
  if (!url) return { ok: false, error: "invalid_url" }
  if (url.protocol === "http:") return { ok: false, error: "url_not_https" }
  if (url.protocol !== "https:") {
    return { ok: false, error: "url_unsupported_scheme" }
  }
  if (url.username !== "" || url.password !== "") {
    return { ok: false, error: "url_has_credentials" }
  }
  if (!isFQDN(url.hostname, { allow_underscores: true })) {
    return { ok: false, error: "invalid_url" }
  }
  if (url.href.length > MAX_URL_LENGTH) {
    return { ok: false, error: "url_too_long" }
  }
  return { ok: true, value: url.href }
}
