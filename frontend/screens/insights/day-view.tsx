import { useTranslation } from "react-i18next"
import { LineChart } from "@/components/line-chart"
import { formatNumber } from "@/lib/format-number"
import type { TapTotals } from "@/lib/tap-totals"
import { useFormatters } from "@/lib/use-formatters"
import { BarList } from "./bar-list"
import { KeyFigures } from "./key-figures"
import { Panel } from "./panel"

type DayViewProps = { totals: TapTotals }

export function DayView({ totals: { total, nfcTotal, byDay } }: DayViewProps) {
  const { t } = useTranslation()
  const { formatChartLabels, formatDateWithWeekday } = useFormatters()
  const dailyAverage = Math.round((10 * total) / byDay.length) / 10

  return (
    <>
      <KeyFigures
        total={total}
        highlight={{
          label: t("insights.dailyAverage"),
          value: formatNumber(dailyAverage),
        }}
      />
      <Panel
        title={t("insights.tapsByDay")}
        note={t("insights.sources", {
          nfcCount: nfcTotal,
          qrCount: total - nfcTotal,
        })}
      >
        <LineChart
          values={byDay.map((day) => day.total)}
          labels={formatChartLabels(byDay.map((day) => day.date))}
          accessibilityLabel={t("insights.tapsByDay")}
        />
      </Panel>
      <Panel title={t("insights.eachDay")} note={t("insights.indiaTime")}>
        <BarList
          labelWidth={100}
          rows={byDay
            .map((day) => ({
              label: formatDateWithWeekday(day.date),
              count: day.total,
            }))
            .reverse()}
        />
      </Panel>
    </>
  )
}
