import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { useIdempotencyKey } from "./idempotency-key"
import { queryKeys } from "./query-keys"

export type SupportRequest = Schemas["SupportRequest"]
export type NewSupportRequest = Schemas["NewSupportRequest"]

/** Most recently changed first. Each request includes its replies. */
export function useSupportRequests(options?: { refetchInterval: number }) {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: queryKeys.supportRequests,
    queryFn: async () =>
      (await unwrapResponse(apiClient.GET("/support"))).items,
    ...options,
  })
}

export function useUnreadSupportReplyCount(): number {
  const { data: requests = [] } = useSupportRequests()
  return requests.reduce((sum, request) => sum + request.unreadReplyCount, 0)
}

function useSupportCacheUpdate() {
  const queryClient = useQueryClient()
  const queryKey = queryKeys.supportRequests
  return async (request: SupportRequest) => {
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData<SupportRequest[]>(queryKey, (requests = []) =>
      [request, ...requests.filter(({ id }) => id !== request.id)].sort(
        (a, b) => b.updatedAt.localeCompare(a.updatedAt),
      ),
    )
    void queryClient.invalidateQueries({ queryKey })
  }
}

export function useSupportRequestCreation() {
  const apiClient = useApiClient()
  const idempotencyKey = useIdempotencyKey()
  return useMutation({
    mutationFn: (body: NewSupportRequest) =>
      unwrapResponse(
        apiClient.POST("/support", {
          body,
          headers: idempotencyKey.getHeaders(body),
        }),
      ),
    onSuccess: useSupportCacheUpdate(),
  })
}

export function useSupportReply(id: string) {
  const apiClient = useApiClient()
  const idempotencyKey = useIdempotencyKey()
  const updateCache = useSupportCacheUpdate()
  return useMutation({
    mutationFn: (text: string) =>
      unwrapResponse(
        apiClient.POST("/support/{id}/replies", {
          params: { path: { id } },
          body: { text },
          headers: idempotencyKey.getHeaders({ text }),
        }),
      ),
    onSuccess: (request) => {
      idempotencyKey.reset()
      return updateCache(request)
    },
  })
}

export function useSupportReadReceipt(id: string) {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  const updateCache = useSupportCacheUpdate()
  return useMutation({
    mutationFn: (replyCount: number) =>
      unwrapResponse(
        apiClient.POST("/support/{id}/read", {
          params: { path: { id } },
          body: { replyCount },
        }),
      ),
    onSuccess: (request) => {
      // The server also marks the request's notifications as read.
      void queryClient.invalidateQueries({ queryKey: queryKeys.notifications })
      return updateCache(request)
    },
  })
}

export function useSupportRequestClosure(id: string) {
  const apiClient = useApiClient()
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        apiClient.POST("/support/{id}/close", { params: { path: { id } } }),
      ),
    onSuccess: useSupportCacheUpdate(),
  })
}
