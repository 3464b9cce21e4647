import { View } from "react-native"
import Animated from "react-native-reanimated"
import { useThemeColors } from "@/theme/use-theme-colors"
import { Icon } from "./icon"

const ICONS = {
  checkbox: { selected: "checkbox", unselected: "square-outline" },
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
} as const

export type Selection = {
  role: keyof typeof ICONS | "switch"
  isSelected: boolean
}

export function SelectionMark({ role, isSelected }: Selection) {
  if (role === "switch") return <SwitchTrack isOn={isSelected} />

  return isSelected ? (
    <Icon name={ICONS[role].selected} size={24} color="accent" />
  ) : (
    <Icon name={ICONS[role].unselected} size={24} color="input-border" />
  )
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const colors = useThemeColors()

  return (
    <View
      className={`w-12 rounded-full p-[3px] ${isOn ? "bg-chart" : "bg-input-border"}`}
    >
      <Animated.View
        style={{
          width: 22,
          height: 22,
          borderRadius: 11,
          backgroundColor: colors.surface,
          transform: [{ translateX: isOn ? 20 : 0 }],
          transitionProperty: "transform",
          transitionDuration: 150,
        }}
      />
    </View>
  )
}
