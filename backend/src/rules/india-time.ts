import { addDays } from "date-fns/addDays"
import { formatISO } from "date-fns/formatISO"
import { parseISO } from "date-fns/parseISO"

export const INDIA_TIME_ZONE = "Asia/Kolkata"

// India has no daylight saving time, so a fixed offset is exact and needs no
// Intl support from the JavaScript engine.
const INDIA_OFFSET_MS = 330 * 60_000

export type IndiaTime = {
  /** YYYY-MM-DD */
  date: string
  /** 0 is Sunday. */
  weekday: number
  hour: number
  minute: number
}

export function toIndiaTime(instant: Date): IndiaTime {
  const shifted = new Date(instant.getTime() + INDIA_OFFSET_MS)
  return {
    date: shifted.toISOString().slice(0, 10),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  }
}

/** Adds `dayCount` days, which may be negative, to a YYYY-MM-DD date. */
export function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), {
    representation: "date",
  })
}

/** Lists the `dayCount` IST dates that end on the date of `instant`. */
export function listRecentIndiaDates(
  instant: Date,
  dayCount: number,
): string[] {
  const { date } = toIndiaTime(instant)
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(date, index + 1 - dayCount),
  )
}
