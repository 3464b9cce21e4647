import { useEffect, useState, type PropsWithChildren } from "react"
import { Keyboard, View, type KeyboardEvent } from "react-native"

/** The keyboard's distance from the top of the window, or 0 while hidden. */
function useKeyboardTop(): number {
  const [keyboardTop, setKeyboardTop] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.screenY) || 0,
  )

  useEffect(() => {
    function handleShow(event: KeyboardEvent) {
      Keyboard.scheduleLayoutAnimation(event)
      setKeyboardTop(event.endCoordinates.screenY)
    }
    function handleHide(event: KeyboardEvent) {
      Keyboard.scheduleLayoutAnimation(event)
      setKeyboardTop(0)
    }
    // Only iOS sends the "will" events, at the start of its animation.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", handleShow),
      Keyboard.addListener("keyboardWillHide", handleHide),
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        setKeyboardTop(endCoordinates.screenY),
      ),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardTop(0)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  return keyboardTop
}

type KeyboardAvoidingAreaProps = PropsWithChildren<{
  /** The children's safe-area padding, which the keyboard may cover. */
  bottomInset: number
}>

/**
 * Shrinks to end above the keyboard, since edge-to-edge Android does not resize
 * the window. It must start at the top of the window. KeyboardAvoidingView
 * would miss a keyboard that is already open when a screen or sheet mounts.
 */
export function KeyboardAvoidingArea({
  bottomInset,
  children,
}: KeyboardAvoidingAreaProps) {
  const keyboardTop = useKeyboardTop()
  const [height, setHeight] = useState(0)
  const paddingBottom =
    keyboardTop > 0 ? Math.max(0, height - bottomInset - keyboardTop) : 0

  return (
    <View
      testID="keyboard-avoiding-area"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ flex: 1, paddingBottom }}
    >
      {children}
    </View>
  )
}
