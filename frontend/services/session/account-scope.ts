import { replaceEqualDeep, type QueryClient } from "@tanstack/react-query"
import { createStore, type StoreApi } from "zustand"

import type { ApiFetchOptions, HttpTransport } from "@/services/api/api-fetch"
import { createApiClient, type ApiClient } from "@/services/api/client"
import { createQueryClient } from "@/services/api/query-client"
import { startQueryPersistence } from "@/services/api/query-persistence"
import type { Adapters } from "@/services/device/adapters"
import { openEditQueue, type EditQueue } from "@/services/sync/edit-queue"
import { createRecordApi, type RecordApi } from "@/services/sync/record-api"

import { createAccountStorage, type AccountStorage } from "./account-storage"
import { getSessionStage, type Session } from "./session"
import { writeStoredSession } from "./stored-session"

export type SessionDependencies = {
  adapters: Pick<Adapters, "secureStorage" | "fileStorage" | "network">
  http: HttpTransport
}

type AccountState = {
  session: Session | null
  isOnline: boolean
  isServerReachable: boolean
}

/**
 * Everything that holds one account's token or data. Each sign-in opens a new
 * scope, so a late response or a queued edit cannot reach another account.
 */
export type AccountScope = {
  accountId: string
  baseUrl: string
  state: StoreApi<AccountState>
  storage: AccountStorage
  apiClient: ApiClient
  recordApi: RecordApi
  queryClient: QueryClient
  editQueue: EditQueue
  updateSession: (changes: Partial<Session>) => Promise<void>
  close: () => void
}

const SIGNED_OUT_ACCOUNT_ID = "anonymous"

export async function openAccountScope(
  { adapters, http }: SessionDependencies,
  initialSession: Session | null,
  onUnauthorized: () => void,
): Promise<AccountScope> {
  let isClosed = false
  const accountId = initialSession?.user.id ?? SIGNED_OUT_ACCOUNT_ID
  const storage = createAccountStorage(adapters.fileStorage, accountId)
  const queryClient = createQueryClient()
  const state = createStore<AccountState>(() => ({
    session: initialSession,
    isOnline: adapters.network.isOnline(),
    isServerReachable: true,
  }))

  const fetchOptions: ApiFetchOptions = {
    ...http,
    getToken: () => state.getState().session?.token ?? null,
    isOnline: () => adapters.network.isOnline(),
    onUnauthorized: () => {
      if (!isClosed) onUnauthorized()
    },
    onReachabilityChange: (isServerReachable) =>
      state.setState({ isServerReachable }),
  }
  const recordApi = createRecordApi(fetchOptions)

  const queryPersistence = await startQueryPersistence(queryClient, storage)
  const editQueue = await openEditQueue({
    storage,
    recordApi,
    queryClient,
    saveCache: queryPersistence.saveNow,
    canSend: () =>
      adapters.network.isOnline() &&
      getSessionStage(state.getState().session) === "ready",
  })

  state.setState({ isOnline: adapters.network.isOnline() })
  const unsubscribeFromNetwork = adapters.network.subscribe((isOnline) =>
    state.setState({ isOnline, isServerReachable: true }),
  )

  async function updateSession(changes: Partial<Session>) {
    const { session } = state.getState()
    if (isClosed || !session) return
    state.setState({
      session: replaceEqualDeep(session, { ...session, ...changes }),
    })
    await writeStoredSession(adapters, changes)
  }

  function close() {
    isClosed = true
    unsubscribeFromNetwork()
    queryPersistence.stop()
    editQueue.close()
    storage.close()
  }

  return {
    accountId,
    baseUrl: http.baseUrl,
    state,
    storage,
    apiClient: createApiClient(fetchOptions),
    recordApi,
    queryClient,
    editQueue,
    updateSession,
    close,
  }
}
