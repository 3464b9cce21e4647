import { formatContactPhone } from "@rules/contact-fields"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/avatar"
import { Badge } from "@/components/badge"
import { Icon } from "@/components/icon"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { useOpenLink } from "@/components/use-open-link"
import type { Contact } from "@/services/api/contacts"

// React skips an identical element when the list recycles the row.
const CALL_ICON = <Icon name="call-outline" />

type ContactRowProps = { contact: Contact; onOpen: (contactId: string) => void }

/** Has fewer views than `ListRow`, since a keystroke can redraw every row. */
export const ContactRow = memo(function ContactRow({
  contact: { id, name, company, phone, email, isPending },
  onOpen,
}: ContactRowProps) {
  const { t } = useTranslation()
  const openLink = useOpenLink()
  const subtitle = company || formatContactPhone(phone) || email

  return (
    <View className="flex-row items-center pr-2">
      <Touchable
        onPress={() => onOpen(id)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-2"
      >
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="rowTitle">{name}</Text>
          {subtitle !== "" && <Text variant="secondary">{subtitle}</Text>}
          {isPending && (
            <View className="items-start pt-1">
              <Badge label={t("common.notLiveYet")} tone="blue" />
            </View>
          )}
        </View>
      </Touchable>
      {phone !== "" && (
        <Touchable
          aria-label={t("contacts.callName", { name })}
          onPress={() => openLink(`tel:${phone}`)}
          className="h-11 w-11 items-center justify-center"
        >
          {CALL_ICON}
        </Touchable>
      )}
    </View>
  )
})
