import type { ArticleId } from "@/services/api/assistant"

const TAB_NAMES = ["Cards", "Profiles", "Enquiries"] as const

export type ShortcutName =
  | (typeof TAB_NAMES)[number]
  | "ActivateCard"
  | "CheckCards"
  | "Contacts"
  | "Insights"
  | "Language"
  | "Orders"
  | "Settings"
  | "Support"
  | "Tools"

/** The screen on which each article's steps begin. */
export const SHORTCUT_BY_ARTICLE_ID: Record<ArticleId, ShortcutName | null> = {
  "activate-card": "ActivateCard",
  "activate-many": "ActivateCard",
  "add-contact": "Contacts",
  "app-lock": "Settings",
  "best-card": "Insights",
  "card-not-working": "Cards",
  "change-destination": "Cards",
  "change-language": "Language",
  "check-cards": "CheckCards",
  "contact-support": "Support",
  "create-profile": "Profiles",
  "delete-account": "Settings",
  "destination-history": "Cards",
  "edit-many": "Cards",
  "export-data": "Settings",
  "inactive-card-alert": "Cards",
  "lock-tag": "Tools",
  "lost-card": "Cards",
  membership: "Orders",
  notifications: "Settings",
  "offline-mode": null,
  "order-status": "Orders",
  "pause-card": "Cards",
  "protected-upi-change": "Cards",
  "read-tag": "Tools",
  "release-card": "Cards",
  "rename-card": "Cards",
  "reply-enquiry": "Enquiries",
  "review-link": "Cards",
  "share-profile": "Profiles",
  "sign-out": "Settings",
  "taps-today": "Insights",
  "timed-destinations": "Cards",
  "upi-from-qr": "Cards",
  "upi-payment-failed": "Cards",
  "upload-menu": "Cards",
  "view-insights": "Insights",
  "write-tag": "Tools",
}

export function isTabName(
  name: ShortcutName,
): name is (typeof TAB_NAMES)[number] {
  return TAB_NAMES.some((tabName) => tabName === name)
}
