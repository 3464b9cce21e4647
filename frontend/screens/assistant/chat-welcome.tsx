import type { Language } from "@rules/languages"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Illustration } from "@/components/illustration"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Text } from "@/components/text"

const SUGGESTIONS = [
  { key: "changeDestination", icon: "swap-horizontal" },
  { key: "tapsToday", icon: "stats-chart-outline" },
  { key: "bestCard", icon: "trophy-outline" },
  { key: "orderStatus", icon: "cube-outline" },
  { key: "upiPaymentFailed", icon: "wallet-outline" },
] as const

type ChatWelcomeProps = {
  language: Language
  onAsk: (question: string) => void
}

export function ChatWelcome({ language, onAsk }: ChatWelcomeProps) {
  const t = useTranslation().i18n.getFixedT(language)

  return (
    <>
      <View className="gap-1 px-4 pb-2">
        <Illustration name="assistant" size={120} />
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {t("assistant.welcomeTitle")}
        </Text>
        <Text color="text-muted" className="text-center">
          {t("assistant.welcomeMessage")}
        </Text>
      </View>
      <ListGroup>
        {SUGGESTIONS.map(({ key, icon }) => {
          const question = t(`assistant.suggestions.${key}`)
          return (
            <ListRow
              key={key}
              icon={icon}
              title={question}
              hasChevron={false}
              onPress={() => onAsk(question)}
            />
          )
        })}
      </ListGroup>
    </>
  )
}
