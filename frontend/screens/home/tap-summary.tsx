import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import { LineChart } from "@/components/line-chart"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { formatNumber } from "@/lib/format-number"
import { getPercentChange, type TapTotals } from "@/lib/tap-totals"
import { useFormatters } from "@/lib/use-formatters"

type TapSummaryProps = {
  totals: TapTotals
  previousTotal: number
  today: string
}

export function TapSummary({ totals, previousTotal, today }: TapSummaryProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatChartLabels, formatDayAndMonth } = useFormatters()
  const lastDay = totals.byDay.at(-1) ?? { date: today, total: 0 }
  const percentChange = getPercentChange(totals.total, previousTotal)
  // Figures cached on an earlier day must not pass as today's.
  const isCurrent = lastDay.date >= today

  return (
    <Touchable
      accessibilityHint={t("insights.title")}
      onPress={() => navigation.navigate("Insights")}
      className="rounded-[20px] bg-surface-inverse px-[18px] pb-3.5 pt-4"
    >
      <View className="flex-row gap-3">
        <View className="flex-[3]">
          <Text color="on-inverse-muted">
            {isCurrent
              ? t("home.tapsToday")
              : t("home.tapsOnDate", { date: formatDayAndMonth(lastDay.date) })}
          </Text>
          <Text
            variant="hero"
            color="on-inverse"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(lastDay.total)}
          </Text>
        </View>
        <View className="flex-[2] items-end">
          <Text color="on-inverse-muted" className="text-right">
            {t("home.lastSevenDays")}
          </Text>
          <Text variant="heading" color="on-inverse" isTabular>
            {formatNumber(totals.total)}
          </Text>
          {percentChange ? <Trend percentChange={percentChange} /> : null}
        </View>
      </View>
      <LineChart
        isInverse
        height={76}
        values={totals.byDay.map((day) => day.total)}
        labels={formatChartLabels(totals.byDay.map((day) => day.date))}
        accessibilityLabel={t("insights.tapsByDay")}
      />
    </Touchable>
  )
}

function Trend({ percentChange }: { percentChange: number }) {
  const { t } = useTranslation()
  const direction = percentChange > 0 ? "up" : "down"
  const color = percentChange > 0 ? "on-inverse-success" : "on-inverse-muted"
  const percent = formatNumber(Math.abs(percentChange))

  return (
    <View
      role="img"
      aria-label={t(`home.trend.${direction}`, { percent })}
      className="-mt-1 flex-row items-center gap-0.5"
    >
      <Icon name={`arrow-${direction}`} size={13} color={color} />
      <Text variant="label" color={color} isTabular>
        {percent}%
      </Text>
    </View>
  )
}
