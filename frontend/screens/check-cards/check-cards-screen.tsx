import { useTranslation } from "react-i18next"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { ListSkeleton } from "@/components/skeleton"
import { useCards } from "@/services/api/cards"
import { NoCardsState } from "../cards/no-cards-state"
import { CardChecklist } from "./card-checklist"

export function CheckCardsScreen() {
  const { t } = useTranslation()
  const cardsQuery = useCards()
  const isEmpty = cardsQuery.data?.length === 0

  return (
    <Screen title={t("checkCards.title")} isScrollable={isEmpty}>
      <QueryState query={cardsQuery} skeleton={<ListSkeleton />} isPadded>
        {(cards) =>
          isEmpty ? <NoCardsState /> : <CardChecklist cards={cards} />
        }
      </QueryState>
    </Screen>
  )
}
