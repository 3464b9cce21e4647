import { useEffect, useRef, type RefObject } from "react"
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from "react-native"

// Leaves room for the error or hint under a field.
const INPUT_BOTTOM_MARGIN = 32

type FormScrollViewProps = Omit<ScrollViewProps, "onLayout" | "onScroll"> & {
  ref?: RefObject<ScrollView | null>
}

/**
 * Keeps the focused input in view when a KeyboardAvoidingArea shrinks it.
 * Android's scroll view does that by itself.
 */
export function FormScrollView({ ref, ...props }: FormScrollViewProps) {
  const ownRef = useRef<ScrollView>(null)
  const scrollRef = ref ?? ownRef
  const contentRef = useRef<View>(null) as RefObject<View>
  const viewport = useRef({ offset: 0, height: 0 })

  useEffect(() => {
    if (Platform.OS !== "ios") return
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      // The callback does not run for an input outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = top + height + INPUT_BOTTOM_MARGIN - viewport.current.height
          if (y > viewport.current.offset) scrollRef.current?.scrollTo({ y })
        },
      )
    })
    return () => subscription.remove()
  }, [scrollRef])

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y
      }}
    />
  )
}
