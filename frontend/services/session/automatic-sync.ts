import { focusManager, onlineManager } from "@tanstack/react-query"

import type { Adapters } from "@/services/device/adapters"

import type { AccountScope } from "./account-scope"
import { refreshSession } from "./session-refresh"

const PROBE_INTERVAL_MS = 15_000

/**
 * Syncs now, on each return to the foreground and on each reconnection, until
 * the returned function is called.
 */
export function startAutomaticSync(
  scope: AccountScope,
  { appState, network }: Pick<Adapters, "appState" | "network">,
): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined

  function syncAccount() {
    void refreshSession(scope)
    void scope.editQueue.flush()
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
