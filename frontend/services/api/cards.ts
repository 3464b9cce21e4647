import type { Destination } from "@rules/destination"
import {
  useInfiniteQuery,
  useIsFetching,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query"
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

const CARD_LIST_FILTER = { queryKey: queryKeys.cards, exact: true }

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}

/** The owner's cards with pending edits applied. */
export function useCards() {
  const { records, error, refetch } = useSyncedRecords("cards")
  return { data: records, error, refetch }
}

export function useIsFetchingCards(): boolean {
  return useIsFetching(CARD_LIST_FILTER) > 0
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
  return useInfiniteQuery({
    queryKey: queryKeys.cardHistory(cardId),
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        apiClient.GET("/cards/{id}/history", {
          params: {
            path: { id: cardId },
            query: { cursor: pageParam || undefined },
          },
        }),
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  })
}

/** Checks that a code is unassigned. It saves nothing and counts no tap. */
export function useCardCodeLookup() {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (code: string) =>
      unwrapResponse(apiClient.POST("/cards/activate", { body: { code } })),
    onError: (error) => {
      // The cached list lacks a card that was activated on another phone.
      if (hasErrorCode(error, "owned_self")) {
        void queryClient.invalidateQueries(CARD_LIST_FILTER)
      }
    },
  })
}

/** After a lost response, resolves to the card as that attempt saved it. */
export function useCardActivation() {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  const { storeServerRecord } = useRecordEdits("cards")
  return useMutation({
    mutationFn: async (body: NewCard) => {
      try {
        return await unwrapResponse(apiClient.POST("/cards", { body }))
      } catch (error) {
        if (!hasErrorCode(error, "owned_self")) throw error
        const { items } = await unwrapResponse(apiClient.GET("/cards"))
        const card = items.find(({ code }) => code === body.code)
        if (!card) throw error
        return card
      }
    },
    onSuccess: (card) => storeServerRecord(card),
    // The server may have activated the card without its response arriving.
    onError: () => void queryClient.invalidateQueries(CARD_LIST_FILTER),
  })
}

export function useCardRelease() {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  const { removeServerRecord } = useRecordEdits("cards")
  return useMutation({
    mutationFn: async (id: string) => {
      try {
        await apiClient.POST("/cards/{id}/release", {
          params: { path: { id } },
        })
      } catch (error) {
        // A retry after a lost response finds the card already released.
        if (!hasErrorCode(error, "not_found")) throw error
      }
    },
    onSuccess: (_response, id) => {
      removeServerRecord(id)
      void queryClient.invalidateQueries({ queryKey: queryKeys.allInsights })
    },
  })
}
