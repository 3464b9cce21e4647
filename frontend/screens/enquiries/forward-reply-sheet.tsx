import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { Text } from "@/components/text"
import type { Enquiry } from "@/services/api/enquiry-cache"

import { useCustomerLinks } from "./use-customer-links"

type ForwardReplySheetProps = {
  enquiry: Enquiry
  replyText: string
  onClose: () => void
}

export function ForwardReplySheet({
  enquiry: { name, phone },
  replyText,
  onClose,
}: ForwardReplySheetProps) {
  const { t } = useTranslation()
  const { openSms, openWhatsApp } = useCustomerLinks(phone)

  function forwardReply(openApp: (draftText: string) => Promise<void>) {
    onClose()
    void openApp(replyText)
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t("enquiries.forward.title")}
    >
      <Text color="text-muted">{t("enquiries.forward.message", { name })}</Text>
      <View className="rounded-control bg-background px-3.5 py-3">
        <Text numberOfLines={3}>{replyText}</Text>
      </View>
      <View className="gap-2">
        <Button
          icon="logo-whatsapp"
          label={t("enquiries.forward.whatsapp")}
          onPress={() => forwardReply(openWhatsApp)}
        />
        <Button
          variant="secondary"
          icon="chatbox-outline"
          label={t("enquiries.forward.sms")}
          onPress={() => forwardReply(openSms)}
        />
        <Button
          variant="text"
          label={t("enquiries.forward.skip")}
          onPress={onClose}
        />
      </View>
    </BottomSheet>
  )
}
