import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { useFormatters } from "@/lib/use-formatters"
import { Text } from "./text"

type MessageBubbleProps = PropsWithChildren<{
  text?: ReactNode
  /** True for the owner's own message, which sits on the right. */
  isOutgoing?: boolean
  author?: string
  sentAt?: string
}>

export function MessageBubble({
  text,
  isOutgoing = false,
  author,
  sentAt,
  children,
}: MessageBubbleProps) {
  const { formatDateTime } = useFormatters()
  const sideClassName = isOutgoing
    ? "self-end rounded-br bg-header"
    : "self-start rounded-bl bg-surface"

  return (
    <View
      className={`max-w-[88%] gap-1 rounded-card px-3.5 py-3 ${sideClassName}`}
    >
      {author && (
        <Text variant="label" color="accent">
          {author}
        </Text>
      )}
      {text ? (
        <Text selectable variant="rowTitle" weight="regular">
          {text}
        </Text>
      ) : null}
      {children}
      {sentAt && <Text variant="caption">{formatDateTime(sentAt)}</Text>}
    </View>
  )
}
