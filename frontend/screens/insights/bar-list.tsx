import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { Text } from "@/components/text"
import { formatNumber } from "@/lib/format-number"

const MAX_LABEL_FONT_SCALE = 1.3

type BarProps = { count: number; maxCount: number }

export function Bar({ count, maxCount }: BarProps) {
  return (
    <View className="h-3.5 overflow-hidden rounded-full bg-accent-tint">
      {count > 0 && (
        <View
          className={`h-full min-w-3.5 rounded-full ${count === maxCount ? "bg-chart-peak" : "bg-chart"}`}
          style={{ width: `${(100 * count) / maxCount}%` }}
        />
      )}
    </View>
  )
}

type BarListProps = {
  rows: { label: string; count: number }[]
  /** In points at the default font size, so that the bars align. */
  labelWidth: number
}

export function BarList({ rows, labelWidth }: BarListProps) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const labelScale = Math.min(fontScale, MAX_LABEL_FONT_SCALE)
  const maxCount = Math.max(...rows.map((row) => row.count))

  return (
    <View role="list">
      {rows.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={t("insights.labelledTaps", { label, count })}
          className="min-h-[34px] flex-row items-center gap-2"
        >
          <Text
            variant="secondary"
            isTabular
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={{ width: labelWidth * labelScale }}
          >
            {label}
          </Text>
          <View className="flex-1">
            <Bar count={count} maxCount={maxCount} />
          </View>
          <Text
            variant="label"
            weight={count > 0 ? "bold" : "regular"}
            color={count > 0 ? "text" : "text-muted"}
            isTabular
            className="min-w-[13%] text-right"
          >
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </View>
  )
}
