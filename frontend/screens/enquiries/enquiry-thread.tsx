import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import { MessageBubble } from "@/components/message-bubble"
import type { Enquiry } from "@/services/api/enquiry-cache"

type EnquiryThreadProps = {
  enquiry: Enquiry
  onForward: (replyText: string) => void
}

export function EnquiryThread({ enquiry, onForward }: EnquiryThreadProps) {
  const { t } = useTranslation()
  const lastReply = enquiry.replies.at(-1)

  return (
    <View className="gap-2.5">
      <MessageBubble text={enquiry.message} sentAt={enquiry.createdAt} />
      {enquiry.replies.map(({ text, at }, index) => (
        <MessageBubble key={index} text={text} sentAt={at} isOutgoing />
      ))}
      {lastReply && (
        <Button
          variant="text"
          size="small"
          icon="arrow-redo-outline"
          label={t("enquiries.reply.forward")}
          className="-mt-2 self-end"
          onPress={() => onForward(lastReply.text)}
        />
      )}
    </View>
  )
}
