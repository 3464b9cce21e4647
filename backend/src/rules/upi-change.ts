import type { Destination } from "./destination.ts"
import { parseUpiLink, type UpiPayee } from "./upi.ts"

type DestinationTarget = Pick<Destination, "destType" | "destValue">

/** Lists the payees of the UPI destinations, one for each UPI ID. */
export function listUpiPayees(destinations: DestinationTarget[]): UpiPayee[] {
  const payeesByUpiId = new Map<string, UpiPayee>()
  for (const { destType, destValue } of destinations) {
    if (destType !== "upi") continue
    const payee = parseUpiLink(destValue)
    if (payee.ok) payeesByUpiId.set(payee.value.upiId, payee.value)
  }
  return [...payeesByUpiId.values()]
}

/**
 * Lists the payees that a card pays after an edit but did not pay before it.
 * Each argument is the card's own destination followed by its time windows.
 */
export function listNewUpiPayees(
  previousDestinations: DestinationTarget[],
  nextDestinations: DestinationTarget[],
): UpiPayee[] {
  const previousUpiIds = listUpiPayees(previousDestinations).map(
    (payee) => payee.upiId,
  )
  return listUpiPayees(nextDestinations).filter(
    (payee) => !previousUpiIds.includes(payee.upiId),
  )
}
