import type { ScreenMap } from "../screen-map"

export type SupportRouteParams = {
  Assistant: undefined
  Support: undefined
  NewSupportRequest: undefined
  SupportThread: { requestId: string }
  Orders: undefined
}

export const supportScreens: ScreenMap<SupportRouteParams> = {}
