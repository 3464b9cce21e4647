import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query"
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client"

import type { KeyValueStorage } from "@/services/device/types/storage"

const SAVE_INTERVAL_MS = 1000
const MAX_PERSISTED_PAGE_COUNT = 4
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

/** Scrolling far into a paged list must not make every later save slow. */
function keepFirstPages(data: unknown): InfiniteData<unknown> {
  const { pages, pageParams } = data as InfiniteData<unknown>
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  }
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
        data:
          queryType === "infinite" ? keepFirstPages(state.data) : state.data,
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }),
  )
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

type QueryPersistence = { saveNow: () => Promise<void>; stop: () => void }

/** Restores the cache, then saves it at most once a second. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<QueryPersistence> {
  const createOptions = (throttleTime: number) => ({
    queryClient,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    persister: createAsyncStoragePersister({
      storage,
      key: "query-cache",
      serialize: serializeClient,
      throttleTime,
    }),
  })
  const throttledOptions = createOptions(SAVE_INTERVAL_MS)
  const immediateOptions = createOptions(0)

  // The library removes an unreadable cache before it rejects.
  await persistQueryClientRestore(throttledOptions).catch(() => undefined)

  return {
    saveNow: () => persistQueryClientSave(immediateOptions),
    stop: persistQueryClientSubscribe(throttledOptions),
  }
}
