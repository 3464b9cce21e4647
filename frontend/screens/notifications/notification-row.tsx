import type { Tone } from "@rules/design-tokens"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { IconName } from "@/components/icon"
import { IconTile } from "@/components/icon-tile"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { UnreadMark } from "@/components/unread-mark"
import { describeNotification } from "@/lib/notification-text"
import { useFormatters } from "@/lib/use-formatters"
import type { Notification } from "@/services/api/notifications"

type Appearance = { icon: IconName; tone: Tone }

const APPEARANCE_BY_TYPE: Partial<Record<Notification["type"], Appearance>> = {
  new_enquiry: { icon: "chatbubbles", tone: "amber" },
  taps_digest: { icon: "stats-chart", tone: "orange" },
  order_update: { icon: "cube", tone: "blue" },
  membership_reminder: { icon: "ribbon", tone: "violet" },
  membership_updated: { icon: "ribbon", tone: "violet" },
  support_reply: { icon: "help-buoy", tone: "teal" },
  support_closed: { icon: "help-buoy", tone: "teal" },
  card_suspended: { icon: "warning", tone: "red" },
  card_restored: { icon: "card", tone: "green" },
  card_released: { icon: "card", tone: "gray" },
  profile_suspended: { icon: "warning", tone: "red" },
  profile_restored: { icon: "person-circle", tone: "green" },
}

const DEFAULT_APPEARANCE: Appearance = { icon: "notifications", tone: "gray" }

type NotificationRowProps = {
  notification: Notification
  onOpen: (notification: Notification) => void
}

export function NotificationRow({
  notification,
  onOpen,
}: NotificationRowProps) {
  const { t } = useTranslation()
  const { formatTimeAgo } = useFormatters()
  const { title, body } = describeNotification(notification, t)
  const isUnread = notification.readAt === null

  return (
    <Touchable
      onPress={() => onOpen(notification)}
      className="flex-row gap-3 px-4 py-3"
    >
      <IconTile
        {...(APPEARANCE_BY_TYPE[notification.type] ?? DEFAULT_APPEARANCE)}
        size={40}
      />
      <View className="flex-1 gap-0.5">
        <Text weight={isUnread ? "bold" : "medium"}>{title}</Text>
        {body ? <Text variant="secondary">{body}</Text> : null}
        <Text variant="caption">{formatTimeAgo(notification.createdAt)}</Text>
      </View>
      <View className="w-2 pt-2">{isUnread && <UnreadMark />}</View>
    </Touchable>
  )
}
