import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LineChart } from "@/components/line-chart"
import { Notice } from "@/components/notice"
import { Skeleton } from "@/components/skeleton"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { formatNumber } from "@/lib/format-number"
import { sumTaps } from "@/lib/tap-totals"
import { useFormatters } from "@/lib/use-formatters"
import { useInsights } from "@/services/api/insights"

export function CardTapChart({ cardId }: { cardId: string }) {
  const { t } = useTranslation()
  const { formatChartLabels } = useFormatters()
  const { data: insights, error, refetch } = useInsights(7)

  if (!insights) {
    return error ? (
      <Notice
        message={t("cardDetail.chart.unavailable")}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    ) : (
      <Skeleton className="h-52 rounded-card" />
    )
  }

  const { total, nfcTotal, byDay } = sumTaps(insights, cardId)
  const values = byDay.map((day) => day.total)

  return (
    <Surface className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="title" isTabular>
          {formatNumber(total)}
        </Text>
        <Text variant="secondary" className="shrink grow">
          {t("cardDetail.chart.taps", { count: total })}
        </Text>
        {nfcTotal > 0 && (
          <Text variant="secondary" isTabular>
            {t("cardDetail.chart.sources", {
              nfc: nfcTotal,
              qr: total - nfcTotal,
            })}
          </Text>
        )}
      </View>
      {total === 0 ? (
        <Text color="text-muted">{t("cardDetail.chart.empty")}</Text>
      ) : (
        <LineChart
          values={values}
          labels={formatChartLabels(byDay.map((day) => day.date))}
          accessibilityLabel={t("cardDetail.chart.label", {
            counts: values.join(", "),
          })}
        />
      )}
    </Surface>
  )
}
