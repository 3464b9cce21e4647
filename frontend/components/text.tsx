import type { ColorName } from "@rules/design-tokens"
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native"
import { useThemeColors } from "@/theme/use-theme-colors"

const FONT_WEIGHTS = {
  regular: "400",
  medium: "500",
  semibold: "600",
  bold: "700",
} as const

type FontWeight = keyof typeof FONT_WEIGHTS

type TextStyleToken = {
  fontSize: number
  lineHeight: number
  weight: FontWeight
  color?: ColorName
}

// Indic vowel signs clip below a line height of about 1.5. The hero variant
// holds only digits.
const VARIANTS = {
  hero: { fontSize: 46, lineHeight: 52, weight: "bold" },
  title: { fontSize: 26, lineHeight: 38, weight: "bold" },
  heading: { fontSize: 22, lineHeight: 32, weight: "bold" },
  screenTitle: { fontSize: 18, lineHeight: 27, weight: "semibold" },
  section: { fontSize: 17, lineHeight: 25, weight: "bold" },
  rowTitle: { fontSize: 16, lineHeight: 24, weight: "semibold" },
  body: { fontSize: 15, lineHeight: 22, weight: "regular" },
  label: { fontSize: 13, lineHeight: 19, weight: "semibold" },
  secondary: {
    fontSize: 13,
    lineHeight: 19,
    weight: "regular",
    color: "text-muted",
  },
  caption: {
    fontSize: 12,
    lineHeight: 18,
    weight: "regular",
    color: "text-muted",
  },
} satisfies Record<string, TextStyleToken>

export const MAX_FONT_SCALE = 2

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS
  color?: ColorName
  weight?: FontWeight
  /** Gives every digit the same width, so that figures align. */
  isTabular?: boolean
}

export function Text({
  variant = "body",
  color,
  weight,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useThemeColors()
  const token: TextStyleToken = VARIANTS[variant]

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          color: colors[color ?? token.color ?? "text"],
          fontSize: token.fontSize,
          lineHeight: token.lineHeight,
          fontWeight: FONT_WEIGHTS[weight ?? token.weight],
          fontVariant: isTabular ? ["tabular-nums"] : undefined,
        },
        style,
      ]}
      {...props}
    />
  )
}
