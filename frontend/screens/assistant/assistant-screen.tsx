import { ASSISTANT_QUESTION_CONSTRAINTS } from "@rules/support-limits"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { IconButton } from "@/components/icon-button"
import { MessageComposer } from "@/components/message-composer"
import { Screen } from "@/components/screen"
import type { ScreenProps } from "@/navigation/route-params"
import { useLanguage } from "@/providers/language-provider"
import { useChatActions, useStoredChat } from "@/services/api/assistant"
import { AnswerLanguageButton } from "./answer-language-button"
import { ChatThread } from "./chat-thread"
import { ChatWelcome } from "./chat-welcome"
import { TypingIndicator } from "./typing-indicator"
import { UnansweredNotice } from "./unanswered-notice"

export function AssistantScreen({ navigation }: ScreenProps<"Assistant">) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const chat = useStoredChat()
  const appLanguage = useLanguage().language
  const language = chat?.language ?? appLanguage
  const actions = useChatActions(language)
  const [draft, setDraft] = useState("")

  const messages = chat?.messages ?? []
  const hasMessages = messages.length > 0
  const isLastUnanswered = messages.at(-1)?.role === "user"
  const isLastUnmatched = messages.at(-1)?.articleId === null

  function sendDraft(question: string) {
    setDraft("")
    Keyboard.dismiss()
    actions.askQuestion(question)
  }

  async function clearChat() {
    const isConfirmed = await confirm({
      title: t("assistant.clearTitle"),
      message: t("assistant.clearMessage"),
      confirmLabel: t("assistant.clear"),
      isDestructive: true,
    })
    if (isConfirmed) actions.clearMessages()
  }

  const headerAction = (
    <View className="flex-row items-center gap-1 pr-2">
      {hasMessages && (
        <IconButton
          icon="trash-outline"
          label={t("assistant.clear")}
          isDisabled={actions.isAnswering}
          onPress={clearChat}
        />
      )}
      <AnswerLanguageButton value={language} onChange={actions.setLanguage} />
    </View>
  )

  if (!chat) return <Screen title={t("assistant.title")} />

  return (
    <Screen
      title={t("assistant.title")}
      headerAction={headerAction}
      isScrollable={false}
      footer={
        <MessageComposer
          value={draft}
          onChangeText={setDraft}
          onSend={sendDraft}
          label={t("assistant.questionLabel")}
          sendLabel={t("assistant.send")}
          maxLength={ASSISTANT_QUESTION_CONSTRAINTS.maxLength}
          isBusy={actions.isAnswering}
        />
      }
    >
      {/* The key resets the scroll position when the chat is cleared. */}
      <ChatThread key={String(hasMessages)} messages={messages}>
        {!hasMessages && (
          <ChatWelcome language={language} onAsk={actions.askQuestion} />
        )}
        {isLastUnanswered &&
          (actions.isAnswering ? (
            <TypingIndicator />
          ) : (
            <UnansweredNotice
              error={actions.error}
              onRetry={actions.retryQuestion}
            />
          ))}
        {!actions.isAnswering && (
          <Button
            variant={isLastUnmatched ? "secondary" : "text"}
            size="small"
            icon="help-buoy-outline"
            label={t("assistant.raiseRequest")}
            onPress={() =>
              navigation.navigate("NewSupportRequest", { includesChat: true })
            }
          />
        )}
      </ChatThread>
    </Screen>
  )
}
