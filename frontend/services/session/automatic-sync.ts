import { focusManager, onlineManager } from "@tanstack/react-query"

import type { Adapters } from "@/services/device/adapters"

import type { AccountScope } from "./account-scope"
import { refreshSession } from "./session-refresh"

/**
 * Syncs now, on each return to the foreground and on each reconnection, until
 * the returned function is called.
 */
export function startAutomaticSync(
  scope: AccountScope,
  { appState, network }: Pick<Adapters, "appState" | "network">,
): () => void {
  function syncAccount() {
    void refreshSession(scope)
    void scope.editQueue.flush()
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
    scope.state.subscribe((state, previousState) => {
      const hasServerRecovered =
        state.isServerReachable && !previousState.isServerReachable
      if (hasServerRecovered || state.session !== previousState.session) {
        void scope.editQueue.flush()
      }
    }),
  ]

  focusManager.setFocused(appState.getStatus() !== "background")
  onlineManager.setOnline(network.isOnline())
  syncAccount()

  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
}
