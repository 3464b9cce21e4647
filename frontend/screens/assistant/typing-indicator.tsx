import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated"
import { MessageBubble } from "@/components/message-bubble"

const FADE_DURATION_MS = 480
const DOT_DELAYS_MS = [0, 160, 320]

function TypingDot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(0.3)
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    const fade = withTiming(1, { duration: FADE_DURATION_MS })
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)))
  }, [delayMs, opacity])

  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full bg-accent" />
    </Animated.View>
  )
}

export function TypingIndicator() {
  const { t } = useTranslation()

  return (
    <MessageBubble>
      <View
        accessible
        role="progressbar"
        aria-label={t("assistant.typing")}
        className="h-6 flex-row items-center gap-1.5 px-1"
      >
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </MessageBubble>
  )
}
