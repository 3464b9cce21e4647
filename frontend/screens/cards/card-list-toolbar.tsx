import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import type { CardSelection } from "./use-card-selection"

type CardListToolbarProps = { visibleIds: string[]; selection: CardSelection }

export function CardListToolbar({
  visibleIds,
  selection: { selectedIds, setSelectedIds },
}: CardListToolbarProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (selectedIds) {
    const isAllSelected = visibleIds.every((id) => selectedIds.includes(id))
    return (
      <View className="-my-1 flex-row justify-end">
        <Button
          label={
            isAllSelected
              ? t("cards.selection.clear")
              : t("cards.selection.selectAll")
          }
          icon="checkmark-done-outline"
          variant="text"
          size="small"
          onPress={() =>
            setSelectedIds(
              isAllSelected
                ? []
                : [...new Set([...selectedIds, ...visibleIds])],
            )
          }
        />
      </View>
    )
  }

  return (
    <View className="-my-1 flex-row flex-wrap items-center justify-between">
      <Button
        label={t("checkCards.title")}
        icon="shield-checkmark-outline"
        variant="text"
        size="small"
        onPress={() => navigation.navigate("CheckCards")}
      />
      <Button
        label={t("cards.selection.start")}
        icon="checkmark-circle-outline"
        variant="text"
        size="small"
        onPress={() => setSelectedIds([])}
      />
    </View>
  )
}
