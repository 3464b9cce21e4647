import { ActivateCardScreen } from "@/screens/activation/activate-card-screen"
import { CardDetailScreen } from "@/screens/card-detail/card-detail-screen"
import { CheckCardsScreen } from "@/screens/check-cards/check-cards-screen"
import type { ScreenMap } from "../screen-map"

export type CardRouteParams = {
  ActivateCard: { code?: string } | undefined
  CardDetail: { cardId: string }
  CheckCards: undefined
}

export const cardScreens: ScreenMap<CardRouteParams> = {
  ActivateCard: ActivateCardScreen,
  CardDetail: CardDetailScreen,
  CheckCards: CheckCardsScreen,
}
