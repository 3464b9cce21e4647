export const NOTIFICATION_PREFERENCE_KEYS = [
  "tapsDigest",
  "newEnquiry",
  "orderUpdates",
  "membershipReminders",
  "supportReplies",
] as const

export type NotificationPreferenceKey =
  (typeof NOTIFICATION_PREFERENCE_KEYS)[number]

export type NotificationPreferences = Record<NotificationPreferenceKey, boolean>
