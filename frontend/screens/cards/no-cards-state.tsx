import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/empty-state"

export function NoCardsState() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <EmptyState
      illustration="cards"
      title={t("cards.empty.title")}
      message={t("cards.empty.message")}
      action={{
        label: t("cards.empty.action"),
        icon: "scan-outline",
        onPress: () => navigation.navigate("ActivateCard"),
      }}
    />
  )
}
