import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { TileRow } from "@/components/tile-row"
import { formatNumber } from "@/lib/format-number"

type Figure = { label: string; value: string }

type KeyFiguresProps = { total: number; highlight: Figure }

/** The total beside the one figure that sums up the current view. */
export function KeyFigures({ total, highlight }: KeyFiguresProps) {
  const { t } = useTranslation()
  const figures = [
    { label: t("insights.totalTaps"), value: formatNumber(total) },
    highlight,
  ]

  return (
    <TileRow>
      {figures.map(({ label, value }) => (
        <Surface key={label} className="grow">
          <View accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="secondary">{label}</Text>
            <Text variant="heading" isTabular>
              {value}
            </Text>
          </View>
        </Surface>
      ))}
    </TileRow>
  )
}
