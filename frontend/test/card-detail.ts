import { screen } from "@testing-library/react-native"
import { CardDetailScreen } from "@/screens/card-detail/card-detail-screen"
import { buildCard, createCardRoutes } from "./cards"
import { renderScreen } from "./render"

/** Renders the detail screen of a card with `cardFields` and waits for it. */
export async function renderCardDetail(cardFields = {}, routes = {}) {
  const card = buildCard(cardFields)
  const result = await renderScreen(CardDetailScreen, {
    params: { cardId: card.id },
    routes: { ...createCardRoutes([card]), ...routes },
  })
  await screen.findByText(/in 7 days/)
  return result
}
