import type { NotificationPreferenceKey } from "./notification-preferences.ts"

/**
 * The toggle that governs each notification type. An operator's action on a
 * card or profile has none, because the owner must learn of it.
 */
export const PREFERENCE_KEY_BY_NOTIFICATION_TYPE = {
  new_enquiry: "newEnquiry",
  taps_digest: "tapsDigest",
  order_update: "orderUpdates",
  membership_reminder: "membershipReminders",
  membership_updated: "membershipReminders",
  support_reply: "supportReplies",
  support_closed: "supportReplies",
  card_suspended: null,
  card_restored: null,
  card_released: null,
  profile_suspended: null,
  profile_restored: null,
} satisfies Record<string, NotificationPreferenceKey | null>
