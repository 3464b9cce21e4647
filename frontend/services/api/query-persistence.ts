import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import type { Query, QueryClient } from "@tanstack/react-query"
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client"

import type { KeyValueStorage } from "@/services/device/types/storage"

const MAX_QUERY_AGE_MS = 90 * 24 * 60 * 60_000

// The default keeps only successful queries, which would discard the last
// synced data as soon as a refetch fails.
function shouldPersistQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS
  )
}

/** Stores each query as successful and stale, so a launch refetches it. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map(
    ({ queryKey, queryHash, queryType, meta, state }) => ({
      queryKey,
      queryHash,
      queryType,
      meta,
      state: {
        ...state,
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }),
  )
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

/** Restores the cache, then saves it until the returned function is called. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: "query-cache",
    serialize: serializeClient,
  })
  // The library removes an unreadable cache before it rejects.
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
  }).catch(() => undefined)

  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  })
}
