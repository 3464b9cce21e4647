import { useEffect, useState } from "react"

const TICK_INTERVAL_MS = 250

/** Follows the clock, since timers stop while the owner reads the SMS. */
export function useResendCountdown(initialSeconds: number) {
  const [endsAtMs, setEndsAtMs] = useState(
    () => Date.now() + initialSeconds * 1000,
  )
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds)
  const isRunning = remainingSeconds > 0

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => {
      const seconds = Math.ceil((endsAtMs - Date.now()) / 1000)
      setRemainingSeconds(Math.max(seconds, 0))
    }, TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [endsAtMs, isRunning])

  function restartCountdown(seconds: number) {
    setEndsAtMs(Date.now() + seconds * 1000)
    setRemainingSeconds(seconds)
  }

  return { remainingSeconds, restartCountdown }
}
