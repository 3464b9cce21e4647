import { isSameDestination, type Destination } from "@rules/destination"
import { findLiveTimeWindow, type TimeWindow } from "@rules/time-windows"

export type CardDestinations = Destination & { timeWindows: TimeWindow[] }

/** The card's own destination, followed by those of its time windows. */
export function listCardDestinations(card: CardDestinations): Destination[] {
  return [card, ...card.timeWindows]
}

function isSameTimeWindow(first: TimeWindow, second?: TimeWindow): boolean {
  return (
    first.startMinute === second?.startMinute &&
    first.endMinute === second.endMinute &&
    first.weekdays.join() === second.weekdays.join() &&
    isSameDestination(first, second)
  )
}

export function hasSameDestinations(
  first: CardDestinations,
  second: CardDestinations,
): boolean {
  return (
    isSameDestination(first, second) &&
    first.timeWindows.length === second.timeWindows.length &&
    first.timeWindows.every((timeWindow, index) =>
      isSameTimeWindow(timeWindow, second.timeWindows[index]),
    )
  )
}

export function getLiveDestination(
  card: CardDestinations,
  instant: Date,
): Destination {
  return findLiveTimeWindow(card.timeWindows, instant) ?? card
}
