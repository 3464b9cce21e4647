import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { queryKeys } from "./query-keys"

const REFETCH_INTERVAL_MS = 60_000

export const INSIGHTS_RANGES = [7, 30, 90] as const

export type InsightsRange = (typeof INSIGHTS_RANGES)[number]
export type Insights = Schemas["Insights"]

/** Refetches each time its screen comes into view, and while it stays there. */
export function useInsights(range: InsightsRange) {
  const apiClient = useApiClient()
  const isScreenFocused = useIsFocused()

  return useQuery({
    queryKey: queryKeys.insights(range),
    queryFn: () =>
      unwrapResponse(
        apiClient.GET("/insights", {
          params: { query: { range: `${range}` } },
        }),
      ),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: isScreenFocused,
  })
}
