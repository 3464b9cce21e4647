import { useSyncExternalStore } from "react"
import { useAdapters } from "@/providers/adapters-provider"
import type { AppStatus } from "@/services/device/types/system"

export function useAppStatus(): AppStatus {
  const { appState } = useAdapters()
  return useSyncExternalStore(appState.subscribe, appState.getStatus)
}
