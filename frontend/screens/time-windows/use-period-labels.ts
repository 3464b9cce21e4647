import type { WeeklyPeriod } from "@rules/time-windows"
import { useTranslation } from "react-i18next"
import { useFormatters } from "@/lib/use-formatters"

/** Monday first. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0]

const MIN_RANGE_DAY_COUNT = 3

export function usePeriodLabels() {
  const { t } = useTranslation()
  const { formatWeekday, formatClockTime } = useFormatters()

  return {
    /** "Every day", "Mon – Fri" or "Mon, Wed". */
    formatDays({ weekdays }: WeeklyPeriod): string {
      if (weekdays.length === WEEKDAYS.length) return t("timeWindows.everyDay")

      const orderedDays = WEEKDAYS.filter((day) => weekdays.includes(day))
      const names = orderedDays.map((day) => formatWeekday(day, "short"))
      const isConsecutive = WEEKDAYS.join("").includes(orderedDays.join(""))
      return isConsecutive && names.length >= MIN_RANGE_DAY_COUNT
        ? t("timeWindows.range", { start: names[0], end: names.at(-1) })
        : names.join(", ")
    },

    formatHours({ startMinute, endMinute }: WeeklyPeriod): string {
      if (startMinute === 0 && endMinute === 0) return t("timeWindows.allDay")
      return t("timeWindows.range", {
        start: formatClockTime(startMinute),
        end: formatClockTime(endMinute),
      })
    },
  }
}
