import { useNavigation } from "@react-navigation/native"
import { formatPhoneNumber } from "@rules/phone-number"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/avatar"
import { Button } from "@/components/button"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import type { Enquiry } from "@/services/api/enquiry-cache"

import { EnquiryStateBadge } from "./enquiry-state-badge"
import { EnquiryStateButton } from "./enquiry-state-button"
import { useCustomerLinks } from "./use-customer-links"

// Two equal columns. A label that is too long for one takes the whole row.
const BUTTON_APPEARANCE = {
  variant: "secondary",
  size: "small",
  className: "min-w-[48%] max-w-full grow",
} as const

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
          {...BUTTON_APPEARANCE}
          icon="logo-whatsapp"
          label={t("common.whatsapp")}
          onPress={openWhatsApp}
        />
        <Button
          {...BUTTON_APPEARANCE}
          icon="call"
          label={t("common.call")}
          onPress={openDialer}
        />
        <Button
          {...BUTTON_APPEARANCE}
          icon="person-add"
          label={t("enquiries.detail.saveContact")}
          onPress={() =>
            navigation.navigate("ContactForm", {
              initialValues: { name, phone },
            })
          }
        />
        <EnquiryStateButton {...BUTTON_APPEARANCE} enquiry={enquiry} />
      </View>
    </Surface>
  )
}
