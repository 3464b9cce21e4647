import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { toPermissionStatus } from "./permission-status"
import type {
  LocalNotificationsAdapter,
  NotificationData,
} from "./types/notifications"

export function createLocalNotificationsAdapter(): LocalNotificationsAdapter {
  // Without a handler, nothing appears while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission: () =>
      Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () =>
      Notifications.requestPermissionsAsync().then(toPermissionStatus),

    async show({ id, channel, title, body, data }) {
      const hasChannels = Platform.OS === "android"
      if (hasChannels) {
        await Notifications.setNotificationChannelAsync(channel.id, {
          name: channel.name,
          importance: Notifications.AndroidImportance.HIGH,
        })
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: hasChannels ? { channelId: channel.id } : null,
      })
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToPresses(listener) {
      function reportPress(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse()
        listener(getStringEntries(response.notification.request.content.data))
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(reportPress)
      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) reportPress(launchResponse)
      return () => subscription.remove()
    },
  }
}

function getStringEntries(
  data: Record<string, unknown> | undefined,
): NotificationData {
  return Object.fromEntries(
    Object.entries(data ?? {}).filter(
      (entry): entry is [string, string] => typeof entry[1] === "string",
    ),
  )
}
