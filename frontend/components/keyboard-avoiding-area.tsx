import type { PropsWithChildren } from "react"
import { KeyboardAvoidingView } from "react-native"

type KeyboardAvoidingAreaProps = PropsWithChildren<{
  /** The children's safe-area padding, which the keyboard may cover. */
  bottomInset: number
}>

/**
 * Shrinks to end above the keyboard. It must start at the top of the window.
 * Edge-to-edge Android does not resize the window, so both platforms pad.
 */
export function KeyboardAvoidingArea({
  bottomInset,
  children,
}: KeyboardAvoidingAreaProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  )
}
