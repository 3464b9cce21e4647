import { useAccountLanguageSync } from "@/services/api/account-language"

/** Runs the hooks that must stay active on every signed-in screen. */
export function SignedInEffects() {
  useAccountLanguageSync()
  return null
}
