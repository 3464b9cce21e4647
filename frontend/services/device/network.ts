import NetInfo from "@react-native-community/netinfo"
import { createStore } from "zustand/vanilla"
import type { NetworkAdapter } from "./types/system"

export function createNetworkAdapter(): NetworkAdapter {
  // Requests to the app's own server show whether it is reachable, so
  // NetInfo's probe of a third-party host stays off.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  const isOnlineStore = createStore<boolean>(() => true)
  NetInfo.addEventListener(({ isConnected }) => {
    isOnlineStore.setState(isConnected !== false)
  })

  return {
    isOnline: isOnlineStore.getState,
    subscribe: (listener) =>
      isOnlineStore.subscribe((isOnline) => listener(isOnline)),
  }
}
