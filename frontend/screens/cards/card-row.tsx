import type { DestinationType } from "@rules/destination"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { DestinationIcon } from "@/components/destination-icon"
import { ListRow } from "@/components/list-row"
import { Text } from "@/components/text"
import { formatNumber } from "@/lib/format-number"
import type { Card } from "@/services/api/cards"
import { CardStatusBadge } from "./card-status-badge"

type CardRowProps = {
  card: Card
  liveType: DestinationType
  liveLabel: string
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined
  onPress: (cardId: string) => void
  onLongPress?: (cardId: string) => void
}

function WeeklyTapCount({ count }: { count: number }) {
  const { t } = useTranslation()

  return (
    <View className="items-end">
      <Text variant="section" isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="caption">{t("cards.sevenDays")}</Text>
    </View>
  )
}

export const CardRow = memo(function CardRow({
  card,
  liveType,
  liveLabel,
  isSelected,
  onPress,
  onLongPress,
}: CardRowProps) {
  const { t } = useTranslation()
  const isSelecting = isSelected !== undefined

  return (
    <ListRow
      title={card.name}
      titleAccessory={<CardStatusBadge card={card} isActiveHidden />}
      subtitle={`${t(`cards.kinds.${card.kind}`)} · ${liveLabel}`}
      leading={<DestinationIcon type={liveType} />}
      trailing={!isSelecting && <WeeklyTapCount count={card.tapsLast7Days} />}
      selection={isSelecting ? { role: "checkbox", isSelected } : undefined}
      hasChevron={false}
      onPress={() => onPress(card.id)}
      onLongPress={onLongPress && (() => onLongPress(card.id))}
    />
  )
})
