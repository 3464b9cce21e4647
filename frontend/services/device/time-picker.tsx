import DateTimePicker from "@react-native-community/datetimepicker"
import { useCallback } from "react"
import { Platform } from "react-native"
import type { TimePickerAdapter, TimePickerProps } from "./types/time-picker"

const MINUTE_MS = 60_000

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
      value={new Date(minuteOfDay * MINUTE_MS)}
      onValueChange={reportTime}
      onDismiss={onClose}
    />
  )
}
