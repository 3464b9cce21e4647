import DateTimePicker from "@react-native-community/datetimepicker"
import { useCallback } from "react"
import { Platform } from "react-native"
import type { TimePickerAdapter, TimePickerProps } from "./types/time-picker"

const MINUTE_MS = 60_000
// iOS treats timestamp 0 as unset and shows the current time instead.
const BASE_DATE_MS = Date.UTC(2000, 0, 1)

export function createTimePickerAdapter(): TimePickerAdapter {
  return { TimePicker }
}

// The picker works in UTC, so the phone's time zone cannot shift the value.
function TimePicker({ minuteOfDay, onChange, onClose }: TimePickerProps) {
  const reportTime = useCallback(
    (_event: unknown, date: Date) => {
      if (Platform.OS === "android") onClose()
      onChange(date.getUTCHours() * 60 + date.getUTCMinutes())
    },
    [onChange, onClose],
  )

  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === "ios" ? "spinner" : "default"}
      timeZoneName="UTC"
      value={new Date(BASE_DATE_MS + minuteOfDay * MINUTE_MS)}
      onValueChange={reportTime}
      onDismiss={onClose}
    />
  )
}
