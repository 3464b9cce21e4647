import { useNavigation } from "@react-navigation/native"
import { useCallback } from "react"

type NotificationTarget = { type?: string; subjectId?: string | null }

/** Returns a function that opens the screen that a notification is about. */
export function useOpenNotification() {
  const navigation = useNavigation()

  return useCallback(
    ({ type, subjectId }: NotificationTarget) => {
      const id = subjectId ?? ""
      switch (type) {
        case "new_enquiry":
          return navigation.navigate("EnquiryDetail", { enquiryId: id })
        case "taps_digest":
          return navigation.navigate("Insights")
        case "order_update":
        case "membership_reminder":
        case "membership_updated":
          return navigation.navigate("Orders")
        case "support_reply":
        case "support_closed":
          return navigation.navigate("SupportThread", { requestId: id })
        case "card_suspended":
        case "card_restored":
          return navigation.navigate("CardDetail", { cardId: id })
        case "card_released":
          return navigation.navigate("Tabs", { screen: "Cards" }, { pop: true })
        case "profile_suspended":
        case "profile_restored":
          return navigation.navigate(
            "Tabs",
            { screen: "Profiles" },
            { pop: true },
          )
        default:
          return navigation.navigate("Notifications")
      }
    },
    [navigation],
  )
}
