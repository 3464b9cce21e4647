import { addCalendarDays, toIndiaTime } from "@rules/india-time"
import type { TFunction } from "i18next"

const WEEKDAY_KEYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const
const MONTH_KEYS = [
  "jan",
  "feb",
  "mar",
  "apr",
  "may",
  "jun",
  "jul",
  "aug",
  "sep",
  "oct",
  "nov",
  "dec",
] as const
const MINUTE_MS = 60_000
const LONG_RANGE_LABEL_COUNT = 4

/** An instant, or an IST date as YYYY-MM-DD. */
type DateInput = Date | string
type NameWidth = "short" | "long"

// A bare date parses as midnight UTC, which is 05:30 on the same IST date.
function parseIndiaTime(input: DateInput) {
  return toIndiaTime(new Date(input))
}

/** Indian languages name the part of the day instead of using am and pm. */
function getDayPeriod(hour: number) {
  if (hour < 4) return "lateNight"
  if (hour < 12) return "morning"
  if (hour < 16) return "afternoon"
  if (hour < 20) return "evening"
  return "night"
}

function toTwelveHour(hour: number): number {
  return hour % 12 || 12
}

/**
 * Date and time formats in IST. Names and word order come from the locale
 * files, since Hermes lacks parts of Intl and its data varies by phone.
 */
export function createFormatters(t: TFunction) {
  function formatWeekday(weekday: number, width: NameWidth = "short") {
    return t(`dates.weekdays.${width}.${WEEKDAY_KEYS[weekday] ?? "sun"}`)
  }

  function getDateParts(input: DateInput, width: NameWidth) {
    const { date, weekday } = parseIndiaTime(input)
    const [year, month = 1, day] = date.split("-").map(Number)
    return {
      year,
      month: t(`dates.months.${width}.${MONTH_KEYS[month - 1] ?? "jan"}`),
      day,
      weekday: formatWeekday(weekday, width),
    }
  }

  const formatDate = (input: DateInput) =>
    t("dates.date", getDateParts(input, "short"))
  const formatDayAndMonth = (input: DateInput) =>
    t("dates.shortDate", getDateParts(input, "short"))
  const formatLongDate = (input: DateInput) =>
    t("dates.longDate", getDateParts(input, "long"))
  const formatDateWithWeekday = (input: DateInput) =>
    t("dates.longDate", getDateParts(input, "short"))

  function formatClockTime(minuteOfDay: number) {
    const hour = Math.floor(minuteOfDay / 60) % 24
    const minutes = String(minuteOfDay % 60).padStart(2, "0")
    return t(`dates.time.${getDayPeriod(hour)}`, {
      time: `${toTwelveHour(hour)}:${minutes}`,
    })
  }

  /** Formats hour 17 as "5–6 pm". */
  function formatHourRange(hour: number) {
    const endHour = (hour + 1) % 24
    const formatHour = (value: number, time = `${toTwelveHour(value)}`) =>
      t(`dates.time.${getDayPeriod(value)}`, { time })

    if (endHour % 12 === 0) return `${formatHour(hour)}–${formatHour(endHour)}`
    return formatHour(hour, `${toTwelveHour(hour)}–${toTwelveHour(endHour)}`)
  }

  function formatTime(input: DateInput) {
    const { hour, minute } = parseIndiaTime(input)
    return formatClockTime(hour * 60 + minute)
  }

  /** Omits the year when it is the current one. */
  function formatPastDate(input: DateInput, now: Date) {
    const isCurrentYear =
      parseIndiaTime(input).date.slice(0, 4) ===
      toIndiaTime(now).date.slice(0, 4)
    return isCurrentYear ? formatDayAndMonth(input) : formatDate(input)
  }

  function formatDateTime(input: DateInput, now = new Date()) {
    return t("dates.dateTime", {
      date: formatPastDate(input, now),
      time: formatTime(input),
    })
  }

  function formatElapsedTime(
    style: "age" | "ago",
    input: DateInput,
    now: Date,
  ) {
    const minutes = Math.floor(
      (now.getTime() - new Date(input).getTime()) / MINUTE_MS,
    )
    if (minutes < 1) return t(`dates.${style}.now`)
    if (minutes < 60) return t(`dates.${style}.minutes`, { count: minutes })

    const { date } = parseIndiaTime(input)
    const today = toIndiaTime(now).date
    if (date === today)
      return t(`dates.${style}.hours`, { count: Math.floor(minutes / 60) })
    if (date === addCalendarDays(today, -1))
      return t(`dates.${style}.yesterday`)
    return formatPastDate(input, now)
  }

  /** Labels a week by weekday, and a longer range by evenly spaced dates. */
  function formatChartLabels(dates: string[]) {
    if (dates.length <= WEEKDAY_KEYS.length) {
      return dates.map((date) => formatWeekday(parseIndiaTime(date).weekday))
    }
    const step = (dates.length - 1) / (LONG_RANGE_LABEL_COUNT - 1)
    return dates
      .filter(
        (_, index) => index === Math.round(Math.round(index / step) * step),
      )
      .map(formatDayAndMonth)
  }

  return {
    formatWeekday,
    formatDate,
    formatDayAndMonth,
    formatLongDate,
    formatDateWithWeekday,
    formatClockTime,
    formatHourRange,
    formatTime,
    formatDateTime,
    formatChartLabels,
    /** "12 min", for a list's time column. */
    formatAge: (input: DateInput, now = new Date()) =>
      formatElapsedTime("age", input, now),
    /** "12 min ago", for use in a sentence. */
    formatTimeAgo: (input: DateInput, now = new Date()) =>
      formatElapsedTime("ago", input, now),
  }
}

export type Formatters = ReturnType<typeof createFormatters>
