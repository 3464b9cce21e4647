import type { ColorName } from "@rules/design-tokens"
import { Image } from "expo-image"
import { View } from "react-native"
import markImage from "@/assets/splash-icon.png"
import { Text } from "./text"

const PRODUCT_NAME = "TapSetu"

type WordmarkProps = {
  /** The font size. */
  size?: number
  color?: ColorName
  hasMark?: boolean
}

export function Wordmark({
  size = 20,
  color = "text",
  hasMark = false,
}: WordmarkProps) {
  return (
    <View className="flex-row items-center" style={{ gap: size * 0.4 }}>
      {hasMark && (
        <Image
          source={markImage}
          alt=""
          style={{ width: size * 1.6, height: size * 1.6 }}
        />
      )}
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{
          fontSize: size,
          lineHeight: size * 1.4,
          letterSpacing: size * -0.02,
        }}
      >
        {PRODUCT_NAME}
      </Text>
    </View>
  )
}
