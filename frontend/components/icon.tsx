import Ionicons from "@expo/vector-icons/Ionicons"
import type { ColorName } from "@rules/design-tokens"
import { useThemeColors } from "@/theme/use-theme-colors"

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = {
  name: IconName
  size?: number
  color?: ColorName
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const colors = useThemeColors()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}
