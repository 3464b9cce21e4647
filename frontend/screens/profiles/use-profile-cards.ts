import { listCardDestinations } from "@/lib/card-destinations"
import { useCards, type Card } from "@/services/api/cards"

/** The cards that open the profile, always or during a time window. */
export function useProfileCards(profileId: string): Card[] {
  const { data: cards = [] } = useCards()
  return cards.filter((card) =>
    listCardDestinations(card).some(
      (destination) => destination.profileId === profileId,
    ),
  )
}
