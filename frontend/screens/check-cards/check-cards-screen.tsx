import { useTranslation } from "react-i18next"
import { IconButton } from "@/components/icon-button"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { ListSkeleton } from "@/components/skeleton"
import { useCards } from "@/services/api/cards"
import { NoCardsState } from "../cards/no-cards-state"
import { CardChecklist } from "./card-checklist"
import { useCardChecklist } from "./use-card-checklist"

export function CheckCardsScreen() {
  const { t } = useTranslation()
  const cardsQuery = useCards()
  const checklist = useCardChecklist(cardsQuery.data ?? [])
  const isInProgress = checklist.isStarted && !checklist.isComplete
  const isEmpty = cardsQuery.data?.length === 0

  return (
    <Screen
      title={t("checkCards.title")}
      headerAction={
        isInProgress && (
          <IconButton
            icon="refresh"
            label={t("checkCards.restart")}
            onPress={checklist.restartChecklist}
          />
        )
      }
      isScrollable={isEmpty}
    >
      <QueryState query={cardsQuery} skeleton={<ListSkeleton />} isPadded>
        {(cards) =>
          isEmpty ? (
            <NoCardsState />
          ) : (
            <CardChecklist cards={cards} checklist={checklist} />
          )
        }
      </QueryState>
    </Screen>
  )
}
