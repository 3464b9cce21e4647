import { addCalendarDays } from "@rules/india-time"

const HOURS_PER_DAY = 24

type TapDaily = {
  cardId: string
  date: string
  total: number
  nfcTotal: number
  byHour: number[]
}

type TapRange = { from: string; to: string; items: TapDaily[] }

export type TapTotals = {
  total: number
  nfcTotal: number
  /** Every date of the range in order, including those with no taps. */
  byDay: { date: string; total: number }[]
  /** Indexed by IST hour. */
  byHour: number[]
  /** Only cards with taps. */
  byCardId: Map<string, number>
}

function listDates(from: string, to: string): string[] {
  const dates = []
  for (let date = from; date <= to; date = addCalendarDays(date, 1)) {
    dates.push(date)
  }
  return dates
}

function sumRows(rows: TapDaily[], getCount: (row: TapDaily) => number) {
  return rows.reduce((sum, row) => sum + getCount(row), 0)
}

function sumTotalsBy(rows: TapDaily[], key: "cardId" | "date") {
  const totals = new Map<string, number>()
  for (const row of rows) {
    totals.set(row[key], (totals.get(row[key]) ?? 0) + row.total)
  }
  return totals
}

/** Sums the daily rows of every card, or of `cardId` alone. */
export function sumTaps(
  { from, to, items }: TapRange,
  cardId?: string,
): TapTotals {
  const rows = cardId ? items.filter((row) => row.cardId === cardId) : items
  const totalsByDate = sumTotalsBy(rows, "date")

  return {
    total: sumRows(rows, (row) => row.total),
    nfcTotal: sumRows(rows, (row) => row.nfcTotal),
    byDay: listDates(from, to).map((date) => ({
      date,
      total: totalsByDate.get(date) ?? 0,
    })),
    byHour: Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
      sumRows(rows, (row) => row.byHour[hour] ?? 0),
    ),
    byCardId: sumTotalsBy(rows, "cardId"),
  }
}

/** Adds each card's tap count and sorts by it, highest first. */
export function rankCards<Card extends { id: string }>(
  cards: Card[],
  { byCardId }: TapTotals,
) {
  return cards
    .map((card) => ({ card, tapCount: byCardId.get(card.id) ?? 0 }))
    .sort((first, second) => second.tapCount - first.tapCount)
}

/** The rounded change, or null when `previous` is 0 and gives no baseline. */
export function getPercentChange(
  current: number,
  previous: number,
): number | null {
  return previous === 0 ? null : Math.round((current / previous - 1) * 100)
}
