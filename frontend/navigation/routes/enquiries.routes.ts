import type { ScreenMap } from "../screen-map"

export type EnquiryRouteParams = {
  EnquiryDetail: { enquiryId: string }
  Notifications: undefined
}

export const enquiryScreens: ScreenMap<EnquiryRouteParams> = {}
