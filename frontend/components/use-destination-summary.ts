import type { Destination } from "@rules/destination"
import { useCallback } from "react"
import { useTranslation } from "react-i18next"
import { formatDestinationValue } from "@/lib/destination-value"
import { useMenus } from "@/services/api/menus"
import { useProfiles } from "@/services/api/profiles"

type DestinationSummary = {
  /** The type, such as "UPI". */
  title: string
  /** Such as "chaikatta@okbank". Empty until a menu or profile has loaded. */
  value: string
  /** Both on one line: "UPI · chaikatta@okbank". */
  line: string
}

/** Returns a function that describes a destination in the owner's words. */
export function useDestinationSummary() {
  const { t } = useTranslation()
  const { data: profiles } = useProfiles()
  const { data: menus } = useMenus()

  return useCallback(
    (destination: Destination): DestinationSummary => {
      const profile = profiles?.find(({ id }) => id === destination.profileId)
      const menu = menus?.find(({ id }) => id === destination.menuId)
      const title = t(`destination.types.${destination.destType}`, {
        defaultValue: t("destination.types.website"),
      })
      const value =
        profile?.businessName ||
        profile?.name ||
        menu?.name ||
        formatDestinationValue(destination)
      return { title, value, line: value ? `${title} · ${value}` : title }
    },
    [profiles, menus, t],
  )
}
