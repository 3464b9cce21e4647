import type { Destination } from "@rules/destination"
import type { TimeWindow } from "@rules/time-windows"
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import {
  useRecordEdits,
  useSyncedRecords,
} from "@/services/sync/synced-records"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { queryKeys } from "./query-keys"

export type Card = Schemas["Card"] & { isPending?: true }

export type NewCard = Destination & {
  code: string
  name: string
  timeWindows: TimeWindow[]
}

/** The owner's cards with pending edits applied. */
export function useCards() {
  const { records, error, refetch } = useSyncedRecords("cards")
  return { data: records, error, refetch }
}

export function useCardHistory(cardId: string) {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: queryKeys.cardHistory(cardId),
    queryFn: () =>
      unwrapResponse(
        apiClient.GET("/cards/{id}/history", {
          params: { path: { id: cardId } },
        }),
      ),
    select: (page) => page.items,
  })
}

/** Checks that a code is unassigned. It saves nothing and counts no tap. */
export function useCardCodeLookup() {
  const apiClient = useApiClient()
  return useMutation({
    mutationFn: (code: string) =>
      unwrapResponse(apiClient.POST("/cards/activate", { body: { code } })),
  })
}

export function useCardActivation() {
  const apiClient = useApiClient()
  const { storeServerRecord } = useRecordEdits("cards")
  return useMutation({
    mutationFn: (body: NewCard) =>
      unwrapResponse(apiClient.POST("/cards", { body })),
    onSuccess: (card) => storeServerRecord(card),
  })
}

export function useCardRelease() {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  const { removeServerRecord } = useRecordEdits("cards")
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        apiClient.POST("/cards/{id}/release", { params: { path: { id } } }),
      ),
    onSuccess: (_response, id) => {
      removeServerRecord(id)
      void queryClient.invalidateQueries({ queryKey: queryKeys.allInsights })
    },
  })
}
