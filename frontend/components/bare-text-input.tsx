import type { Ref } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { useThemeColors } from "@/theme/use-theme-colors"
import { MAX_FONT_SCALE } from "./text"

const MULTILINE_LINE_HEIGHT = 24

export type BareTextInputProps = TextInputProps & { ref?: Ref<TextInput> }

/** A themed input without a border. The component around it shows focus. */
export function BareTextInput({
  className = "",
  style,
  ...props
}: BareTextInputProps) {
  const colors = useThemeColors()

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors["text-muted"]}
      cursorColor={colors.accent}
      selectionColor={colors.primary}
      className={`min-w-0 flex-1 px-0 text-[16px] ${props.multiline ? "py-2.5" : "py-3"} ${className}`}
      style={[
        { color: colors.text, outlineWidth: 0, outlineStyle: "solid" },
        // On iOS, a line height pushes single-line text off centre.
        props.multiline && { lineHeight: MULTILINE_LINE_HEIGHT },
        style,
      ]}
      {...props}
    />
  )
}
