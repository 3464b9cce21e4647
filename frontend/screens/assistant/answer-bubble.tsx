import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { MessageBubble } from "@/components/message-bubble"
import type { ChatMessage } from "@/services/api/assistant"
import { AnswerText } from "./answer-text"
import {
  isTabName,
  SHORTCUT_BY_ARTICLE_ID,
  type ShortcutName,
} from "./article-shortcuts"

export function AnswerBubble({ message }: { message: ChatMessage }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { text, articleId, language } = message
  const shortcut = articleId && SHORTCUT_BY_ARTICLE_ID[articleId]

  function openShortcut(name: ShortcutName) {
    if (isTabName(name)) {
      navigation.navigate("Tabs", { screen: name }, { pop: true })
    } else {
      navigation.navigate(name)
    }
  }

  return (
    <MessageBubble>
      <AnswerText text={text} />
      {shortcut && (
        <Button
          variant="secondary"
          size="small"
          icon="arrow-forward"
          label={t(`assistant.shortcuts.${shortcut}`, { lng: language })}
          className="mt-2"
          onPress={() => openShortcut(shortcut)}
        />
      )}
    </MessageBubble>
  )
}
