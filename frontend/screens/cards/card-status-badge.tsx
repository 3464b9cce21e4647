import type { Tone } from "@rules/design-tokens"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/badge"
import type { Card } from "@/services/api/cards"
import { getCardStatus, type CardStatus } from "./card-status"

const STATUS_TONES: Record<CardStatus, Tone> = {
  suspended: "red",
  pending: "blue",
  paused: "amber",
  inactive: "orange",
  active: "green",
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
