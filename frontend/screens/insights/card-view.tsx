import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { DestinationIcon } from "@/components/destination-icon"
import { IconTile } from "@/components/icon-tile"
import { QueryState } from "@/components/query-state"
import { ListSkeleton } from "@/components/skeleton"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { formatNumber } from "@/lib/format-number"
import { rankCards, type TapTotals } from "@/lib/tap-totals"
import { useCards, type Card } from "@/services/api/cards"
import type { Insights } from "@/services/api/insights"
import { Bar } from "./bar-list"
import { KeyFigures } from "./key-figures"
import { Panel } from "./panel"

const PAGE_SIZE = 25

type ReleasedCard = Insights["releasedCards"][number]

type CardViewProps = {
  totals: TapTotals
  releasedCards: ReleasedCard[]
}

export function CardView({ totals, releasedCards }: CardViewProps) {
  const { t } = useTranslation()
  const cardsQuery = useCards()
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE)
  const maxCount = Math.max(...totals.byCardId.values())

  return (
    <>
      <KeyFigures
        total={totals.total}
        highlight={{
          label: t("insights.cardsTapped"),
          value: formatNumber(totals.byCardId.size),
        }}
      />
      <QueryState query={cardsQuery} skeleton={<ListSkeleton />}>
        {(cards) => (
          <Panel
            title={t("insights.tapsByCard")}
            note={t("insights.shareOfTaps")}
          >
            {rankCards([...cards, ...releasedCards], totals)
              .slice(0, rowLimit)
              .map(({ card, tapCount }) => (
                <CardRow
                  key={card.id}
                  card={card}
                  tapCount={tapCount}
                  maxCount={maxCount}
                  total={totals.total}
                />
              ))}
            {cards.length + releasedCards.length > rowLimit && (
              <Button
                variant="text"
                size="small"
                className="-mb-2"
                label={t("insights.showMoreCards")}
                onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
              />
            )}
          </Panel>
        )}
      </QueryState>
    </>
  )
}

type CardRowProps = {
  card: Card | ReleasedCard
  tapCount: number
  maxCount: number
  total: number
}

function CardRow({ card, tapCount, maxCount, total }: CardRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOwned = "destType" in card
  const label = isOwned
    ? card.name
    : t("insights.releasedCard", { name: card.name })

  return (
    <Touchable
      aria-label={t("insights.labelledTaps", { label, count: tapCount })}
      disabled={!isOwned}
      onPress={() => navigation.navigate("CardDetail", { cardId: card.id })}
      className="flex-row items-center gap-3 py-2"
    >
      {isOwned ? (
        <DestinationIcon type={card.destType} size={40} />
      ) : (
        <IconTile icon="exit-outline" tone="gray" size={40} />
      )}
      <View className="flex-1 gap-1">
        <Text weight="semibold">{label}</Text>
        <Bar count={tapCount} maxCount={maxCount} />
      </View>
      <View className="min-w-[15%] items-end">
        <Text weight="bold" isTabular>
          {formatNumber(tapCount)}
        </Text>
        <Text variant="secondary" isTabular>
          {Math.round((100 * tapCount) / total)}%
        </Text>
      </View>
    </Touchable>
  )
}
