import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import type { Card } from "@/services/api/cards"

type InactiveCardsNoticeProps = { cards: Card[] }

export function InactiveCardsNotice({ cards }: InactiveCardsNoticeProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const inactiveCards = cards.filter(
    (card) => card.isInactive && card.state === "active",
  )
  const [firstCard] = inactiveCards
  if (!firstCard) return null

  if (inactiveCards.length === 1) {
    return (
      <Notice
        tone="warning"
        title={t("home.inactiveCard.title", { name: firstCard.name })}
        message={t("home.inactiveCard.message")}
        action={{
          label: t("home.inactiveCard.action"),
          onPress: () =>
            navigation.navigate("CardDetail", { cardId: firstCard.id }),
        }}
      />
    )
  }
  return (
    <Notice
      tone="warning"
      title={t("home.inactiveCards.title", { count: inactiveCards.length })}
      message={t("home.inactiveCards.message", {
        names: inactiveCards.map((card) => card.name).join(", "),
      })}
      action={{
        label: t("home.inactiveCards.action"),
        onPress: () => navigation.navigate("CheckCards"),
      }}
    />
  )
}
