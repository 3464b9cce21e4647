import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import type { TapTotals } from "@/lib/tap-totals"
import { useFormatters } from "@/lib/use-formatters"
import { BarList } from "./bar-list"
import { KeyFigures } from "./key-figures"
import { Panel } from "./panel"

// Always listed. Earlier and later hours appear once they have taps.
const FIRST_SHOP_HOUR = 8
const LAST_SHOP_HOUR = 19

type HourViewProps = { totals: TapTotals }

export function HourView({ totals: { total, byHour } }: HourViewProps) {
  const { t } = useTranslation()
  const { formatHourRange } = useFormatters()
  const [isExpanded, setIsExpanded] = useState(false)

  const busiestHour = byHour.indexOf(Math.max(...byHour))
  const firstHour = Math.min(
    FIRST_SHOP_HOUR,
    byHour.findIndex((count) => count > 0),
  )
  const lastHour = Math.max(
    LAST_SHOP_HOUR,
    byHour.findLastIndex((count) => count > 0),
  )
  const allRows = byHour.map((count, hour) => ({
    label: `${String(hour).padStart(2, "0")}:00`,
    count,
  }))
  const rows = isExpanded ? allRows : allRows.slice(firstHour, lastHour + 1)

  return (
    <>
      <KeyFigures
        total={total}
        highlight={{
          label: t("insights.busiestHour"),
          value: formatHourRange(busiestHour),
        }}
      />
      <Panel title={t("insights.tapsByHour")} note={t("insights.indiaTime")}>
        <BarList labelWidth={44} rows={rows} />
        {rows.length < allRows.length && (
          <Button
            variant="text"
            size="small"
            className="-mb-2"
            label={t("insights.showAllHours")}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Panel>
    </>
  )
}
