import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/empty-state"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { Skeleton } from "@/components/skeleton"
import type { ScreenProps } from "@/navigation/route-params"
import { useCards, useCardsRefresh } from "@/services/api/cards"
import { TimeWindowList } from "../time-windows/time-window-list"
import { CardActions } from "./card-actions"
import { CardFace } from "./card-face"
import { CardMenu } from "./card-menu"
import { CardNotice } from "./card-notice"
import { CardTapChart } from "./card-tap-chart"
import { DestinationPanel } from "./destination-panel"
import { HistoryList } from "./history-list"

function CardDetailSkeleton() {
  return (
    <>
      <Skeleton className="h-44 rounded-card" />
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="h-11 rounded-control" />
      <Skeleton className="h-52 rounded-card" />
    </>
  )
}

export function CardDetailScreen({
  route,
  navigation,
}: ScreenProps<"CardDetail">) {
  const { t } = useTranslation()
  const cardsQuery = useCards()
  const refreshCards = useCardsRefresh()
  const card = cardsQuery.data?.find(({ id }) => id === route.params.cardId)

  return (
    <Screen
      title={t("cardDetail.title")}
      headerAction={card && <CardMenu card={card} />}
      onRefresh={refreshCards}
    >
      <QueryState query={cardsQuery} skeleton={<CardDetailSkeleton />}>
        {() =>
          card ? (
            <>
              <CardFace card={card} />
              <CardNotice card={card} />
              <DestinationPanel card={card} />
              <CardActions card={card} />
              <CardTapChart cardId={card.id} />
              <TimeWindowList card={card} />
              <HistoryList card={card} />
            </>
          ) : (
            <EmptyState
              illustration="search"
              title={t("cardDetail.missing.title")}
              message={t("cardDetail.missing.message")}
              action={{
                label: t("cardDetail.missing.action"),
                onPress: () =>
                  navigation.navigate(
                    "Tabs",
                    { screen: "Cards" },
                    { pop: true },
                  ),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
