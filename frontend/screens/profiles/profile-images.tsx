import { COLORS, TONES } from "@rules/design-tokens"
import { getProfileHeadings } from "@rules/profile-display"
import { Image } from "expo-image"
import { useId } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg"

import { Avatar } from "@/components/avatar"
import { useMediaSource } from "@/services/api/media"
import type { Profile } from "@/services/api/profiles"

const COVER_GLOWS = [
  { cx: "100%", cy: "0%", color: TONES.orange.icon },
  { cx: "25%", cy: "110%", color: COLORS.light.primary },
]

type ProfileCoverProps = { profile: Profile; height: number }

/** The second photo, over a gradient that shows when there is none. */
export function ProfileCover({ profile, height }: ProfileCoverProps) {
  const source = useMediaSource(profile.photoKeys[1], "medium")
  const gradientId = useId()

  return (
    <View aria-hidden style={{ height, backgroundColor: COLORS.light.accent }}>
      {COVER_GLOWS.map(({ cx, cy, color }, index) => (
        <Svg
          key={color}
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <RadialGradient
              id={gradientId + index}
              cx={cx}
              cy={cy}
              r="55%"
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect
            width="100%"
            height="100%"
            fill={`url(#${gradientId + index})`}
          />
        </Svg>
      ))}
      {source && (
        <Image source={source} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}

type ProfileAvatarProps = {
  profile: Profile
  size: number
  variant?: "tint" | "inverse"
}

/** The first photo, or the initials. */
export function ProfileAvatar({
  profile,
  size,
  variant = "inverse",
}: ProfileAvatarProps) {
  const source = useMediaSource(profile.photoKeys[0], "small")
  const { heading } = getProfileHeadings(profile)
  return (
    <Avatar name={heading} imageSource={source} size={size} variant={variant} />
  )
}
