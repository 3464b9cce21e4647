import { useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { EmptyState } from "@/components/empty-state"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { Skeleton, SkeletonGroup } from "@/components/skeleton"
import { useRefreshControl } from "@/components/use-refresh-control"
import type { ScreenProps } from "@/navigation/route-params"
import { useIsOffline } from "@/services/api/data-context"
import {
  useSupportReadReceipt,
  useSupportRequests,
} from "@/services/api/support"
import { SupportMessages } from "./support-messages"
import { SupportReplyComposer } from "./support-reply-composer"

// Replies also arrive for an owner who has turned their notifications off.
const POLL_INTERVAL_MS = 20_000

function ThreadSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-20 rounded-card" />
      <Skeleton className="h-24 w-4/5 self-end rounded-card" />
      <Skeleton className="h-28 w-4/5 rounded-card" />
    </SkeletonGroup>
  )
}

export function SupportThreadScreen({ route }: ScreenProps<"SupportThread">) {
  const { requestId } = route.params
  const { t } = useTranslation()
  const query = useSupportRequests({ refetchInterval: POLL_INTERVAL_MS })
  const request = query.data?.find(({ id }) => id === requestId)
  const refreshControl = useRefreshControl(() => query.refetch())
  const scrollRef = useRef<ScrollView>(null)
  const scrolledReplyCount = useRef(0)

  const { mutate: markRead } = useSupportReadReceipt(requestId)
  const isOffline = useIsOffline()
  const isUnread = Boolean(request?.unreadReplyCount)
  const replyCount = request?.replies.length ?? 0
  useEffect(() => {
    if (isUnread && !isOffline) markRead(replyCount)
  }, [isUnread, isOffline, replyCount, markRead])

  function scrollToNewReply() {
    if (scrolledReplyCount.current === replyCount) return
    scrolledReplyCount.current = replyCount
    scrollRef.current?.scrollToEnd()
  }

  // A cached list that lacks the request may only be out of date.
  const isMissing = !request && query.isSuccess && !query.isFetching

  return (
    <Screen
      title={
        request
          ? t("support.thread.title", { number: request.number })
          : t("support.title")
      }
      isScrollable={false}
      footer={request && <SupportReplyComposer requestId={requestId} />}
    >
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 p-4"
        onContentSizeChange={scrollToNewReply}
        // Keeps the last reply in view when the keyboard shortens the list.
        onLayout={() => replyCount > 0 && scrollRef.current?.scrollToEnd()}
      >
        {isMissing ? (
          <EmptyState
            illustration="search"
            title={t("support.thread.notFoundTitle")}
            message={t("support.thread.notFoundMessage")}
          />
        ) : (
          <QueryState
            query={{
              data: request,
              error: query.error,
              refetch: query.refetch,
            }}
            skeleton={<ThreadSkeleton />}
          >
            {(loadedRequest) => <SupportMessages request={loadedRequest} />}
          </QueryState>
        )}
      </ScrollView>
    </Screen>
  )
}
