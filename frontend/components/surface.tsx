import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { SURFACE_SHADOW } from "@/theme/shadows"
import { Touchable } from "./touchable"

type SurfaceProps = PropsWithChildren<{
  className?: string
  isPadded?: boolean
  onPress?: () => void
  accessibilityLabel?: string
}>

/** The white rounded card that holds most content. */
export function Surface({
  className = "",
  isPadded = true,
  onPress,
  accessibilityLabel,
  children,
}: SurfaceProps) {
  const props = {
    "aria-label": accessibilityLabel,
    className: `rounded-card bg-surface ${isPadded ? "p-4" : ""} ${className}`,
    style: SURFACE_SHADOW,
    children,
  }
  return onPress ? (
    <Touchable onPress={() => onPress()} {...props} />
  ) : (
    <View {...props} />
  )
}
