import type { ColorName } from "@rules/design-tokens"
import { ActivityIndicator } from "react-native"
import { useThemeColors } from "@/theme/use-theme-colors"

type SpinnerProps = { color?: ColorName }

/** Decorative. The control or text beside it announces the busy state. */
export function Spinner({ color = "accent" }: SpinnerProps) {
  const colors = useThemeColors()
  return <ActivityIndicator aria-hidden color={colors[color]} />
}
