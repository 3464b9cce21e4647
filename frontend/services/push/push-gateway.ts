import type { NotificationPreferences } from "@rules/notification-preferences"

import type { Schemas } from "@/services/api/client"
import type { Unsubscribe } from "@/services/device/types/system"

export type PushMessage = Schemas["Notification"]

/** Delivers the signed-in owner's notifications to the tray and to the app. */
export type PushGateway = {
  /** Starts delivery. Idempotent. */
  register: () => Promise<void>
  /** Stops delivery and clears the tray. */
  unregister: () => Promise<void>
  /** Calls `listener` once for each message that the preferences allow. */
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe
  setPrefs: (preferences: Partial<NotificationPreferences>) => void
}
