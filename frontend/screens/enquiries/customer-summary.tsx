import { useNavigation } from "@react-navigation/native"
import { formatPhoneNumber } from "@rules/phone-number"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/avatar"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import type { Enquiry } from "@/services/api/enquiry-cache"

import { EnquiryStateBadge } from "./enquiry-state-badge"
import { useCustomerLinks } from "./use-customer-links"

export function CustomerSummary({ enquiry }: { enquiry: Enquiry }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { name, profileName, state } = enquiry
  const { openDialer, openWhatsApp } = useCustomerLinks(enquiry.phone)
  const phone = formatPhoneNumber(enquiry.phone)

  return (
    <Surface className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} variant="inverse" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text role="heading" variant="section" className="max-w-full grow">
              {name}
            </Text>
            <EnquiryStateBadge state={state} />
          </View>
          <Text selectable isTabular>
            {phone}
          </Text>
          <Text variant="secondary">
            {t("enquiries.detail.source", { profileName })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          className="grow"
          icon="logo-whatsapp"
          label={t("common.whatsapp")}
          onPress={openWhatsApp}
        />
        <Button
          variant="secondary"
          size="small"
          className="grow"
          icon="call"
          label={t("common.call")}
          onPress={openDialer}
        />
        <IconButton
          variant="tint"
          icon="person-add-outline"
          label={t("enquiries.detail.saveContact")}
          onPress={() =>
            navigation.navigate("ContactForm", {
              initialValues: { name, phone },
            })
          }
        />
      </View>
    </Surface>
  )
}
