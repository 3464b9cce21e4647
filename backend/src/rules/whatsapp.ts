import { parseTypedUrl } from "./https-url.ts"
import { normalizePhoneNumber } from "./phone-number.ts"
import type { RuleResult } from "./rule-result.ts"

function extractPhoneNumber(input: string): string {
  const url = parseTypedUrl(input)
  if (url?.hostname === "wa.me") return url.pathname.replaceAll("/", "")
  if (url?.hostname === "api.whatsapp.com") {
    return url.searchParams.get("phone") ?? input
  }
  return input
}

/** Reads the E.164 number from a typed mobile number or a chat link. */
export function normalizeWhatsAppNumber(
  input: string,
): RuleResult<string, "required" | "invalid_phone"> {
  return normalizePhoneNumber(extractPhoneNumber(input))
}

/** Builds the chat link for an E.164 `phone`. `draftText` is not sent. */
export function buildWhatsAppLink(phone: string, draftText?: string): string {
  const link = `https://wa.me/${phone.replace("+", "")}`
  return draftText ? `${link}?text=${encodeURIComponent(draftText)}` : link
}
