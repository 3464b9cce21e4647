import { normalizePhoneNumber } from "@rules/phone-number"
import { buildWhatsAppLink } from "@rules/whatsapp"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/avatar"
import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { Text } from "@/components/text"
import { useOpenLink } from "@/components/use-open-link"
import type { Contact } from "@/services/api/contacts"

/** True for an Indian mobile number and for any foreign number. */
function canUseWhatsApp(phone: string): boolean {
  return normalizePhoneNumber(phone).ok || /^\+(?!91)/.test(phone)
}

export function ContactHeader({ contact }: { contact: Contact }) {
  const { t } = useTranslation()
  const openLink = useOpenLink()
  const { name, company, phone, email, isPending } = contact

  return (
    <View className="gap-4 pb-1 pt-2">
      <View className="items-center gap-2">
        <Avatar name={name} size={80} variant="inverse" />
        <View>
          <Text variant="heading" role="heading" className="text-center">
            {name}
          </Text>
          {company !== "" && (
            <Text color="text-muted" className="text-center">
              {company}
            </Text>
          )}
        </View>
        {isPending && (
          <View>
            <Badge label={t("common.notLiveYet")} tone="blue" />
          </View>
        )}
      </View>
      <ButtonRow>
        {phone !== "" && (
          <Button
            size="small"
            icon="call"
            label={t("common.call")}
            onPress={() => openLink(`tel:${phone}`)}
          />
        )}
        {canUseWhatsApp(phone) && (
          <Button
            variant="secondary"
            size="small"
            icon="logo-whatsapp"
            label={t("common.whatsapp")}
            onPress={() => openLink(buildWhatsAppLink(phone))}
          />
        )}
        {email !== "" && (
          <Button
            variant="secondary"
            size="small"
            icon="mail"
            label={t("contacts.fields.email")}
            onPress={() => openLink(`mailto:${email}`)}
          />
        )}
      </ButtonRow>
    </View>
  )
}
