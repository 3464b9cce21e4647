// A Wednesday at noon, so that no test depends on when it runs.
const DEFAULT_START_TIME = new Date("2026-06-10T12:00:00+05:30")

/** Runs from `startTime`, and stops once a test sets or advances it. */
export function createTestClock(startTime = DEFAULT_START_TIME) {
  const offsetMs = startTime.getTime() - Date.now()
  let fixedTimeMs
  const now = () => new Date(fixedTimeMs ?? Date.now() + offsetMs)
  return {
    now,
    setTime(time) {
      fixedTimeMs = new Date(time).getTime()
    },
    advanceSeconds(seconds) {
      fixedTimeMs = now().getTime() + seconds * 1000
    },
  }
}
