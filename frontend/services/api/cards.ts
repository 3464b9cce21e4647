import type { Destination } from "@rules/destination"
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import {
  useRecordEdits,
  useSyncedRecords,
} from "@/services/sync/synced-records"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { ApiError } from "./errors"
import { queryKeys } from "./query-keys"

export type Card = Schemas["Card"] & { isPending?: true }

export type UnassignedCard = Schemas["UnassignedCard"]

type NewCard = Destination & { code: string; name: string }

/** The owner's cards with pending edits applied. */
export function useCards() {
  const { records, error, refetch } = useSyncedRecords("cards")
  return { data: records, error, refetch }
}

/** Returns a function that reloads the cards with their taps and history. */
export function useCardsRefresh() {
  const queryClient = useQueryClient()
  return () =>
    Promise.all(
      [queryKeys.cards, queryKeys.menus, queryKeys.allInsights].map(
        (queryKey) => queryClient.invalidateQueries({ queryKey }),
      ),
    )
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
    mutationFn: async (body: NewCard) => {
      try {
        return await unwrapResponse(apiClient.POST("/cards", { body }))
      } catch (error) {
        if (!(error instanceof ApiError && error.code === "owned_self"))
          throw error
        // An earlier attempt claimed the card, but its response was lost.
        const { items } = await unwrapResponse(apiClient.GET("/cards"))
        const card = items.find(({ code }) => code === body.code)
        if (!card) throw error
        return card
      }
    },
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
