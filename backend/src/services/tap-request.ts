import { unescape } from "node:querystring"
import type { Request } from "express"
import { isbot } from "isbot"
import type { Tap } from "../repositories/taps.repository.ts"
import { normalizeCardCode } from "../rules/card-code.ts"

const PREFETCH_HEADER_NAMES = ["sec-purpose", "purpose", "x-purpose", "x-moz"]

function classifyUserAgent(userAgent: string): Tap["userAgentClass"] {
  if (userAgent.includes("Android")) return "android"
  return /iPhone|iPad|iPod/.test(userAgent) ? "ios" : "other"
}

/**
 * `preview` is the owner's Test button, and `lang` is a language link on a page
 * whose tap is already counted.
 */
function isCustomerVisit({ method, query, headers }: Request): boolean {
  return (
    method === "GET" &&
    query.preview === undefined &&
    query.lang === undefined &&
    !PREFETCH_HEADER_NAMES.some((name) => headers[name]) &&
    !isbot(headers["user-agent"])
  )
}

/**
 * Returns undefined if the path has no well-formed code, which therefore never
 * joins a batch and cannot fail other taps.
 */
export function parseTapRequest(request: Request): Tap | undefined {
  const [, prefix, segment = ""] = request.path.split("/")
  // Unlike decodeURIComponent, unescape does not throw on a malformed escape.
  const code = normalizeCardCode(unescape(segment))
  if (!code.ok) return undefined

  return {
    code: code.value,
    source: prefix?.toLowerCase() === "n" ? "nfc" : "qr",
    userAgentClass: classifyUserAgent(request.headers["user-agent"] ?? ""),
    isCounted: isCustomerVisit(request),
  }
}
