import { View } from "react-native"
import { Icon, type IconName } from "./icon"

type IconCircleProps = {
  icon: IconName
  size?: number
  isDestructive?: boolean
}

export function IconCircle({
  icon,
  size = 36,
  isDestructive,
}: IconCircleProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${isDestructive ? "bg-danger-tint" : "bg-accent-tint"}`}
      style={{ width: size, height: size }}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={isDestructive ? "danger" : "accent"}
      />
    </View>
  )
}
