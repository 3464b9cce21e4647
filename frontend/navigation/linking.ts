import type { LinkingOptions } from "@react-navigation/native"
import type { RootStackParams } from "./route-params"

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ["tapsetu://"],
  // The sign-in browser session consumes its own callback.
  filter: (url) => !url.startsWith("tapsetu://auth/"),
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: "",
          Cards: "cards",
          Profiles: "profiles",
          Enquiries: "enquiries",
          More: "more",
        },
      },
      ActivateCard: "activate",
      CardDetail: "cards/:cardId",
      CheckCards: "check-cards",
      Insights: "insights",
      ProfileEditor: "edit-profile",
      ProfilePreview: "profiles/:profileId/preview",
      ShareProfile: "profiles/:profileId/share",
      ShowMode: "profiles/:profileId/show",
      EnquiryDetail: "enquiries/:enquiryId",
      Notifications: "notifications",
      Contacts: "contacts",
      Tools: "tools",
      ScanQr: "tools/scan",
      ReadTag: "tools/read",
      WriteTag: "tools/write",
      LockTag: "tools/lock",
      Assistant: "assistant",
      Support: "support",
      NewSupportRequest: "support/new",
      SupportThread: "support/:requestId",
      Orders: "orders",
      Settings: "settings",
      Language: "settings/language",
      DeleteAccount: "settings/delete-account",
      Privacy: "privacy",
    },
  },
}
