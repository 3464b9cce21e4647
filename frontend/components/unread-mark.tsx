import { useTranslation } from "react-i18next"
import { View } from "react-native"

export function UnreadMark() {
  const { t } = useTranslation()
  return (
    <View
      role="img"
      aria-label={t("notifications.unread")}
      className="h-2 w-2 rounded-full bg-chart"
    />
  )
}
