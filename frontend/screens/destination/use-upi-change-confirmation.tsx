import { listNewUpiPayees, listUpiPayees } from "@rules/upi-change"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/components/confirm"
import { useDeviceConfirmation } from "@/components/use-device-confirmation"
import {
  listCardDestinations,
  type CardDestinations,
} from "@/lib/card-destinations"
import { PayeeComparison } from "./payee-comparison"

/**
 * Returns a function that resolves true when `changes` may be applied: either
 * no card gains a UPI ID, or the owner confirmed and authenticated.
 */
export function useUpiChangeConfirmation() {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const confirmWithDevice = useDeviceConfirmation()

  return async function confirmUpiChange(
    cards: CardDestinations[],
    changes: Partial<CardDestinations>,
  ): Promise<boolean> {
    const upiChanges = cards
      .map((card) => {
        const previous = listCardDestinations(card)
        const next = listCardDestinations({ ...card, ...changes })
        return { previous, next, newPayees: listNewUpiPayees(previous, next) }
      })
      .filter(({ newPayees }) => newPayees.length > 0)
    const newPayee = upiChanges[0]?.newPayees[0]
    if (!newPayee) return true

    const isAccepted = await confirm({
      title: t("upiChange.title"),
      message: t("upiChange.message", { count: upiChanges.length }),
      confirmLabel: t("upiChange.confirm"),
      content: (
        <PayeeComparison
          previousPayees={listUpiPayees(
            upiChanges.flatMap(({ previous }) => previous),
          )}
          nextPayees={listUpiPayees(upiChanges.flatMap(({ next }) => next))}
        />
      ),
    })
    if (!isAccepted) return false
    return confirmWithDevice(t("upiChange.prompt", { upiId: newPayee.upiId }))
  }
}
