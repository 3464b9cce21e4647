import { useFocusEffect, useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { ListSkeleton } from "@/components/skeleton"
import { useCards } from "@/services/api/cards"
import { BulkActions } from "./bulk-actions"
import { CardList } from "./card-list"
import { HeaderButton } from "./header-button"
import { NoCardsState } from "./no-cards-state"
import { useCardSelection } from "./use-card-selection"

export function CardsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const cardsQuery = useCards()
  const selection = useCardSelection()
  const { selectedIds, setSelectedIds } = selection
  const selectedCards =
    selectedIds && cardsQuery.data?.filter(({ id }) => selectedIds.includes(id))

  // The tab stays mounted, while its tap counts keep changing.
  const { refetch } = cardsQuery
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  )

  const openActivation = () => navigation.navigate("ActivateCard")
  const stopSelecting = () => setSelectedIds(null)

  if (cardsQuery.data?.length === 0) {
    return (
      <Screen title={t("cards.title")} onRefresh={cardsQuery.refetch}>
        <NoCardsState />
      </Screen>
    )
  }

  return (
    <Screen
      title={t("cards.title")}
      headerAction={
        <HeaderButton
          label={selectedCards ? t("common.cancel") : t("cards.activate")}
          icon={selectedCards ? "close" : "add"}
          onPress={selectedCards ? stopSelecting : openActivation}
        />
      }
      footer={
        selectedCards && (
          <BulkActions cards={selectedCards} onComplete={stopSelecting} />
        )
      }
      isScrollable={false}
    >
      <QueryState query={cardsQuery} skeleton={<ListSkeleton />} isPadded>
        {(cards) => (
          <CardList
            cards={cards}
            selection={selection}
            onRefresh={cardsQuery.refetch}
          />
        )}
      </QueryState>
    </Screen>
  )
}
