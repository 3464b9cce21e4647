import type { PermissionAdapter } from "./permission"
import type { Unsubscribe } from "./system"

/** An Android channel. `name` appears in the system settings. */
export type NotificationChannel = { id: string; name: string }

export type NotificationData = Record<string, string>

export type LocalNotification = {
  /** A second notification with the same id replaces the first. */
  id: string
  channel: NotificationChannel
  title: string
  body: string
  data: NotificationData
}

export type LocalNotificationsAdapter = PermissionAdapter & {
  /** Shows it at once, in the foreground too. Needs the permission. */
  show: (notification: LocalNotification) => Promise<void>
  dismissAll: () => Promise<void>
  /** Also reports, once, the press that launched the app. */
  subscribeToPresses: (
    listener: (data: NotificationData) => void,
  ) => Unsubscribe
}

/** One periodic task, which the system runs at most every 15 minutes. */
export type BackgroundTaskAdapter = {
  /** Call while the bundle loads: a background launch mounts no component. */
  define: (task: () => Promise<void>) => void
  register: () => Promise<void>
  unregister: () => Promise<void>
}
