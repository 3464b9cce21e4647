import { EnquiryDetailScreen } from "@/screens/enquiries/enquiry-detail-screen"
import { NotificationsScreen } from "@/screens/notifications/notifications-screen"
import type { ScreenMap } from "../screen-map"

export type EnquiryRouteParams = {
  EnquiryDetail: { enquiryId: string }
  Notifications: undefined
}

export const enquiryScreens: ScreenMap<EnquiryRouteParams> = {
  EnquiryDetail: EnquiryDetailScreen,
  Notifications: NotificationsScreen,
}
