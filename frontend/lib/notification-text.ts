import type { TFunction } from "i18next"

import type { Schemas } from "@/services/api/client"

import { createFormatters } from "./formatters"

type Notification = Schemas["Notification"]

type NotificationText = { title: string; body: string }

function describeTapsDigest(
  { data }: Extract<Notification, { type: "taps_digest" }>,
  t: TFunction,
): NotificationText {
  const { date, tapCount, topCardName, inactiveCardNames } = data
  const sentences = [
    topCardName &&
      t("notifications.tapsDigest.topCard", { cardName: topCardName }),
    inactiveCardNames.length > 0 &&
      t("notifications.tapsDigest.inactiveCards", {
        count: inactiveCardNames.length,
        cardNames: inactiveCardNames.join(", "),
      }),
  ]
  return {
    title: t("notifications.tapsDigest.title", {
      count: tapCount,
      date: createFormatters(t).formatDayAndMonth(date),
    }),
    body: sentences.filter(Boolean).join(" "),
  }
}

/** The text can appear on the lock screen, so it never quotes a customer. */
export function describeNotification(
  notification: Notification,
  t: TFunction,
): NotificationText {
  const { type, data } = notification
  switch (type) {
    case "new_enquiry":
      return {
        title: t("notifications.newEnquiry.title", data),
        body: t("notifications.newEnquiry.body", data),
      }
    case "taps_digest":
      return describeTapsDigest(notification, t)
    case "order_update":
      return {
        title: t(`notifications.orderUpdate.${data.status}`, {
          defaultValue: t("notifications.unknown.title"),
        }),
        body: t("notifications.orderUpdate.body"),
      }
    case "membership_reminder":
      return {
        title: t("notifications.membershipReminder.title", {
          date: createFormatters(t).formatDate(data.endsAt),
        }),
        body: t("notifications.membershipReminder.body"),
      }
    case "membership_updated":
      return {
        title: t("notifications.membershipUpdated.title"),
        body: t("notifications.membershipUpdated.body", data),
      }
    case "support_reply":
      return { title: t("notifications.supportReply"), body: data.subject }
    case "support_closed":
      return { title: t("notifications.supportClosed"), body: data.subject }
    case "card_suspended":
      return {
        title: t("notifications.cardSuspended", data),
        body: data.reason,
      }
    case "card_restored":
      return {
        title: t("notifications.cardRestored.title", data),
        body: t("notifications.cardRestored.body"),
      }
    case "card_released":
      return {
        title: t("notifications.cardReleased.title", data),
        body: t("notifications.cardReleased.body"),
      }
    case "profile_suspended":
      return {
        title: t("notifications.profileSuspended", data),
        body: data.reason,
      }
    case "profile_restored":
      return {
        title: t("notifications.profileRestored.title", data),
        body: t("notifications.profileRestored.body"),
      }
    // A newer server can send a type that this build does not know.
    default:
      return {
        title: t("notifications.unknown.title"),
        body: t("notifications.unknown.body"),
      }
  }
}
