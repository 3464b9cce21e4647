import { View } from "react-native"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { Touchable } from "./touchable"

type ChipProps = {
  label: string
  onPress: () => void
  isSelected?: boolean
  icon?: IconName
  /** Defaults to a checkbox when `isSelected` is given, otherwise a button. */
  role?: "button" | "checkbox" | "radio"
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  role = isSelected === undefined ? "button" : "checkbox",
  accessibilityLabel = label,
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[18px] border px-3.5 py-1 ${isSelected ? "border-text bg-text" : "border-divider bg-surface"}`}
      >
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? "background" : "accent"}
          />
        )}
        <Text
          weight="medium"
          color={isSelected ? "background" : "text"}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  )
}
