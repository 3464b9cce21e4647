import { listRecentIndiaDates } from "@rules/india-time"

/** A daily row from tap counts by hour, such as `{ 10: 5 }`. */
export function buildTapDaily(cardId, date, countsByHour, nfcTotal = 0) {
  const byHour = Array.from(
    { length: 24 },
    (_, hour) => countsByHour[hour] ?? 0,
  )
  const total = byHour.reduce((sum, count) => sum + count)
  return { cardId, date, total, nfcTotal, byHour }
}

/** The response for the `dayCount` days that end today. */
export function buildInsights({ dayCount = 7, ...overrides } = {}) {
  const dates = listRecentIndiaDates(new Date(), dayCount)
  return {
    from: dates[0],
    to: dates.at(-1),
    items: [],
    nextCursor: null,
    previousTotal: 0,
    releasedCards: [],
    ...overrides,
  }
}
