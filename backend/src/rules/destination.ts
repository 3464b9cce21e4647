import { parseCardLink } from "./card-code.ts"
import { MAX_PAYEE_NAME_LENGTH, MAX_UPI_LINK_LENGTH } from "./card-limits.ts"
import { normalizeHttpsUrl } from "./https-url.ts"
import { buildInstagramLink, normalizeInstagramHandle } from "./instagram.ts"
import type { RuleResult } from "./rule-result.ts"
import { normalizeText } from "./text.ts"
import {
  buildUpiLink,
  isUpiLink,
  normalizeUpiId,
  parseUpiLink,
  type UpiPayee,
} from "./upi.ts"
import { buildWhatsAppLink, normalizeWhatsAppNumber } from "./whatsapp.ts"

export const DESTINATION_TYPES = [
  "review",
  "upi",
  "instagram",
  "whatsapp",
  "menu",
  "website",
  "profile",
] as const

export type DestinationType = (typeof DESTINATION_TYPES)[number]

export type Destination = {
  destType: DestinationType
  /** The link that a tap opens. Empty for a profile or a hosted menu. */
  destValue: string
  profileId: string | null
  menuId: string | null
}

/** What the owner typed, or a `Destination`. */
export type DestinationInput = {
  destType: DestinationType
  destValue?: string | null
  payeeName?: string | null
  profileId?: string | null
  menuId?: string | null
}

export type DestinationField = "destValue" | "payeeName" | "profileId"

type DestinationResult =
  | { ok: true; value: Destination }
  | { ok: false; error: string; field: DestinationField }

function toLinkDestination(
  destType: DestinationType,
  result: RuleResult<string>,
  buildLink = (value: string) => value,
): DestinationResult {
  if (!result.ok) return { ...result, field: "destValue" }
  const destValue = buildLink(result.value)
  return {
    ok: true,
    value: { destType, destValue, profileId: null, menuId: null },
  }
}

function parseUpiIdOrLink(text: string): RuleResult<UpiPayee> {
  if (isUpiLink(text)) return parseUpiLink(text)
  const upiId = normalizeUpiId(text)
  if (!upiId.ok) return upiId
  return {
    ok: true,
    value: { upiId: upiId.value, payeeName: "", merchantParameters: [] },
  }
}

function normalizeUpiDestination(input: DestinationInput): DestinationResult {
  const payee = parseUpiIdOrLink(input.destValue ?? "")
  if (!payee.ok) return { ...payee, field: "destValue" }

  const payeeName = normalizeText(
    input.payeeName?.trim() || payee.value.payeeName,
    { maxLength: MAX_PAYEE_NAME_LENGTH, isRequired: true },
  )
  if (!payeeName.ok) return { ...payeeName, field: "payeeName" }

  const link = buildUpiLink({ ...payee.value, payeeName: payeeName.value })
  if (link.length > MAX_UPI_LINK_LENGTH) {
    return { ok: false, error: "payment_qr_too_long", field: "destValue" }
  }
  return toLinkDestination("upi", { ok: true, value: link })
}

/**
 * Validates a destination for both the form and the server, and accepts its
 * own output. A menu with a `menuId` is hosted and ignores `destValue`. The
 * caller checks that `profileId` and `menuId` belong to the owner.
 */
export function normalizeDestination(
  input: DestinationInput,
  publicBaseUrl: string,
): DestinationResult {
  const { destType, profileId, menuId } = input
  const text = input.destValue ?? ""

  if (destType === "profile") {
    if (!profileId) {
      return { ok: false, error: "profile_required", field: "profileId" }
    }
    return {
      ok: true,
      value: { destType, destValue: "", profileId, menuId: null },
    }
  }
  if (destType === "menu" && menuId) {
    return {
      ok: true,
      value: { destType, destValue: "", profileId: null, menuId },
    }
  }
  if (destType === "upi") return normalizeUpiDestination(input)
  if (destType === "instagram") {
    const handle = normalizeInstagramHandle(text)
    return toLinkDestination(destType, handle, buildInstagramLink)
  }
  if (destType === "whatsapp") {
    const phone = normalizeWhatsAppNumber(text)
    return toLinkDestination(destType, phone, buildWhatsAppLink)
  }
  if (parseCardLink(text, publicBaseUrl)) {
    return { ok: false, error: "url_is_card_link", field: "destValue" }
  }
  return toLinkDestination(destType, normalizeHttpsUrl(text))
}

/** Copies the destination fields of a card, time window or history entry. */
export function pickDestination(source: Destination): Destination {
  const { destType, destValue, profileId, menuId } = source
  return { destType, destValue, profileId, menuId }
}

export function isSameDestination(
  first: Destination,
  second: Destination,
): boolean {
  return (
    first.destType === second.destType &&
    first.destValue === second.destValue &&
    first.profileId === second.profileId &&
    first.menuId === second.menuId
  )
}
