import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from "@tanstack/react-query"
import { useEffect } from "react"

import { unwrapResponse } from "./client"
import { useApiClient } from "./data-context"
import {
  findListedEnquiry,
  invalidateListsOnArrival,
  storeEnquiry,
  trimEnquiryList,
  type Enquiry,
  type EnquiryFilter,
} from "./enquiry-cache"
import { useIdempotencyKey } from "./idempotency-key"
import { queryKeys } from "./query-keys"

// With enquiry alerts off, no notification announces a new enquiry.
const SUMMARY_REFETCH_INTERVAL_MS = 30_000

function flattenPages({ pages }: InfiniteData<{ items: Enquiry[] }>) {
  return pages.flatMap((page) => page.items)
}

/** The unread count, the unanswered count and the time of the latest. */
export function useEnquirySummary() {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: queryKeys.unreadEnquiryCount,
    queryFn: async ({ client }) => {
      const summary = await unwrapResponse(apiClient.GET("/enquiries/summary"))
      invalidateListsOnArrival(client, summary)
      return summary
    },
    refetchInterval: SUMMARY_REFETCH_INTERVAL_MS,
  })
}

export function useEnquiries(filter: EnquiryFilter) {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  // Declared first, so that it runs before the query's fetch on mount.
  useEffect(() => trimEnquiryList(queryClient, filter), [queryClient, filter])

  const state = filter === "all" ? undefined : filter
  return useInfiniteQuery({
    queryKey: queryKeys.enquiryList(filter),
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        apiClient.GET("/enquiries", {
          params: { query: { state, cursor: pageParam || undefined } },
        }),
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  })
}

/** Starts from the copy in a cached list, so it also opens offline. */
export function useEnquiry(id: string) {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  return useQuery({
    queryKey: queryKeys.enquiry(id),
    queryFn: () =>
      unwrapResponse(
        apiClient.GET("/enquiries/{id}", { params: { path: { id } } }),
      ),
    initialData: () => findListedEnquiry(queryClient, id),
    staleTime: 0,
  })
}

function useEnquiryMutation<Input = void>(
  sendRequest: (input: Input) => Promise<{ data?: Enquiry }>,
) {
  const queryClient = useQueryClient()
  return useMutation({
    // Serial, so that an earlier response cannot replace a later one.
    scope: { id: "enquiries" },
    mutationFn: (input: Input) => unwrapResponse(sendRequest(input)),
    onSuccess: (enquiry) => storeEnquiry(queryClient, enquiry),
  })
}

export function useMarkEnquiryRead(id: string) {
  const apiClient = useApiClient()
  return useEnquiryMutation(() =>
    apiClient.POST("/enquiries/{id}/read", { params: { path: { id } } }),
  )
}

export function useSetEnquiryState(id: string) {
  const apiClient = useApiClient()
  return useEnquiryMutation((state: "closed" | "open") =>
    apiClient.PATCH("/enquiries/{id}", {
      params: { path: { id } },
      body: { state },
    }),
  )
}

export function useReplyToEnquiry(id: string) {
  const apiClient = useApiClient()
  const idempotencyKey = useIdempotencyKey()

  return useEnquiryMutation(async (text: string) => {
    const response = await apiClient.POST("/enquiries/{id}/replies", {
      params: { path: { id } },
      body: { text },
      headers: idempotencyKey.getHeaders({ text }),
    })
    idempotencyKey.reset()
    return response
  })
}
