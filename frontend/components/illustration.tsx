import type { ComponentType } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import Svg, { Circle } from "react-native-svg"
import { useThemeColors } from "@/theme/use-theme-colors"
import { Icon, type IconName } from "./icon"
import {
  CardsDrawing,
  ChartDrawing,
  ContactsDrawing,
  ConversationDrawing,
  PhoneDrawing,
  ProfileDrawing,
  TileDrawing,
  type DrawingProps,
} from "./illustration-drawings"

const COMPACT_WINDOW_HEIGHT = 700

type Composition = { Drawing: ComponentType<DrawingProps>; icon?: IconName }

const COMPOSITIONS = {
  cards: { Drawing: CardsDrawing },
  profile: { Drawing: ProfileDrawing },
  enquiries: { Drawing: ConversationDrawing },
  contacts: { Drawing: ContactsDrawing },
  insights: { Drawing: ChartDrawing },
  camera: { Drawing: PhoneDrawing, icon: "camera" },
  nfc: { Drawing: PhoneDrawing, icon: "radio" },
  lock: { Drawing: PhoneDrawing, icon: "lock-closed" },
  offline: { Drawing: PhoneDrawing, icon: "cloud-offline" },
  search: { Drawing: TileDrawing, icon: "search" },
  error: { Drawing: TileDrawing, icon: "warning" },
  orders: { Drawing: TileDrawing, icon: "cube" },
  support: { Drawing: TileDrawing, icon: "help-buoy" },
  notifications: { Drawing: TileDrawing, icon: "notifications" },
  success: { Drawing: TileDrawing, icon: "checkmark-circle" },
  assistant: { Drawing: TileDrawing, icon: "sparkles" },
} satisfies Record<string, Composition>

export type IllustrationName = keyof typeof COMPOSITIONS

type IllustrationProps = {
  name: IllustrationName
  /** The height. Defaults to one that suits the window. */
  size?: number
}

export function Illustration({ name, size }: IllustrationProps) {
  const colors = useThemeColors()
  const window = useWindowDimensions()
  const { Drawing, icon }: Composition = COMPOSITIONS[name]
  const height = size ?? (window.height < COMPACT_WINDOW_HEIGHT ? 140 : 200)

  return (
    <View aria-hidden className="self-center">
      <Svg width={height * 1.1} height={height} viewBox="0 0 220 200">
        <Circle cx={110} cy={100} r={98} fill={colors["accent-tint"]} />
        <Drawing ink={colors.illustration} />
      </Svg>
      {icon && (
        <View
          className="items-center justify-center"
          style={StyleSheet.absoluteFill}
        >
          <Icon name={icon} size={height / 4} color="primary" />
        </View>
      )}
    </View>
  )
}
