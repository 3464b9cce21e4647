import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { IconName } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { UnreadMark } from "@/components/unread-mark"
import { useFormatters } from "@/lib/use-formatters"
import type { SupportRequest } from "@/services/api/support"
import { SupportStateBadge } from "./support-state-badge"

const CATEGORY_ICONS: Record<SupportRequest["category"], IconName> = {
  card: "card-outline",
  profile: "person-circle-outline",
  order: "cube-outline",
  account: "key-outline",
  other: "help-buoy-outline",
}

type SupportRequestRowProps = { request: SupportRequest; onPress: () => void }

export function SupportRequestRow({
  request,
  onPress,
}: SupportRequestRowProps) {
  const { t } = useTranslation()
  const { formatAge } = useFormatters()
  const isUnread = request.unreadReplyCount > 0
  const lastText = request.replies.at(-1)?.text ?? request.message

  return (
    <Touchable onPress={onPress} className="flex-row gap-3 px-4 py-3">
      <IconCircle icon={CATEGORY_ICONS[request.category]} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            variant="rowTitle"
            weight={isUnread ? "bold" : "semibold"}
            numberOfLines={1}
            className="flex-1"
          >
            {request.subject}
          </Text>
          {isUnread && <UnreadMark />}
        </View>
        <Text numberOfLines={1} color={isUnread ? "text" : "text-muted"}>
          {lastText.replace(/\s+/g, " ")}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary">
            {t("support.requestSummary", {
              number: request.number,
              detail: formatAge(request.updatedAt),
            })}
          </Text>
          <SupportStateBadge state={request.state} />
        </View>
      </View>
    </Touchable>
  )
}
