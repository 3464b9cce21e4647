import { TONES, type Tone } from "@rules/design-tokens"
import { View } from "react-native"
import { Text } from "./text"

type BadgeProps = {
  label: string
  tone: Tone
}

export function Badge({ label, tone }: BadgeProps) {
  return (
    <View
      className="max-w-full rounded-full px-2.5 py-0.5"
      style={{ backgroundColor: TONES[tone].background }}
    >
      <Text
        variant="caption"
        weight="semibold"
        style={{ color: TONES[tone].text }}
      >
        {label}
      </Text>
    </View>
  )
}
