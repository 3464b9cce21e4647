import { useNavigation } from "@react-navigation/native"
import { useCallback, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ChipGroup } from "@/components/chip-group"
import { EmptyState } from "@/components/empty-state"
import { GroupedList } from "@/components/grouped-list"
import { useDestinationSummary } from "@/components/use-destination-summary"
import { getLiveDestination } from "@/lib/card-destinations"
import {
  CARD_FILTERS,
  matchesCardFilter,
  sortCardsByName,
  toSearchKey,
  type CardFilter,
} from "@/lib/card-search"
import { useCurrentMinute } from "@/lib/use-current-minute"
import type { Card } from "@/services/api/cards"
import { CardListToolbar } from "./card-list-toolbar"
import { CardRow } from "./card-row"
import { CardSearchField } from "./card-search-field"
import type { CardSelection } from "./use-card-selection"

type CardListProps = {
  cards: Card[]
  selection: CardSelection
  onRefresh: () => Promise<unknown>
}

/** Built once for each change to the cards, so a keystroke only filters. */
function useCardEntries(cards: Card[]) {
  const summarizeDestination = useDestinationSummary()
  const now = useCurrentMinute()

  return useMemo(
    () =>
      sortCardsByName(cards).map((card) => {
        const destination = getLiveDestination(card, now)
        const { title, value, line } = summarizeDestination(destination)
        const hasShortName =
          destination.destValue === "" || destination.destType === "instagram"
        return {
          card,
          liveType: destination.destType,
          liveLabel: (hasShortName && value) || title,
          searchKey: toSearchKey([card.name, card.code, line].join("|")),
        }
      }),
    [cards, now, summarizeDestination],
  )
}

export function CardList({ cards, selection, onRefresh }: CardListProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [searchText, setSearchText] = useState("")
  const [searchResetCount, setSearchResetCount] = useState(0)
  const [filter, setFilter] = useState<CardFilter>("all")
  const { selectedIds, toggleCard } = selection
  const hasManyCards = cards.length > 1

  const searchKey = toSearchKey(searchText)
  const entries = useCardEntries(cards).filter(
    (entry) =>
      matchesCardFilter(entry.card, filter) &&
      entry.searchKey.includes(searchKey),
  )

  const openCard = useCallback(
    (cardId: string) => navigation.navigate("CardDetail", { cardId }),
    [navigation],
  )

  function clearSearch() {
    setSearchText("")
    setSearchResetCount(searchResetCount + 1)
    setFilter("all")
  }

  const header = (
    <View className="gap-3">
      <CardSearchField key={searchResetCount} onSearch={setSearchText} />
      <ChipGroup
        options={CARD_FILTERS.map((value) => ({
          value,
          label: t(`cards.filters.${value}`, { total: cards.length }),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {entries.length > 0 && (
        <CardListToolbar
          visibleIds={entries.map(({ card }) => card.id)}
          selection={selection}
        />
      )}
    </View>
  )

  return (
    <GroupedList
      data={entries}
      extraData={selectedIds}
      keyExtractor={({ card }) => card.id}
      renderItem={({ card, liveType, liveLabel }) => (
        <CardRow
          card={card}
          liveType={liveType}
          liveLabel={liveLabel}
          isSelected={selectedIds?.includes(card.id)}
          onPress={selectedIds ? toggleCard : openCard}
          onLongPress={hasManyCards ? toggleCard : undefined}
        />
      )}
      header={hasManyCards ? header : undefined}
      empty={
        <EmptyState
          illustration="search"
          title={t("cards.noResults.title")}
          message={t("cards.noResults.message")}
          action={{
            label: t("cards.noResults.action"),
            onPress: clearSearch,
          }}
        />
      }
      onRefresh={onRefresh}
    />
  )
}
