import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native"
import { useMemo } from "react"
import { useColorScheme } from "react-native"
import { useThemeColors } from "./use-theme-colors"

export function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme
  const colors = useThemeColors()

  return useMemo(
    () => ({
      ...baseTheme,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [baseTheme, colors],
  )
}
