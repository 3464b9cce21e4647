import { useAccountLanguageSync } from "@/services/api/account-language"
import { usePushNotifications } from "./use-push-notifications"

/** Runs the hooks that must stay active on every signed-in screen. */
export function SignedInEffects() {
  useAccountLanguageSync()
  usePushNotifications()
  return null
}
