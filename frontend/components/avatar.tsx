import { getInitials } from "@rules/initials"
import { Image, type ImageSource } from "expo-image"
import { StyleSheet, View } from "react-native"
import { Icon } from "./icon"
import { Text } from "./text"

const VARIANTS = {
  tint: { className: "bg-accent-tint", color: "accent" },
  inverse: { className: "bg-surface-inverse", color: "primary" },
} as const

type AvatarProps = {
  name: string
  /** Covers the initials once it has loaded. */
  imageSource?: ImageSource | null
  size?: number
  variant?: keyof typeof VARIANTS
}

export function Avatar({
  name,
  imageSource,
  size = 40,
  variant = "tint",
}: AvatarProps) {
  const { className, color } = VARIANTS[variant]
  const initials = getInitials(name)

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${className}`}
      style={{ width: size, height: size }}
    >
      {initials ? (
        <Text
          weight="bold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.56 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={color} />
      )}
      {imageSource && (
        <Image source={imageSource} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}
