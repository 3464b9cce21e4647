import type { Destination } from "@rules/destination"
import { findLiveTimeWindow, type TimeWindow } from "@rules/time-windows"

export type CardDestinations = Destination & { timeWindows: TimeWindow[] }

/** The card's own destination, followed by those of its time windows. */
export function listCardDestinations(card: CardDestinations): Destination[] {
  return [card, ...card.timeWindows]
}

export function getLiveDestination(
  card: CardDestinations,
  instant: Date,
): Destination {
  return findLiveTimeWindow(card.timeWindows, instant) ?? card
}
