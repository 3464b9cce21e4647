import { AssistantScreen } from "@/screens/assistant/assistant-screen"
import { OrdersScreen } from "@/screens/orders/orders-screen"
import { NewSupportRequestScreen } from "@/screens/support/new-support-request-screen"
import { SupportScreen } from "@/screens/support/support-screen"
import { SupportThreadScreen } from "@/screens/support/support-thread-screen"
import type { NewSupportRequest } from "@/services/api/support"
import type { ScreenMap } from "../screen-map"

type NewSupportRequestParams = Partial<
  Pick<NewSupportRequest, "category" | "subject">
> & {
  /** Fills the form from the assistant's chat and attaches its transcript. */
  includesChat?: boolean
}

export type SupportRouteParams = {
  Assistant: undefined
  Support: undefined
  NewSupportRequest: NewSupportRequestParams | undefined
  SupportThread: { requestId: string }
  Orders: undefined
}

export const supportScreens: ScreenMap<SupportRouteParams> = {
  Assistant: AssistantScreen,
  Support: SupportScreen,
  NewSupportRequest: NewSupportRequestScreen,
  SupportThread: SupportThreadScreen,
  Orders: OrdersScreen,
}
