import Ionicons from "@expo/vector-icons/Ionicons"
import { TONES, type Tone } from "@rules/design-tokens"
import { View } from "react-native"
import type { IconName } from "./icon"

type IconTileProps = {
  icon: IconName
  tone: Tone
  size?: number
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: TONES[tone].background,
      }}
    >
      <Ionicons name={icon} size={size / 2} color={TONES[tone].icon} />
    </View>
  )
}
