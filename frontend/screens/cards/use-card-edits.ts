import { useTranslation } from "react-i18next"
import { useConfirm } from "@/components/confirm"
import { useToast } from "@/components/toast"
import type { CardDestinations } from "@/lib/card-destinations"
import type { Card } from "@/services/api/cards"
import { useIsOffline } from "@/services/api/data-context"
import { useRecordEdits } from "@/services/sync/synced-records"
import { useUpiChangeConfirmation } from "../destination/use-upi-change-confirmation"

/**
 * Every edit to a card goes through here, so that no screen can skip the
 * confirmation of a new UPI ID. The async edits resolve false when declined.
 */
export function useCardEdits() {
  const { t } = useTranslation()
  const { updateRecords } = useRecordEdits("cards")
  const confirm = useConfirm()
  const confirmUpiChange = useUpiChangeConfirmation()
  const isOffline = useIsOffline()
  const toast = useToast()

  function saveChanges(
    cards: Card[],
    changes: Parameters<typeof updateRecords>[1],
    successMessage: string,
  ) {
    updateRecords(cards, changes)
    if (isOffline) toast.showInfo(t("cards.savedOffline"))
    else toast.showSuccess(successMessage)
  }

  return {
    renameCard(card: Card, name: string) {
      saveChanges([card], { name }, t("cardDetail.renamed"))
    },

    async changeDestinations(
      cards: Card[],
      changes: Partial<CardDestinations & Pick<Card, "name">>,
      successMessage: string,
    ): Promise<boolean> {
      const isConfirmed = await confirmUpiChange(cards, changes)
      if (isConfirmed) saveChanges(cards, changes, successMessage)
      return isConfirmed
    },

    async pauseCards(cards: Card[]): Promise<boolean> {
      const count = cards.length
      const isConfirmed = await confirm({
        title: t("cards.pauseConfirmation.title", { count }),
        message: t("cards.pauseConfirmation.message"),
        confirmLabel: t("cards.pause"),
      })
      if (isConfirmed) {
        saveChanges(cards, { state: "paused" }, t("cards.paused", { count }))
      }
      return isConfirmed
    },

    resumeCards(cards: Card[]) {
      const count = cards.length
      saveChanges(cards, { state: "active" }, t("cards.resumed", { count }))
    },
  }
}
