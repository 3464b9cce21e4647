import { useEffect, useState } from "react"

const MINUTE_MS = 60_000

/** Returns the current time, and re-renders at the start of each minute. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS)
    const timer = setTimeout(() => setNow(new Date()), delayMs)
    return () => clearTimeout(timer)
  }, [now])

  return now
}
