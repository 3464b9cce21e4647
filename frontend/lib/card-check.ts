import { listUpiPayees } from "@rules/upi-change"
import {
  listCardDestinations,
  type CardDestinations,
} from "./card-destinations"
import { classifyQrContent } from "./qr-content"

export type CardCheck<Card> =
  | { kind: "own_card"; card: Card }
  | { kind: "other_card"; code: string }
  | { kind: "own_upi" | "other_upi"; upiId: string }
  | { kind: "other_host"; host: string }
  | { kind: "unknown" }

/** Compares a scanned QR with the owner's cards, without any request. */
export function checkScannedQr<
  Card extends CardDestinations & { code: string },
>(text: string, cards: Card[], publicBaseUrl: string): CardCheck<Card> {
  const content = classifyQrContent(text, publicBaseUrl)

  if (content.kind === "card") {
    const card = cards.find(({ code }) => code === content.code)
    return card
      ? { kind: "own_card", card }
      : { kind: "other_card", code: content.code }
  }
  if (content.kind === "upi") {
    const isOwnUpiId = listUpiPayees(cards.flatMap(listCardDestinations)).some(
      ({ upiId }) => upiId === content.upiId,
    )
    return { kind: isOwnUpiId ? "own_upi" : "other_upi", upiId: content.upiId }
  }
  if (
    content.kind === "link" &&
    content.link.host !== new URL(publicBaseUrl).hostname
  ) {
    return { kind: "other_host", host: content.link.host }
  }
  return { kind: "unknown" }
}
