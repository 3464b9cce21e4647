import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"

import { useAdapters } from "@/providers/adapters-provider"

/** Keeps the display bright and awake while the screen is in front. */
export function useBrightDisplay(): void {
  const { appState, display } = useAdapters()

  useFocusEffect(
    useCallback(() => {
      function setBright(isBright: boolean) {
        // A QR code still scans if the system refuses either request.
        void Promise.allSettled([
          isBright ? display.maximizeBrightness() : display.restoreBrightness(),
          display.setKeepAwake(isBright),
        ])
      }

      setBright(appState.getStatus() === "active")
      const unsubscribe = appState.subscribe((status) =>
        setBright(status === "active"),
      )
      return () => {
        unsubscribe()
        setBright(false)
      }
    }, [appState, display]),
  )
}
