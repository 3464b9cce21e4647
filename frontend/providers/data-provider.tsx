import { QueryClientProvider } from "@tanstack/react-query"
import { Image } from "expo-image"
import { useEffect, useMemo, useState, type ReactNode } from "react"
import { useStore } from "zustand"

import type { HttpTransport } from "@/services/api/api-fetch"
import { DataContext } from "@/services/api/data-context"
import { startAutomaticSync } from "@/services/session/automatic-sync"
import { createSessionStore } from "@/services/session/session-store"

import { useAdapters } from "./adapters-provider"

type DataProviderProps = { http: HttpTransport; children: ReactNode }

/**
 * Renders nothing until the stored session and its cache are read, and
 * remounts `children` when the account changes.
 */
export function DataProvider({ http, children }: DataProviderProps) {
  const adapters = useAdapters()
  const [sessionStore] = useState(() => createSessionStore({ adapters, http }))
  const scope = useStore(sessionStore, (state) => state.scope)
  const endReason = useStore(sessionStore, (state) => state.endReason)

  useEffect(() => {
    void sessionStore.getState().restoreSession()
    return () => sessionStore.getState().scope?.close()
  }, [sessionStore])

  useEffect(
    () => (scope ? startAutomaticSync(scope, adapters, http) : undefined),
    [scope, adapters, http],
  )

  // The caches hold the account's private photos and exports.
  useEffect(() => {
    if (!endReason) return
    void Promise.allSettled([
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
      adapters.fileTransfer.removeCachedFiles(),
    ])
  }, [adapters, endReason])

  const value = useMemo(
    () => scope && { scope, sessionStore },
    [scope, sessionStore],
  )
  if (!value) return null

  return (
    <DataContext key={value.scope.accountId} value={value}>
      <QueryClientProvider client={value.scope.queryClient}>
        {children}
      </QueryClientProvider>
    </DataContext>
  )
}
