import type { Destination } from "@rules/destination"
import { normalizeInstagramHandle } from "@rules/instagram"
import { formatPhoneNumber } from "@rules/phone-number"
import { parseUpiLink } from "@rules/upi"
import { normalizeWhatsAppNumber } from "@rules/whatsapp"

const MAX_LINK_DISPLAY_LENGTH = 60

function truncateLink(link: string): string {
  const characters = [...link]
  return characters.length > MAX_LINK_DISPLAY_LENGTH
    ? `${characters.slice(0, MAX_LINK_DISPLAY_LENGTH - 1).join("")}…`
    : link
}

function decodeForDisplay(url: string): string {
  try {
    return decodeURI(url)
  } catch {
    return url
  }
}

/** Converts a stored link to the short form that an owner would type. */
export function formatDestinationValue({
  destType,
  destValue,
}: Destination): string {
  if (destType === "upi") {
    const payee = parseUpiLink(destValue)
    return payee.ok ? payee.value.upiId : destValue
  }
  if (destType === "instagram") {
    const handle = normalizeInstagramHandle(destValue)
    return handle.ok ? `@${handle.value}` : destValue
  }
  if (destType === "whatsapp") {
    const phone = normalizeWhatsAppNumber(destValue)
    return phone.ok ? formatPhoneNumber(phone.value) : destValue
  }
  const link = decodeForDisplay(destValue)
  return truncateLink(link.replace(/^https:\/\/(www\.)?|\/$/g, ""))
}
