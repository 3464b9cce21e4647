import { useEffect, useEffectEvent } from "react"
import { useLanguage } from "@/providers/language-provider"
import { useCurrentUser, useUpdatePreferences } from "./account"
import { useIsOffline } from "./data-context"

/** Copies the app's language to the account, on a change and on reconnecting. */
export function useAccountLanguageSync() {
  const { language } = useLanguage()
  const user = useCurrentUser()
  const isOffline = useIsOffline()
  const updatePreferences = useUpdatePreferences()

  // Not reactive to `user`: two phones with different languages would
  // otherwise overwrite each other without end.
  const updateAccountLanguage = useEffectEvent(() => {
    if (user.language !== language) updatePreferences.mutate({ language })
  })

  useEffect(() => {
    if (!isOffline) updateAccountLanguage()
  }, [language, isOffline])
}
