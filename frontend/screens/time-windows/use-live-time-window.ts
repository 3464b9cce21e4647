import { findLiveTimeWindow, type TimeWindow } from "@rules/time-windows"
import { useCurrentMinute } from "@/lib/use-current-minute"
import type { Card } from "@/services/api/cards"

/** A paused or suspended card has no live time window. */
export function useLiveTimeWindow(card: Card): TimeWindow | undefined {
  const now = useCurrentMinute()
  return card.state === "active" && card.suspensionReason === null
    ? findLiveTimeWindow(card.timeWindows, now)
    : undefined
}
