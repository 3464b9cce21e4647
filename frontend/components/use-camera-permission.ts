import { useCallback, useRef } from "react"
import { useAdapters } from "@/providers/adapters-provider"
import { useForegroundValue } from "./use-foreground-value"

/** Asks once by itself, and notices a change made in the system settings. */
export function useCameraPermission() {
  const { camera } = useAdapters()
  const hasRequested = useRef(false)

  const readPermission = useCallback(async () => {
    const status = await camera.getPermission()
    // Closing the system dialog returns to the foreground and reads again.
    if (status !== "requestable" || hasRequested.current) return status
    hasRequested.current = true
    return camera.requestPermission()
  }, [camera])
  const [permission, setPermission] = useForegroundValue(readPermission)

  return {
    permission,
    requestPermission: () =>
      void camera.requestPermission().then(setPermission),
  }
}
