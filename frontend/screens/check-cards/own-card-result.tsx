import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import { useDestinationSummary } from "@/components/use-destination-summary"
import { getLiveDestination } from "@/lib/card-destinations"
import { useCurrentMinute } from "@/lib/use-current-minute"
import type { Card } from "@/services/api/cards"
import { getCardStatus } from "../cards/card-status"

export function OwnCardResult({ card }: { card: Card }) {
  const { t } = useTranslation()
  const destination = getLiveDestination(card, useCurrentMinute())
  const { value, line } = useDestinationSummary()(destination)
  const status = getCardStatus(card)
  const title = t("checkCards.results.ownTitle", { name: card.name })

  if (status !== "active" && status !== "inactive") {
    return (
      <Notice
        tone="warning"
        title={title}
        message={t(`checkCards.results.${status}`)}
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
