import {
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

const LUNCH_PERIOD: WeeklyPeriod = {
  weekdays: WEEKDAYS,
  startMinute: 12 * 60,
  endMinute: 15 * 60,
}

export function toTimeWindowFormValues(
  timeWindow: TimeWindow | undefined,
  ownerPhone: string | null,
): TimeWindowFormValues {
  const { weekdays, startMinute, endMinute } = timeWindow ?? LUNCH_PERIOD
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
