import { LANGUAGE_NAMES } from "@rules/languages"
import Constants from "expo-constants"
import { useTranslation } from "react-i18next"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Screen } from "@/components/screen"
import { Text } from "@/components/text"
import { useConfirmedSignOut } from "@/components/use-confirmed-sign-out"
import type { ScreenProps } from "@/navigation/route-params"
import { useLanguage } from "@/providers/language-provider"
import { AppLockRow } from "@/screens/app-lock/app-lock-row"
import { ExportRow } from "./export-row"
import { NotificationToggles } from "./notification-toggles"

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const thisPhone = useConfirmedSignOut("thisPhone")
  const everywhere = useConfirmedSignOut("everywhere")
  const version = Constants.expoConfig?.version

  return (
    <Screen title={t("settings.title")}>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t("common.language")}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate("Language")}
        />
        <AppLockRow />
      </ListGroup>
      <NotificationToggles />
      <ListGroup title={t("settings.yourData")}>
        <ExportRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListGroup>
      <ListGroup title={t("settings.account")}>
        <ListRow
          icon="log-out-outline"
          title={t("signOut.thisPhone.action")}
          hasChevron={false}
          isBusy={thisPhone.isSigningOut}
          onPress={thisPhone.signOut}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t("signOut.everywhere.action")}
          subtitle={t("signOut.everywhere.description")}
          hasChevron={false}
          isBusy={everywhere.isSigningOut}
          onPress={everywhere.signOut}
        />
        <ListRow
          icon="trash-outline"
          title={t("deleteAccount.title")}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
      {version && (
        <Text variant="caption" className="text-center">
          {t("settings.version", { version })}
        </Text>
      )}
    </Screen>
  )
}
