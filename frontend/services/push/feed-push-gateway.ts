import type { HttpTransport } from "@/services/api/api-fetch"
import { createApiClient, unwrapResponse } from "@/services/api/client"
import type { Adapters } from "@/services/device/adapters"
import { readStoredSession } from "@/services/session/stored-session"

import {
  createPushDispatcher,
  type DispatcherAdapters,
} from "./push-dispatcher"
import type { PushGateway } from "./push-gateway"

type FeedAdapters = DispatcherAdapters &
  Pick<Adapters, "appState" | "backgroundTask" | "network" | "secureStorage">

type StoredCursor = { accountId: string; cursor: string }

const POLL_INTERVAL_MS = 3_000
const CURSOR_STORAGE_KEY = "notification-cursor"

/**
 * Reads the server's notification feed: on a timer while the app is open, and
 * in the background task otherwise. Call it while the bundle loads.
 */
export function createFeedPushGateway(
  adapters: FeedAdapters,
  http: HttpTransport,
): PushGateway {
  const { appState, backgroundTask, fileStorage, network } = adapters
  const { dispatchMessage, onMessage, setPrefs } =
    createPushDispatcher(adapters)
  let pollTimer: ReturnType<typeof setInterval> | undefined
  let activePoll: Promise<void> | undefined

  async function readCursor(accountId: string) {
    const json = await fileStorage.getItem(CURSOR_STORAGE_KEY)
    const stored = json ? (JSON.parse(json) as StoredCursor) : undefined
    return stored?.accountId === accountId ? stored.cursor : undefined
  }

  async function deliverNewMessages() {
    const session = await readStoredSession(adapters)
    if (!session) return

    const accountId = session.user.id
    const cursor = await readCursor(accountId)
    const apiClient = createApiClient({
      ...http,
      getToken: () => session.token,
    })
    const feed = await unwrapResponse(
      apiClient.GET("/notifications/feed", { params: { query: { cursor } } }),
    )
    if (feed.cursor === cursor) return

    // The owner can sign out while the request is in flight.
    if ((await readStoredSession(adapters))?.user.id !== accountId) return

    // The cursor is saved first, so an interruption cannot repeat a message.
    const nextCursor: StoredCursor = { accountId, cursor: feed.cursor }
    await fileStorage.setItem(CURSOR_STORAGE_KEY, JSON.stringify(nextCursor))
    for (const message of feed.items) await dispatchMessage(message)
  }

  // The timer and the background task share one poll, and so one cursor.
  function pollFeed() {
    activePoll ??= deliverNewMessages().finally(() => {
      activePoll = undefined
    })
    return activePoll
  }

  function pollInForeground() {
    if (appState.getStatus() === "background" || !network.isOnline()) return
    // The next poll repeats a failed request with the same cursor.
    pollFeed().catch(() => undefined)
  }

  backgroundTask.define(pollFeed)

  return {
    onMessage,
    setPrefs,

    async register() {
      pollTimer ??= setInterval(pollInForeground, POLL_INTERVAL_MS)
      pollInForeground()
      await backgroundTask.register()
    },

    async unregister() {
      clearInterval(pollTimer)
      pollTimer = undefined
      await Promise.all([
        backgroundTask.unregister(),
        fileStorage.removeItem(CURSOR_STORAGE_KEY),
        adapters.localNotifications.dismissAll(),
      ])
    },
  }
}
