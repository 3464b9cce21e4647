import type { Card } from "@/services/api/cards"

export type CardStatus =
  "suspended" | "pending" | "paused" | "inactive" | "active"

/** The one state that the owner most needs to know about. */
export function getCardStatus(card: Card): CardStatus {
  if (card.suspensionReason !== null) return "suspended"
  if (card.isPending) return "pending"
  if (card.state === "paused") return "paused"
  return card.isInactive ? "inactive" : "active"
}
