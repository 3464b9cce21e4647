import { MAX_TIME_WINDOW_COUNT } from "./card-limits.ts"
import {
  normalizeDestination,
  type Destination,
  type DestinationField,
  type DestinationInput,
} from "./destination.ts"
import { toIndiaTime } from "./india-time.ts"

export const MINUTES_PER_DAY = 24 * 60
const DAYS_PER_WEEK = 7
const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY

/** A weekly period in IST that includes its start and excludes its end. */
export type WeeklyPeriod = {
  /** The days on which the period starts. 0 is Sunday. */
  weekdays: number[]
  /** Minutes after midnight. */
  startMinute: number
  /** On the next day when it is not greater than `startMinute`. */
  endMinute: number
}

export type TimeWindow = WeeklyPeriod & Destination
export type TimeWindowInput = WeeklyPeriod & DestinationInput

type TimeWindowError = {
  ok: false
  error: string
  field: DestinationField | keyof WeeklyPeriod
}

type TimeWindowsResult =
  { ok: true; value: TimeWindow[] } | (TimeWindowError & { index: number })

export function isEndingNextDay(
  period: Omit<WeeklyPeriod, "weekdays">,
): boolean {
  return period.endMinute <= period.startMinute
}

function listStartMinutesOfWeek(period: WeeklyPeriod): number[] {
  return period.weekdays.map(
    (weekday) => weekday * MINUTES_PER_DAY + period.startMinute,
  )
}

function containsMinuteOfWeek(period: WeeklyPeriod, minute: number): boolean {
  const durationMinutes =
    period.endMinute -
    period.startMinute +
    (isEndingNextDay(period) ? MINUTES_PER_DAY : 0)
  return listStartMinutesOfWeek(period).some(
    (start) =>
      (minute - start + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < durationMinutes,
  )
}

export function arePeriodsOverlapping(
  first: WeeklyPeriod,
  second: WeeklyPeriod,
): boolean {
  const isStartingInside = (inner: WeeklyPeriod, outer: WeeklyPeriod) =>
    listStartMinutesOfWeek(inner).some((start) =>
      containsMinuteOfWeek(outer, start),
    )
  return isStartingInside(first, second) || isStartingInside(second, first)
}

export function findLiveTimeWindow<Period extends WeeklyPeriod>(
  timeWindows: Period[],
  instant: Date,
): Period | undefined {
  const { weekday, hour, minute } = toIndiaTime(instant)
  const minuteOfWeek = weekday * MINUTES_PER_DAY + hour * 60 + minute
  return timeWindows.find((period) =>
    containsMinuteOfWeek(period, minuteOfWeek),
  )
}

function isIndexBelow(value: number, limit: number): boolean {
  return Number.isInteger(value) && value >= 0 && value < limit
}

function normalizeTimeWindow(
  input: TimeWindowInput,
  publicBaseUrl: string,
): { ok: true; value: TimeWindow } | TimeWindowError {
  const { startMinute, endMinute } = input
  const weekdays = [...new Set(input.weekdays)].sort((a, b) => a - b)

  if (
    weekdays.length === 0 ||
    !weekdays.every((weekday) => isIndexBelow(weekday, DAYS_PER_WEEK))
  ) {
    return { ok: false, error: "weekdays_required", field: "weekdays" }
  }
  if (!isIndexBelow(startMinute, MINUTES_PER_DAY)) {
    return { ok: false, error: "invalid_time", field: "startMinute" }
  }
  if (!isIndexBelow(endMinute, MINUTES_PER_DAY)) {
    return { ok: false, error: "invalid_time", field: "endMinute" }
  }

  const destination = normalizeDestination(input, publicBaseUrl)
  if (!destination.ok) return destination
  return {
    ok: true,
    value: { weekdays, startMinute, endMinute, ...destination.value },
  }
}

/** Validates a card's time windows. An overlap is reported on the later one. */
export function normalizeTimeWindows(
  inputs: TimeWindowInput[],
  publicBaseUrl: string,
): TimeWindowsResult {
  const timeWindows: TimeWindow[] = []
  for (const [index, input] of inputs.entries()) {
    if (index === MAX_TIME_WINDOW_COUNT) {
      const error = "too_many_time_windows"
      return { ok: false, error, field: "weekdays", index }
    }
    const result = normalizeTimeWindow(input, publicBaseUrl)
    if (!result.ok) return { ...result, index }
    if (timeWindows.some((other) => arePeriodsOverlapping(other, input))) {
      const error = "time_windows_overlap"
      return { ok: false, error, field: "startMinute", index }
    }
    timeWindows.push(result.value)
  }
  return { ok: true, value: timeWindows }
}
