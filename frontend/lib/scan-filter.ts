const REPEAT_WINDOW_MS = 2000

/**
 * Returns a predicate that accepts a QR code once, and again only after the
 * code has been out of view for `REPEAT_WINDOW_MS`.
 */
export function createScanFilter() {
  const lastSeenMsByContent = new Map<string, number>()

  return function isNewScan(content: string, nowMs: number): boolean {
    const lastSeenMs = lastSeenMsByContent.get(content) ?? -Infinity
    lastSeenMsByContent.set(content, nowMs)
    return Math.abs(nowMs - lastSeenMs) >= REPEAT_WINDOW_MS
  }
}
