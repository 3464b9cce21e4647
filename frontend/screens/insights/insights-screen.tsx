import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ChipGroup } from "@/components/chip-group"
import { EmptyState } from "@/components/empty-state"
import { IconButton } from "@/components/icon-button"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { SegmentedControl } from "@/components/segmented-control"
import { Skeleton, SkeletonGroup } from "@/components/skeleton"
import { useExport } from "@/components/use-export"
import { sumTaps } from "@/lib/tap-totals"
import type { ScreenProps } from "@/navigation/route-params"
import {
  INSIGHTS_RANGES,
  useInsights,
  type Insights,
  type InsightsRange,
} from "@/services/api/insights"
import { CardView } from "./card-view"
import { DayView } from "./day-view"
import { HourView } from "./hour-view"

const VIEWS = ["day", "hour", "card"] as const

export function InsightsScreen({ navigation }: ScreenProps<"Insights">) {
  const { t } = useTranslation()
  const [view, setView] = useState<(typeof VIEWS)[number]>("day")
  const [range, setRange] = useState<InsightsRange>(7)
  const insightsQuery = useInsights(range)
  const { exportFile, pendingExport } = useExport()

  function renderInsights(insights: Insights) {
    const totals = sumTaps(insights)
    if (totals.total === 0) {
      return (
        <EmptyState
          illustration="insights"
          title={t("insights.empty.title", { count: range })}
          message={t("insights.empty.message")}
          action={{
            label: t("insights.empty.action"),
            onPress: () => navigation.popTo("Tabs", { screen: "Cards" }),
          }}
        />
      )
    }
    if (view === "day") return <DayView totals={totals} />
    if (view === "hour") return <HourView totals={totals} />
    return <CardView totals={totals} releasedCards={insights.releasedCards} />
  }

  return (
    <Screen
      title={t("insights.title")}
      headerAction={
        <IconButton
          icon="download-outline"
          label={t("exports.taps")}
          isBusy={pendingExport !== null}
          onPress={() => exportFile("taps.csv")}
        />
      }
      onRefresh={insightsQuery.refetch}
    >
      <SegmentedControl
        options={VIEWS.map((value) => ({
          value,
          label: t(`insights.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      <ChipGroup
        options={INSIGHTS_RANGES.map((value) => ({
          value,
          label: t("insights.range", { count: value }),
        }))}
        value={range}
        onChange={setRange}
      />
      <QueryState query={insightsQuery} skeleton={<InsightsSkeleton />}>
        {renderInsights}
      </QueryState>
    </Screen>
  )
}

function InsightsSkeleton() {
  return (
    <SkeletonGroup>
      <View className="flex-row gap-3">
        <Skeleton className="h-20 flex-1 rounded-card" />
        <Skeleton className="h-20 flex-1 rounded-card" />
      </View>
      <Skeleton className="h-60 rounded-card" />
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  )
}
