import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query"

import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { queryKeys } from "./query-keys"

export type Notification = Schemas["Notification"]

const LIST_KEY = [...queryKeys.notifications, "list"]
const SUMMARY_KEY = [...queryKeys.notifications, "summary"]

export function useUnreadNotificationCount(): number {
  const apiClient = useApiClient()
  const { data } = useQuery({
    queryKey: SUMMARY_KEY,
    queryFn: () => unwrapResponse(apiClient.GET("/notifications/summary")),
  })
  return data?.unreadCount ?? 0
}

export function useNotifications() {
  const apiClient = useApiClient()
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        apiClient.GET("/notifications", {
          params: { query: { cursor: pageParam || undefined } },
        }),
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  })
}

export function useMarkNotificationsRead() {
  const apiClient = useApiClient()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (throughSequence: number) =>
      apiClient.POST("/notifications/read", { body: { throughSequence } }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: SUMMARY_KEY }),
        // The open list keeps its unread marks until it is next opened.
        queryClient.invalidateQueries({
          queryKey: LIST_KEY,
          refetchType: "none",
        }),
      ]),
  })
}
