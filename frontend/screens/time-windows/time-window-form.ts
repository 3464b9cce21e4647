import {
  MINUTES_PER_DAY,
  normalizeTimeWindows,
  type TimeWindow,
  type WeeklyPeriod,
} from "@rules/time-windows"
import type { ResolverResult } from "react-hook-form"
import {
  toDestinationFormValues,
  toFieldError,
  validateDestinationForm,
  type DestinationFormValues,
} from "../destination/destination-form"
import { WEEKDAYS } from "./use-period-labels"

export type TimeWindowFormValues = DestinationFormValues & WeeklyPeriod

const DEFAULT_START_MINUTE = 12 * 60
const DEFAULT_DURATION_MINUTES = 3 * 60

/** Lunchtime, or the hours that follow the card's last time window. */
function proposePeriod(otherWindows: TimeWindow[]): WeeklyPeriod {
  const startMinute = otherWindows.at(-1)?.endMinute ?? DEFAULT_START_MINUTE
  const endMinute = (startMinute + DEFAULT_DURATION_MINUTES) % MINUTES_PER_DAY
  return { weekdays: WEEKDAYS, startMinute, endMinute }
}

export function toTimeWindowFormValues(
  timeWindow: TimeWindow | undefined,
  otherWindows: TimeWindow[],
  ownerPhone: string | null,
): TimeWindowFormValues {
  const { weekdays, startMinute, endMinute } =
    timeWindow ?? proposePeriod(otherWindows)
  return {
    ...toDestinationFormValues(timeWindow, ownerPhone),
    destType: timeWindow?.destType ?? "menu",
    weekdays,
    startMinute,
    endMinute,
  }
}

/** Resolves to all of the card's time windows, in order of start time. */
export function resolveTimeWindowForm(
  values: TimeWindowFormValues,
  otherWindows: TimeWindow[],
  publicBaseUrl: string,
): ResolverResult<TimeWindowFormValues, TimeWindow[]> {
  const { destination, errors } = validateDestinationForm(values, publicBaseUrl)
  if (!destination) return { values: {}, errors }

  const { weekdays, startMinute, endMinute } = values
  const result = normalizeTimeWindows(
    [...otherWindows, { ...destination, weekdays, startMinute, endMinute }],
    publicBaseUrl,
  )
  if (!result.ok) {
    return {
      values: {},
      errors: { [result.field]: toFieldError(result.error) },
    }
  }
  return {
    values: result.value.sort((a, b) => a.startMinute - b.startMinute),
    errors: {},
  }
}
