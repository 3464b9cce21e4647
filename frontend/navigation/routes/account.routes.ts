import { InsightsScreen } from "@/screens/insights/insights-screen"
import { DeleteAccountScreen } from "@/screens/settings/delete-account-screen"
import { LanguageScreen } from "@/screens/settings/language-screen"
import { PrivacyScreen } from "@/screens/settings/privacy-screen"
import { SettingsScreen } from "@/screens/settings/settings-screen"
import type { ScreenMap } from "../screen-map"

export type AccountRouteParams = {
  Insights: undefined
  Settings: undefined
  Language: undefined
  Privacy: undefined
  DeleteAccount: undefined
}

export const accountScreens: ScreenMap<AccountRouteParams> = {
  Insights: InsightsScreen,
  Settings: SettingsScreen,
  Language: LanguageScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
}
