import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { AccountRouteParams } from "./routes/account.routes"
import type { CardRouteParams } from "./routes/cards.routes"
import type { ContactRouteParams } from "./routes/contacts.routes"
import type { EnquiryRouteParams } from "./routes/enquiries.routes"
import type { ProfileRouteParams } from "./routes/profiles.routes"
import type { SupportRouteParams } from "./routes/support.routes"
import type { ToolRouteParams } from "./routes/tools.routes"

export type TabParams = {
  Home: undefined
  Cards: undefined
  Profiles: undefined
  Enquiries: undefined
  More: undefined
}

export type RootStackParams = {
  SignInFlow: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
} & AccountRouteParams &
  CardRouteParams &
  ContactRouteParams &
  EnquiryRouteParams &
  ProfileRouteParams &
  SupportRouteParams &
  ToolRouteParams

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>
