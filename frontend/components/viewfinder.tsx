import { useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { useThemeColors } from "@/theme/use-theme-colors"

const MAX_FRAME_SIZE = 264
const CORNER_RADIUS = 24
const CORNER_ARM_LENGTH = 22
/** Kept free under the frame for `children`. */
const CONTROLS_HEIGHT = { column: 132, row: 72 }
/** In a shorter area, `children` share a row to leave room for the frame. */
const MIN_COLUMN_HEIGHT = 400

/** Dims the camera around a square frame, and shows `children` under it. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const colors = useThemeColors()
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })

  const flexDirection = height < MIN_COLUMN_HEIGHT ? "row" : "column"
  const freeHeight = height - CONTROLS_HEIGHT[flexDirection]
  const size = Math.min(MAX_FRAME_SIZE, width - 96, freeHeight - 32)
  const left = (width - size) / 2
  const top = (freeHeight - size) / 2 + 8

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {size > 0 ? (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${width}V${height}H0Z ${drawFrame(left, top, size, "L")}Z`}
            fillRule="evenodd"
            fill="black"
            fillOpacity={0.6}
          />
          <Path
            d={drawFrame(left, top, size, "M")}
            fill="none"
            stroke={colors.primary}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      ) : null}
      <View
        className="items-center justify-center gap-3 px-6"
        style={{ flexDirection, marginTop: Math.max(top + size + 18, 0) }}
      >
        {children}
      </View>
    </View>
  )
}

/** Draws four corners, joined by lines ("L") or left apart ("M"). */
function drawFrame(left: number, top: number, size: number, join: "L" | "M") {
  const arm = CORNER_ARM_LENGTH
  const radius = CORNER_RADIUS
  const inset = arm + radius
  const right = left + size
  const bottom = top + size
  const arc = `a${radius} ${radius} 0 0 1`

  return [
    `M${left} ${top + inset} v${-arm} ${arc} ${radius} ${-radius} h${arm}`,
    `${right - inset} ${top} h${arm} ${arc} ${radius} ${radius} v${arm}`,
    `${right} ${bottom - inset} v${arm} ${arc} ${-radius} ${radius} h${-arm}`,
    `${left + inset} ${bottom} h${-arm} ${arc} ${-radius} ${-radius} v${-arm}`,
  ].join(` ${join}`)
}
