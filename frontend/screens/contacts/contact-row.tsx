import { formatContactPhone } from "@rules/contact-fields"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/avatar"
import { Badge } from "@/components/badge"
import { IconButton } from "@/components/icon-button"
import { ListRow } from "@/components/list-row"
import { useOpenLink } from "@/components/use-open-link"
import type { Contact } from "@/services/api/contacts"

type ContactRowProps = { contact: Contact; onOpen: (contactId: string) => void }

export const ContactRow = memo(function ContactRow({
  contact: { id, name, company, phone, email, isPending },
  onOpen,
}: ContactRowProps) {
  const { t } = useTranslation()
  const openLink = useOpenLink()

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={name}
          subtitle={company || formatContactPhone(phone) || email}
          leading={<Avatar name={name} />}
          titleAccessory={
            isPending && <Badge label={t("common.notLiveYet")} tone="blue" />
          }
          hasChevron={false}
          onPress={() => onOpen(id)}
        />
      </View>
      {phone !== "" && (
        <View className="-ml-2 pr-2">
          <IconButton
            icon="call-outline"
            label={t("contacts.callName", { name })}
            onPress={() => openLink(`tel:${phone}`)}
          />
        </View>
      )}
    </View>
  )
})
