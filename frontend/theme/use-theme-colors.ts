import { COLORS, type Colors } from "@rules/design-tokens"
import { useColorScheme } from "react-native"

/** Token values for props that a class name cannot reach, such as SVG fills. */
export function useThemeColors(): Colors {
  return useColorScheme() === "dark" ? COLORS.dark : COLORS.light
}
