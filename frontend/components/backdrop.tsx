import { Pressable, StyleSheet } from "react-native"
import Animated, { FadeIn, FadeOut } from "react-native-reanimated"

export const OVERLAY_TRANSITION_MS = 200

/** Dims what is under an overlay. */
export function Backdrop() {
  return (
    <Animated.View
      entering={FadeIn.duration(OVERLAY_TRANSITION_MS)}
      exiting={FadeOut.duration(OVERLAY_TRANSITION_MS)}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: "rgba(0, 0, 0, 0.55)" },
      ]}
    />
  )
}

type DismissAreaProps = { onPress: () => void }

/** Closes an overlay on a touch outside it. Screen readers use its buttons. */
export function DismissArea({ onPress }: DismissAreaProps) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  )
}
