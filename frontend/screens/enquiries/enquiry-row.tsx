import { formatPhoneNumber } from "@rules/phone-number"
import { memo } from "react"
import { View } from "react-native"

import { Avatar } from "@/components/avatar"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { UnreadMark } from "@/components/unread-mark"
import type { Enquiry } from "@/services/api/enquiry-cache"

import { EnquiryStateBadge } from "./enquiry-state-badge"

type EnquiryRowProps = {
  enquiry: Enquiry
  ageText: string
  onOpen: (enquiryId: string) => void
}

export const EnquiryRow = memo(function EnquiryRow({
  enquiry: { id, name, phone, message, profileName, state, readAt },
  ageText,
  onOpen,
}: EnquiryRowProps) {
  const isUnread = readAt === null

  return (
    <Touchable onPress={() => onOpen(id)} className="flex-row gap-3 px-4 py-3">
      <Avatar name={name} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            variant="rowTitle"
            weight={isUnread ? "bold" : "semibold"}
            numberOfLines={1}
            className="flex-1"
          >
            {name}
          </Text>
          {isUnread && <UnreadMark />}
          <Text variant="secondary" isTabular>
            {ageText}
          </Text>
        </View>
        <Text numberOfLines={1} color={isUnread ? "text" : "text-muted"}>
          {message.replace(/\s+/g, " ")}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" numberOfLines={1} className="flex-1">
            {formatPhoneNumber(phone)} · {profileName}
          </Text>
          <EnquiryStateBadge state={state} />
        </View>
      </View>
    </Touchable>
  )
})
