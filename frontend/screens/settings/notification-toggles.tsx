import {
  NOTIFICATION_PREFERENCE_KEYS,
  type NotificationPreferenceKey,
} from "@rules/notification-preferences"
import { useTranslation } from "react-i18next"
import type { IconName } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { NotificationPermissionNotice } from "@/components/notification-permission-notice"
import { SwitchRow } from "@/components/switch-row"
import { useToast } from "@/components/toast"
import { useCurrentUser, useUpdatePreferences } from "@/services/api/account"
import { getErrorMessage } from "@/services/api/error-message"

const ICONS: Record<NotificationPreferenceKey, IconName> = {
  tapsDigest: "stats-chart-outline",
  newEnquiry: "chatbubbles-outline",
  orderUpdates: "cube-outline",
  membershipReminders: "ribbon-outline",
  supportReplies: "help-buoy-outline",
}

export function NotificationToggles() {
  const { t } = useTranslation()
  const toast = useToast()
  const { notifPrefs } = useCurrentUser()
  const updatePreferences = useUpdatePreferences()

  // mutateAsync, since mutate reports only the last of several quick changes.
  function savePreference(key: NotificationPreferenceKey, isEnabled: boolean) {
    updatePreferences
      .mutateAsync({ notifPrefs: { [key]: isEnabled } })
      .catch((error) => toast.showError(getErrorMessage(error, t)))
  }

  return (
    <>
      <ListGroup title={t("notifications.title")}>
        {NOTIFICATION_PREFERENCE_KEYS.map((key) => (
          <SwitchRow
            key={key}
            icon={ICONS[key]}
            title={t(`settings.notifications.${key}.title`)}
            subtitle={t(`settings.notifications.${key}.description`)}
            value={notifPrefs[key] ?? true}
            onValueChange={(isEnabled) => savePreference(key, isEnabled)}
          />
        ))}
      </ListGroup>
      <NotificationPermissionNotice />
    </>
  )
}
