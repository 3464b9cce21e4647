import type { Tone } from "@rules/design-tokens"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/badge"
import type { Card } from "@/services/api/cards"

type CardStatus = "suspended" | "pending" | "paused" | "inactive" | "active"

const STATUS_TONES: Record<CardStatus, Tone> = {
  suspended: "red",
  pending: "blue",
  paused: "amber",
  inactive: "orange",
  active: "green",
}

/** The one state that the owner most needs to know about. */
function getCardStatus(card: Card): CardStatus {
  if (card.suspensionReason !== null) return "suspended"
  if (card.isPending) return "pending"
  if (card.state === "paused") return "paused"
  return card.isInactive ? "inactive" : "active"
}

type CardStatusBadgeProps = { card: Card; isActiveHidden?: boolean }

export function CardStatusBadge({
  card,
  isActiveHidden,
}: CardStatusBadgeProps) {
  const { t } = useTranslation()
  const status = getCardStatus(card)
  if (status === "active" && isActiveHidden) return null

  const label =
    status === "pending" ? t("common.notLiveYet") : t(`cards.states.${status}`)
  return <Badge label={label} tone={STATUS_TONES[status]} />
}
