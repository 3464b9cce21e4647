import { buildWhatsAppLink } from "@rules/whatsapp"
import { Platform } from "react-native"

import { useOpenLink } from "@/components/use-open-link"

function buildSmsLink(phone: string, draftText: string): string {
  // Messages on iOS expects "&" where the sms: scheme has "?".
  const separator = Platform.OS === "ios" ? "&" : "?"
  return `sms:${phone}${separator}body=${encodeURIComponent(draftText)}`
}

/** Opens other apps for an E.164 `phone`. None of them sends by itself. */
export function useCustomerLinks(phone: string) {
  const openLink = useOpenLink()

  return {
    openDialer: () => openLink(`tel:${phone}`),
    openSms: (draftText: string) => openLink(buildSmsLink(phone, draftText)),
    openWhatsApp: (draftText?: string) =>
      openLink(buildWhatsAppLink(phone, draftText)),
  }
}
