import { useEffect, useState } from "react"
import { useAppStatus } from "./use-app-status"

/**
 * Reads a system setting, and reads it again whenever the app returns to the
 * foreground. The value is undefined until the first read resolves.
 */
export function useForegroundValue<Value>(readValue: () => Promise<Value>) {
  const [value, setValue] = useState<Value>()
  const isActive = useAppStatus() === "active"

  useEffect(() => {
    if (isActive) void readValue().then(setValue)
  }, [isActive, readValue])

  return [value, setValue] as const
}
