import type { ScreenMap } from "../screen-map"

export type CardRouteParams = {
  ActivateCard: { code?: string } | undefined
  CardDetail: { cardId: string }
  CheckCards: undefined
}

export const cardScreens: ScreenMap<CardRouteParams> = {}
