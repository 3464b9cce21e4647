import { toIndiaTime } from "@rules/india-time"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import { rankCards, sumTaps } from "@/lib/tap-totals"
import type { Card } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"
import { useInsights } from "@/services/api/insights"
import { TapSummarySkeleton } from "./home-skeleton"
import { InactiveCardsNotice } from "./inactive-cards-notice"
import { QuickActions } from "./quick-actions"
import { StatusTiles } from "./status-tiles"
import { TapSummary } from "./tap-summary"
import { TopCard } from "./top-card"

type HomeSummaryProps = {
  cards: Card[]
  now: Date
}

export function HomeSummary({ cards, now }: HomeSummaryProps) {
  const { t } = useTranslation()
  const { data: insights, error, refetch } = useInsights(7)
  const totals = insights && sumTaps(insights)
  const [topEntry] = totals ? rankCards(cards, totals) : []

  return (
    <>
      {totals && (
        <TapSummary
          totals={totals}
          previousTotal={insights.previousTotal}
          today={toIndiaTime(now).date}
        />
      )}
      {!totals && !error && <TapSummarySkeleton />}
      {!totals && error && (
        <Notice
          tone="danger"
          title={t("home.tapsFailed")}
          message={getErrorMessage(error, t)}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
      <QuickActions />
      <InactiveCardsNotice cards={cards} />
      <StatusTiles now={now} />
      {topEntry && topEntry.tapCount > 0 && <TopCard {...topEntry} now={now} />}
      {topEntry?.tapCount === 0 && (
        <Notice
          icon="bulb"
          title={t("home.noTaps.title")}
          message={t("home.noTaps.message")}
        />
      )}
    </>
  )
}
