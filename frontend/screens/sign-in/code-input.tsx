import { convertToAsciiDigits } from "@rules/digits"
import { VERIFICATION_CODE_LENGTH } from "@rules/verification-code"
import { TextInput, View } from "react-native"

import { Text } from "@/components/text"

type CodeInputProps = {
  label: string
  value: string
  hasError: boolean
  onChange: (code: string) => void
}

// iOS sends no touches to a view whose opacity is below 0.01.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: "transparent" }

function extractDigits(text: string): string {
  return convertToAsciiDigits(text)
    .replace(/\D/g, "")
    .slice(0, VERIFICATION_CODE_LENGTH)
}

/** One input drawn as six boxes, so that paste and SMS autofill work. */
export function CodeInput({
  label,
  value,
  hasError,
  onChange,
}: CodeInputProps) {
  function getBorderClassName(index: number) {
    if (hasError) return "border-2 border-danger"
    return index === value.length
      ? "border-2 border-accent"
      : "border border-input-border"
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[60px] flex-1 items-center justify-center rounded-control bg-surface ${getBorderClassName(index)}`}
          >
            <Text variant="heading" isTabular>
              {value.charAt(index)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(extractDigits(text))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        className="absolute inset-0"
        style={INVISIBLE_INPUT_STYLE}
      />
    </View>
  )
}
