import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/empty-state"
import { GroupedList } from "@/components/grouped-list"
import { IconButton } from "@/components/icon-button"
import { NotificationPermissionNotice } from "@/components/notification-permission-notice"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { ListSkeleton } from "@/components/skeleton"
import { useListPaging } from "@/components/use-list-paging"
import type { ScreenProps } from "@/navigation/route-params"
import { useOpenNotification } from "@/navigation/use-open-notification"
import {
  useMarkNotificationsRead,
  useNotifications,
} from "@/services/api/notifications"
import { useNotificationPermission } from "@/services/push/notification-permission"

import { NotificationRow } from "./notification-row"

export function NotificationsScreen({
  navigation,
}: ScreenProps<"Notifications">) {
  const { t } = useTranslation()
  const query = useNotifications()
  const pagingProps = useListPaging(query)
  const openNotification = useOpenNotification()
  const { isPermissionMissing } = useNotificationPermission()

  const { mutate: markRead } = useMarkNotificationsRead()
  const isFocused = useIsFocused()
  const newestSequence = query.data?.[0]?.sequence
  useEffect(() => {
    if (isFocused && newestSequence) markRead(newestSequence)
  }, [isFocused, newestSequence, markRead])

  const openSettings = () => navigation.navigate("Settings")

  return (
    <Screen
      title={t("notifications.title")}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="settings-outline"
          label={t("notifications.openSettings")}
          onPress={openSettings}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={<ListSkeleton rowCount={6} />}
        isPadded
      >
        {(notifications) => (
          <GroupedList
            {...pagingProps}
            data={notifications}
            keyExtractor={({ id }) => id}
            renderItem={(notification) => (
              <NotificationRow
                notification={notification}
                onOpen={openNotification}
              />
            )}
            header={isPermissionMissing && <NotificationPermissionNotice />}
            empty={
              <EmptyState
                illustration="notifications"
                title={t("notifications.emptyTitle")}
                message={t("notifications.emptyMessage")}
                action={{
                  label: t("notifications.chooseAlerts"),
                  onPress: openSettings,
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  )
}
