import { buildWhatsAppLink } from "@rules/whatsapp"
import { useTranslation } from "react-i18next"
import { Platform } from "react-native"

import { useToast } from "@/components/toast"
import { useAdapters } from "@/providers/adapters-provider"

function buildSmsLink(phone: string, draftText: string): string {
  // Messages on iOS expects "&" where the sms: scheme has "?".
  const separator = Platform.OS === "ios" ? "&" : "?"
  return `sms:${phone}${separator}body=${encodeURIComponent(draftText)}`
}

/** Opens other apps for an E.164 `phone`. None of them sends by itself. */
export function useCustomerLinks(phone: string) {
  const { t } = useTranslation()
  const toast = useToast()
  const { links } = useAdapters()

  async function openUrl(url: string) {
    const isOpened = await links.openUrl(url)
    if (!isOpened) toast.showError(t("enquiries.detail.noApp"))
  }

  return {
    openDialer: () => openUrl(`tel:${phone}`),
    openSms: (draftText: string) => openUrl(buildSmsLink(phone, draftText)),
    openWhatsApp: (draftText?: string) =>
      openUrl(buildWhatsAppLink(phone, draftText)),
  }
}
