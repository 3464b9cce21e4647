import { useQueryClient, type QueryKey } from "@tanstack/react-query"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "@/components/toast"
import { describeNotification } from "@/lib/notification-text"
import { useAdapters } from "@/providers/adapters-provider"
import { useCurrentUser } from "@/services/api/account"
import { useAccountStorage } from "@/services/api/data-context"
import { useProfiles } from "@/services/api/profiles"
import { queryKeys } from "@/services/api/query-keys"
import { useNotificationPermission } from "@/services/push/notification-permission"
import type { PushMessage } from "@/services/push/push-gateway"
import { readStoredSession } from "@/services/session/stored-session"
import { useAppLock } from "@/store/app-lock-store"

import { useOpenNotification } from "./use-open-notification"

const PERMISSION_REQUESTED_KEY = "notification-permission-requested"

const STALE_QUERY_KEY_BY_TYPE: Record<PushMessage["type"], QueryKey> = {
  new_enquiry: queryKeys.enquiries,
  taps_digest: queryKeys.allInsights,
  order_update: queryKeys.orders,
  membership_reminder: queryKeys.membership,
  membership_updated: queryKeys.membership,
  support_reply: queryKeys.supportRequests,
  support_closed: queryKeys.supportRequests,
  card_suspended: queryKeys.cards,
  card_restored: queryKeys.cards,
  card_released: queryKeys.cards,
  profile_suspended: queryKeys.profiles,
  profile_restored: queryKeys.profiles,
}

function usePushRegistration() {
  const adapters = useAdapters()
  const { notifPrefs } = useCurrentUser()

  useEffect(() => adapters.push.setPrefs(notifPrefs), [adapters, notifPrefs])

  useEffect(() => {
    void adapters.push.register()
    return () => {
      // Android also unmounts the app when it destroys the activity, and
      // background delivery must outlive that.
      void readStoredSession(adapters).then((session) =>
        session ? undefined : adapters.push.unregister(),
      )
    }
  }, [adapters])
}

function usePushMessageHandler() {
  const { t } = useTranslation()
  const toast = useToast()
  const queryClient = useQueryClient()
  const { push } = useAdapters()
  const { status } = useNotificationPermission()

  useEffect(
    () =>
      push.onMessage((message) => {
        const staleKey = STALE_QUERY_KEY_BY_TYPE[message.type]
        void queryClient.invalidateQueries({ queryKey: staleKey })
        void queryClient.invalidateQueries({
          queryKey: queryKeys.notifications,
        })
        // Without the permission, the system shows no banner.
        if (status !== "granted") {
          toast.showInfo(describeNotification(message, t).title)
        }
      }),
    [push, queryClient, status, t, toast],
  )
}

/** Asks once, when a published profile first makes an enquiry possible. */
function useFirstPermissionRequest() {
  const storage = useAccountStorage()
  const { status, requestPermission } = useNotificationPermission()
  const { data: profiles } = useProfiles()
  const isLocked = useAppLock((state) => state.isLocked)
  const isDue =
    !isLocked &&
    status === "requestable" &&
    profiles?.some(({ published }) => published)

  useEffect(() => {
    async function requestPermissionOnce() {
      if (await storage.getItem(PERMISSION_REQUESTED_KEY)) return
      await storage.setItem(PERMISSION_REQUESTED_KEY, "true")
      requestPermission()
    }
    if (isDue) void requestPermissionOnce()
  }, [isDue, requestPermission, storage])
}

/** Connects the PushGateway to the app for as long as an owner is signed in. */
export function usePushNotifications() {
  const { localNotifications } = useAdapters()
  const openNotification = useOpenNotification()

  usePushRegistration()
  usePushMessageHandler()
  useFirstPermissionRequest()
  useEffect(
    () => localNotifications.subscribeToPresses(openNotification),
    [localNotifications, openNotification],
  )
}
