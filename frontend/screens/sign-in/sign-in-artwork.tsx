import type { Tone } from "@rules/design-tokens"
import { useWindowDimensions, View } from "react-native"

import { Icon, type IconName } from "@/components/icon"
import { IconTile } from "@/components/icon-tile"
import { Wordmark } from "@/components/wordmark"

type Tile = { icon: IconName; tone: Tone; className: string }

const DESTINATION_TILES: Tile[] = [
  { icon: "star", tone: "amber", className: "left-5 top-7 -rotate-12" },
  { icon: "wallet", tone: "violet", className: "left-[148px] top-0 rotate-6" },
  {
    icon: "logo-whatsapp",
    tone: "green",
    className: "right-2 top-12 rotate-12",
  },
  {
    icon: "restaurant",
    tone: "orange",
    className: "bottom-3 left-8 rotate-6",
  },
  {
    icon: "logo-instagram",
    tone: "pink",
    className: "bottom-5 right-8 -rotate-6",
  },
]

const COMPACT_WINDOW_HEIGHT = 760

/** A card surrounded by the destinations that it can open. */
export function SignInArtwork() {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT

  return (
    <View
      aria-hidden
      className="h-72 w-80 items-center justify-center"
      // A transform does not change the layout, so the margin frees the space.
      style={isCompact && { transform: [{ scale: 0.7 }], marginVertical: -48 }}
    >
      <View className="absolute h-64 w-64 rounded-full bg-surface opacity-50" />
      <View className="absolute h-32 w-52 rotate-6 rounded-card bg-primary" />
      <View className="h-32 w-52 -rotate-6 justify-between rounded-card bg-surface-inverse p-4">
        <View className="flex-row items-center justify-between">
          <Wordmark size={16} color="primary" />
          <View className="rotate-90">
            <Icon name="wifi" size={24} color="primary" />
          </View>
        </View>
        <Icon name="qr-code" size={40} color="on-inverse" />
      </View>
      {DESTINATION_TILES.map(({ icon, tone, className }) => (
        <View
          key={icon}
          className={`absolute rounded-card bg-surface p-1 ${className}`}
        >
          <IconTile icon={icon} tone={tone} size={46} />
        </View>
      ))}
    </View>
  )
}
