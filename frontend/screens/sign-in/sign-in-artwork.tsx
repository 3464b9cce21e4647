import type { Tone } from "@rules/design-tokens"
import { useState } from "react"
import { View } from "react-native"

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

const ARTWORK_HEIGHT = 288
const MIN_SCALE = 0.3

/** A card surrounded by the destinations that it can open. */
function CardWithDestinations() {
  return (
    <View
      className="w-80 items-center justify-center"
      style={{ height: ARTWORK_HEIGHT }}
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

/** Takes the height that the screen's text and buttons leave. */
export function SignInArtwork() {
  const [height, setHeight] = useState(0)
  const scale = Math.min(height / ARTWORK_HEIGHT, 1)

  return (
    <View
      aria-hidden
      className="grow items-center justify-center"
      style={{ minHeight: ARTWORK_HEIGHT * MIN_SCALE }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height > 0 && (
        <View className="absolute" style={{ transform: [{ scale }] }}>
          <CardWithDestinations />
        </View>
      )}
    </View>
  )
}
