import { convertToAsciiDigits } from "./digits.ts"
import { parseTypedUrl, trimPadding } from "./https-url.ts"
import type { RuleResult } from "./rule-result.ts"

// The lookahead refuses "." and "..", which a URL reads as path navigation.
const HANDLE_PATTERN = /^(?!\.+$)[a-z\d._]{1,30}$/
const HOST_PATTERN = /^(?:(?:www|m)\.)?(?:instagram\.com|instagr\.am)$/
const POST_SEGMENTS = ["p", "reel", "reels", "tv", "stories", "share"]
const RESERVED_SEGMENTS = [...POST_SEGMENTS, "accounts", "explore", "_u"]

type InstagramError = "required" | "invalid_instagram" | "instagram_post"

function validateHandle(text: string): RuleResult<string, InstagramError> {
  const handle = convertToAsciiDigits(text).replace(/^@\s*/, "").toLowerCase()
  return HANDLE_PATTERN.test(handle) && !RESERVED_SEGMENTS.includes(handle)
    ? { ok: true, value: handle }
    : { ok: false, error: "invalid_instagram" }
}

/** Reads the handle from "@handle", "handle" or a link to the account. */
export function normalizeInstagramHandle(
  input: string,
): RuleResult<string, InstagramError> {
  const text = trimPadding(input.normalize("NFKC"))
  if (text === "") return { ok: false, error: "required" }

  const url = parseTypedUrl(text)
  if (!url || !HOST_PATTERN.test(url.hostname)) return validateHandle(text)

  // Links that open the Instagram app have the form /_u/<handle>.
  const segments = url.pathname
    .split("/")
    .filter((segment) => segment !== "" && segment !== "_u")
  const isPost = segments
    .slice(0, -1)
    .some((segment) => POST_SEGMENTS.includes(segment))
  if (isPost) return { ok: false, error: "instagram_post" }
  return validateHandle(segments[0] ?? "")
}

export function buildInstagramLink(handle: string): string {
  return `https://www.instagram.com/${handle}/`
}
