import { useRef, type PropsWithChildren } from "react"
import { ScrollView, View } from "react-native"
import { MessageBubble } from "@/components/message-bubble"
import type { ChatMessage } from "@/services/api/assistant"
import { AnswerBubble } from "./answer-bubble"

const SCROLL_MARGIN = 16

type ChatThreadProps = PropsWithChildren<{ messages: ChatMessage[] }>

/** Scrolls to the last question, so a long answer is read from its start. */
export function ChatThread({ messages, children }: ChatThreadProps) {
  const scrollRef = useRef<ScrollView>(null)
  const lastQuestionOffset = useRef(0)
  const lastQuestion = messages.findLast(({ role }) => role === "user")

  function scrollToLastQuestion(offset = lastQuestionOffset.current) {
    lastQuestionOffset.current = offset
    scrollRef.current?.scrollTo({ y: offset - SCROLL_MARGIN })
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-3 p-4"
      onContentSizeChange={() => scrollToLastQuestion()}
    >
      {messages.map((message) => (
        <View
          key={`${message.role}-${message.at}`}
          onLayout={({ nativeEvent }) => {
            if (message === lastQuestion)
              scrollToLastQuestion(nativeEvent.layout.y)
          }}
        >
          {message.role === "user" ? (
            <MessageBubble text={message.text} isOutgoing />
          ) : (
            <AnswerBubble message={message} />
          )}
        </View>
      ))}
      {children}
    </ScrollView>
  )
}
