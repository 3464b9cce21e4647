import { pickDestination, type Destination } from "@rules/destination"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/components/confirm"
import { useToast } from "@/components/toast"
import { useDestinationSummary } from "@/components/use-destination-summary"
import {
  listCardDestinations,
  type CardDestinations,
} from "@/lib/card-destinations"
import type { Card } from "@/services/api/cards"
import { useMenus } from "@/services/api/menus"
import { useProfiles } from "@/services/api/profiles"
import { useCardEdits } from "../cards/use-card-edits"

/** Returns a function that restores an entry's destination and time windows. */
export function useHistoryRestore(card: Card) {
  const { t } = useTranslation()
  const { data: profiles } = useProfiles()
  const { data: menus } = useMenus()
  const { changeDestinations } = useCardEdits()
  const summarizeDestination = useDestinationSummary()
  const confirm = useConfirm()
  const toast = useToast()

  // A list that has not loaded proves nothing, so the server decides.
  function isUnavailable({ profileId, menuId }: Destination): boolean {
    if (profileId && profiles) {
      return !profiles.some(
        ({ id, published }) => id === profileId && published,
      )
    }
    return menuId && menus ? !menus.some(({ id }) => id === menuId) : false
  }

  return async function restoreEntry(entry: CardDestinations) {
    if (listCardDestinations(entry).some(isUnavailable)) {
      return toast.showError(t("cardHistory.unavailable"))
    }

    const { timeWindows } = entry
    const destination = summarizeDestination(entry).line
    const isConfirmed = await confirm({
      title: t("cardHistory.restoreTitle"),
      message:
        timeWindows.length + card.timeWindows.length > 0
          ? t("cardHistory.restoreWithTimeWindows", { destination })
          : t("cardHistory.restoreMessage", { destination }),
      confirmLabel: t("cardHistory.restore"),
    })
    if (!isConfirmed) return

    const changes = { ...pickDestination(entry), timeWindows }
    await changeDestinations([card], changes, t("cardHistory.restored"))
  }
}
