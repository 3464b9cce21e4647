import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import type { ScrollView } from "react-native"

import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { Skeleton } from "@/components/skeleton"
import type { ScreenProps } from "@/navigation/route-params"
import { useIsOffline } from "@/services/api/data-context"
import { useEnquiry, useMarkEnquiryRead } from "@/services/api/enquiries"
import { useAppLock } from "@/store/app-lock-store"

import { CustomerSummary } from "./customer-summary"
import { EnquiryStateButton } from "./enquiry-state-button"
import { EnquiryThread } from "./enquiry-thread"
import { ForwardReplySheet } from "./forward-reply-sheet"
import { ReplyComposer } from "./reply-composer"

function DetailSkeleton() {
  return (
    <>
      <Skeleton className="h-40 rounded-card" />
      <Skeleton className="h-24 w-4/5 rounded-card" />
    </>
  )
}

export function EnquiryDetailScreen({ route }: ScreenProps<"EnquiryDetail">) {
  const { enquiryId } = route.params
  const { t } = useTranslation()
  const query = useEnquiry(enquiryId)
  const scrollRef = useRef<ScrollView>(null)
  const [forwardedText, setForwardedText] = useState<string | null>(null)

  const { mutate: markRead } = useMarkEnquiryRead(enquiryId)
  const isOffline = useIsOffline()
  const isUnread = query.data?.readAt === null
  // A pressed notification opens this screen underneath the app lock.
  const isLocked = useAppLock((state) => state.isLocked)
  useEffect(() => {
    if (isUnread && !isOffline && !isLocked) markRead()
  }, [isUnread, isOffline, isLocked, markRead])

  function closeForwardSheet() {
    setForwardedText(null)
    scrollRef.current?.scrollToEnd()
  }

  return (
    <Screen
      title={t("enquiries.detail.title")}
      headerAction={query.data && <EnquiryStateButton enquiry={query.data} />}
      scrollRef={scrollRef}
      onRefresh={() => query.refetch()}
      footer={
        query.data && (
          <ReplyComposer enquiryId={enquiryId} onReplied={setForwardedText} />
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(enquiry) => (
          <>
            <CustomerSummary enquiry={enquiry} />
            <EnquiryThread enquiry={enquiry} onForward={setForwardedText} />
            {forwardedText && (
              <ForwardReplySheet
                enquiry={enquiry}
                replyText={forwardedText}
                onClose={closeForwardSheet}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  )
}
