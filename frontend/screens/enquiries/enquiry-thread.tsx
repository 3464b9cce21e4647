import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import { Text } from "@/components/text"
import { useFormatters } from "@/lib/use-formatters"
import type { Enquiry } from "@/services/api/enquiry-cache"

type MessageBubbleProps = { text: string; at: string; isReply?: boolean }

function MessageBubble({ text, at, isReply = false }: MessageBubbleProps) {
  const { formatDateTime } = useFormatters()
  const sideClassName = isReply
    ? "self-end rounded-br bg-header"
    : "self-start rounded-bl bg-surface"

  return (
    <View
      className={`max-w-[88%] gap-1 rounded-card px-3.5 py-3 ${sideClassName}`}
    >
      <Text selectable variant="rowTitle" weight="regular">
        {text}
      </Text>
      <Text variant="caption">{formatDateTime(at)}</Text>
    </View>
  )
}

type EnquiryThreadProps = {
  enquiry: Enquiry
  onForward: (replyText: string) => void
}

export function EnquiryThread({ enquiry, onForward }: EnquiryThreadProps) {
  const { t } = useTranslation()
  const lastReply = enquiry.replies.at(-1)

  return (
    <View className="gap-2.5">
      <MessageBubble text={enquiry.message} at={enquiry.createdAt} />
      {enquiry.replies.map((reply, index) => (
        <MessageBubble key={index} {...reply} isReply />
      ))}
      {lastReply && (
        <Button
          variant="text"
          size="small"
          icon="arrow-redo-outline"
          label={t("enquiries.reply.forward")}
          className="-mr-3 -mt-2 self-end"
          onPress={() => onForward(lastReply.text)}
        />
      )}
    </View>
  )
}
