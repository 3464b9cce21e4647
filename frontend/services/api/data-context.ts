import { createContext, useContext, useMemo } from "react"
import { useStore } from "zustand"

import type { KeyValueStorage } from "@/services/device/types/storage"
import type { AccountScope } from "@/services/session/account-scope"
import type { SessionStore } from "@/services/session/session-store"

import type { ApiClient } from "./client"

type DataContextValue = {
  scope: AccountScope
  sessionStore: SessionStore
}

export const DataContext = createContext<DataContextValue | null>(null)

export function useDataContext(): DataContextValue {
  const value = useContext(DataContext)
  if (!value) throw new Error("useDataContext requires a DataProvider ancestor")
  return value
}

export function useApiClient(): ApiClient {
  return useDataContext().scope.apiClient
}

/** For requests that bypass the client: uploads, downloads and images. */
export function useApiAccess(): { baseUrl: string; token: string } {
  const { baseUrl, state } = useDataContext().scope
  const token = useStore(state, ({ session }) => session?.token ?? "")
  return useMemo(() => ({ baseUrl, token }), [baseUrl, token])
}

/** True without a network, and while the last request went unanswered. */
export function useIsOffline(): boolean {
  return useStore(
    useDataContext().scope.state,
    ({ isOnline, isServerReachable }) => !isOnline || !isServerReachable,
  )
}

/** Files of the signed-in account. Signing out removes them. */
export function useAccountStorage(): KeyValueStorage {
  return useDataContext().scope.storage
}
