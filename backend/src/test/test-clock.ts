/** Follows the system clock until a test sets or advances it. */
export function createTestClock() {
  let fixedTimeMs
  const now = () => new Date(fixedTimeMs ?? Date.now())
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
