import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SegmentedControl } from "@/components/segmented-control"
import type { DestinationFormValues } from "./destination-form"
import { DestinationTextField } from "./destination-text-field"
import { MenuPicker } from "./menu-picker"

const MENU_SOURCES = ["upload", "link"] as const

export function MenuFields() {
  const { t } = useTranslation()
  const { field } = useController<DestinationFormValues, "menuSource">({
    name: "menuSource",
  })

  return (
    <View className="gap-3">
      <SegmentedControl
        options={MENU_SOURCES.map((value) => ({
          value,
          label: t(`menus.sources.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === "link" ? (
        <DestinationTextField type="menu" />
      ) : (
        <MenuPicker />
      )}
    </View>
  )
}
