import type { NotificationPreferences } from "@rules/notification-preferences"
import { PREFERENCE_KEY_BY_NOTIFICATION_TYPE } from "@rules/notification-types"

import { describeNotification } from "@/lib/notification-text"
import type { Adapters } from "@/services/device/adapters"
import { createI18n, readLanguage } from "@/services/i18n"

import type { PushGateway, PushMessage } from "./push-gateway"

export type DispatcherAdapters = Pick<
  Adapters,
  "fileStorage" | "locale" | "localNotifications"
>

type PushDispatcher = Pick<PushGateway, "onMessage" | "setPrefs"> & {
  dispatchMessage: (message: PushMessage) => Promise<void>
}

/**
 * The part of a PushGateway that does not depend on where messages come from.
 * It needs no mounted component, because a background launch has none.
 */
export function createPushDispatcher(
  adapters: DispatcherAdapters,
): PushDispatcher {
  const listeners = new Set<(message: PushMessage) => void>()
  let preferences: Partial<NotificationPreferences> = {}

  async function dispatchMessage(message: PushMessage) {
    const preferenceKey = PREFERENCE_KEY_BY_NOTIFICATION_TYPE[message.type]
    if (preferenceKey && preferences[preferenceKey] === false) return
    listeners.forEach((listener) => listener(message))

    const { localNotifications } = adapters
    if ((await localNotifications.getPermission()) !== "granted") return

    const { t } = createI18n(await readLanguage(adapters))
    const channelId = preferenceKey ?? "account"
    await localNotifications.show({
      id: message.id,
      channel: {
        id: channelId,
        name: t(`notifications.channels.${channelId}`),
      },
      ...describeNotification(message, t),
      data: { type: message.type, subjectId: message.subjectId ?? "" },
    })
  }

  return {
    dispatchMessage,
    onMessage(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    setPrefs(newPreferences) {
      preferences = newPreferences
    },
  }
}
