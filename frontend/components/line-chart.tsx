import { useState } from "react"
import { View } from "react-native"
import {
  CurveType,
  LineChart as GiftedLineChart,
} from "react-native-gifted-charts"
import { useThemeColors } from "@/theme/use-theme-colors"
import { Text } from "./text"

const END_POINT_RADIUS = 4.5
const EDGE_SPACING = 6
const HEADROOM_FACTOR = 1.05
// The library reserves this much above the plot for labels.
const TOP_OVERFLOW = 10

type LineChartProps = {
  values: number[]
  /** Spread evenly from the first value to the last. */
  labels: string[]
  accessibilityLabel: string
  height?: number
  /** For a chart on the dark hero surface. */
  isInverse?: boolean
}

export function LineChart({
  values,
  labels,
  accessibilityLabel,
  height = 120,
  isInverse = false,
}: LineChartProps) {
  const colors = useThemeColors()
  const [width, setWidth] = useState(0)
  const lineColor = isInverse ? colors.primary : colors.chart
  const lastIndex = values.length - 1

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        className="pointer-events-none overflow-hidden"
        style={{ height: height + TOP_OVERFLOW + EDGE_SPACING }}
      >
        {width > 0 && (
          <GiftedLineChart
            data={values.map((value, index) => ({
              value,
              hideDataPoint: index < lastIndex,
            }))}
            maxValue={Math.max(1, ...values) * HEADROOM_FACTOR}
            width={width}
            height={height}
            initialSpacing={EDGE_SPACING}
            endSpacing={EDGE_SPACING}
            spacing={(width - 2 * EDGE_SPACING) / Math.max(1, lastIndex)}
            overflowBottom={EDGE_SPACING}
            areaChart
            curved
            // The default cubic curve dips below zero beside a day with no taps.
            curveType={CurveType.QUADRATIC}
            color={lineColor}
            thickness={2.5}
            startFillColor={lineColor}
            endFillColor={lineColor}
            startOpacity={0.35}
            endOpacity={0}
            dataPointsColor={lineColor}
            dataPointsRadius={END_POINT_RADIUS}
            disableScroll
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            color={isInverse ? "on-inverse-muted" : "text-muted"}
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  )
}
