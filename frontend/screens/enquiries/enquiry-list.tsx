import { useNavigation } from "@react-navigation/native"
import { useCallback, type ReactElement } from "react"

import { GroupedList } from "@/components/grouped-list"
import { NotificationPermissionNotice } from "@/components/notification-permission-notice"
import { QueryState } from "@/components/query-state"
import { ListSkeleton } from "@/components/skeleton"
import { useListPaging } from "@/components/use-list-paging"
import { useCurrentMinute } from "@/lib/use-current-minute"
import { useFormatters } from "@/lib/use-formatters"
import { useCurrentUser } from "@/services/api/account"
import { useEnquiries } from "@/services/api/enquiries"
import type { EnquiryFilter } from "@/services/api/enquiry-cache"
import { useNotificationPermission } from "@/services/push/notification-permission"

import { EnquiryRow } from "./enquiry-row"

type EnquiryListProps = { filter: EnquiryFilter; empty: ReactElement }

export function EnquiryList({ filter, empty }: EnquiryListProps) {
  const navigation = useNavigation()
  const { formatAge } = useFormatters()
  const currentMinute = useCurrentMinute()
  const query = useEnquiries(filter)
  const pagingProps = useListPaging(query)
  const { notifPrefs } = useCurrentUser()
  const { isPermissionMissing } = useNotificationPermission()

  const openEnquiry = useCallback(
    (enquiryId: string) => navigation.navigate("EnquiryDetail", { enquiryId }),
    [navigation],
  )

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={6} />} isPadded>
      {(enquiries) => (
        <GroupedList
          {...pagingProps}
          data={enquiries}
          extraData={currentMinute}
          keyExtractor={({ id }) => id}
          renderItem={(enquiry) => (
            <EnquiryRow
              enquiry={enquiry}
              ageText={formatAge(enquiry.createdAt)}
              onOpen={openEnquiry}
            />
          )}
          header={
            enquiries.length > 0 &&
            notifPrefs.newEnquiry &&
            isPermissionMissing && <NotificationPermissionNotice />
          }
          empty={empty}
        />
      )}
    </QueryState>
  )
}
