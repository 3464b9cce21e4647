import { useQuery } from "@tanstack/react-query"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { queryKeys } from "./query-keys"

export type Order = Schemas["Order"]

/** Newest first. */
export function useOrders() {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: queryKeys.orders,
    queryFn: async () => (await unwrapResponse(apiClient.GET("/orders"))).items,
  })
}
