import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import { useDestinationSummary } from "@/components/use-destination-summary"
import { getLiveDestination } from "@/lib/card-destinations"
import { useCurrentMinute } from "@/lib/use-current-minute"
import type { Card } from "@/services/api/cards"

function getInterruption(card: Card) {
  if (card.suspensionReason !== null) return "suspended"
  if (card.isPending) return "pending"
  return card.state === "paused" ? "paused" : null
}

export function OwnCardResult({ card }: { card: Card }) {
  const { t } = useTranslation()
  const destination = getLiveDestination(card, useCurrentMinute())
  const { value, line } = useDestinationSummary()(destination)
  const interruption = getInterruption(card)
  const title = t("checkCards.results.ownTitle", { name: card.name })

  if (interruption) {
    return (
      <Notice
        tone="warning"
        title={title}
        message={t(`checkCards.results.${interruption}`)}
      />
    )
  }
  return (
    <Notice
      tone="success"
      title={title}
      message={
        destination.destType === "upi"
          ? t("checkCards.results.pays", { upiId: value })
          : t("checkCards.results.opens", { destination: line })
      }
    />
  )
}
