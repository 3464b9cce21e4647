import { focusManager, onlineManager } from "@tanstack/react-query"

import type { HttpTransport } from "@/services/api/api-fetch"
import type { Adapters } from "@/services/device/adapters"

import type { AccountScope } from "./account-scope"
import { refreshSession } from "./session-refresh"
import { revokeQueuedToken } from "./token-revocation"

type SyncAdapters = Pick<Adapters, "appState" | "network" | "secureStorage">

const PROBE_INTERVAL_MS = 15_000

/**
 * Syncs now, on each return to the foreground and on each reconnection, until
 * the returned function is called.
 */
export function startAutomaticSync(
  scope: AccountScope,
  { appState, network, secureStorage }: SyncAdapters,
  http: HttpTransport,
): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined

  function syncAccount() {
    void refreshSession(scope)
    void scope.editQueue.flush()
    // The next sync repeats a failed revocation.
    if (network.isOnline()) {
      revokeQueuedToken(secureStorage, http).catch(() => undefined)
    }
  }

  // The system reports nothing when an unreachable server recovers.
  function handleReachabilityChange(isServerReachable: boolean) {
    clearInterval(probeTimer)
    if (isServerReachable) void scope.editQueue.flush()
    else
      probeTimer = setInterval(() => refreshSession(scope), PROBE_INTERVAL_MS)
  }

  const unsubscribeFunctions = [
    appState.subscribe((status) => {
      focusManager.setFocused(status !== "background")
      if (status === "active") syncAccount()
    }),
    network.subscribe((isOnline) => {
      onlineManager.setOnline(isOnline)
      if (isOnline) syncAccount()
    }),
    scope.state.subscribe(({ session, isServerReachable }, previousState) => {
      if (session !== previousState.session) void scope.editQueue.flush()
      if (isServerReachable !== previousState.isServerReachable) {
        handleReachabilityChange(isServerReachable)
      }
    }),
  ]

  focusManager.setFocused(appState.getStatus() !== "background")
  onlineManager.setOnline(network.isOnline())
  syncAccount()

  return () => {
    clearInterval(probeTimer)
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
  }
}
