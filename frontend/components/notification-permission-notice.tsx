import { useTranslation } from "react-i18next"

import { useAdapters } from "@/providers/adapters-provider"
import { useNotificationPermission } from "@/services/push/notification-permission"

import { Notice } from "./notice"

/** Renders nothing while the system allows notifications. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation()
  const { links } = useAdapters()
  const { status, requestPermission } = useNotificationPermission()
  if (!status || status === "granted") return null

  return (
    <Notice
      icon="notifications-off-outline"
      title={t("notifications.permission.title")}
      message={t(`notifications.permission.${status}`)}
      action={
        status === "requestable"
          ? {
              label: t("notifications.permission.turnOn"),
              onPress: () => requestPermission(),
            }
          : { label: t("common.openSettings"), onPress: links.openAppSettings }
      }
    />
  )
}
