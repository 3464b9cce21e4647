import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Has a screen reader speak `text`, which neither platform does for a view. */
export function useAnnouncement(text: string) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
