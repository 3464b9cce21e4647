import { QueryClient } from "@tanstack/react-query"

import { isTransientError } from "./errors"

const STALE_TIME_MS = 30_000
const RETRY_INTERVAL_MS = 15_000

// With networkMode "always", an offline request fails at once instead of
// pausing, so a screen without cached data shows an error and not a skeleton.
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: STALE_TIME_MS,
        // Screens that are not open still need their data when offline.
        gcTime: Infinity,
        retry: false,
        refetchOnReconnect: "always",
        refetchInterval: ({ state }) =>
          state.error && isTransientError(state.error)
            ? RETRY_INTERVAL_MS
            : false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  })
}
