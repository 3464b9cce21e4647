import { TextField } from "@/components/text-field"
import type {
  TimePickerAdapter,
  TimePickerProps,
} from "@/services/device/types/time-picker"

const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/

/** Takes a typed 24-hour time and closes, as Android's dialog does. */
export class FakeTimePicker implements TimePickerAdapter {
  TimePicker = TypedTimePicker
}

function TypedTimePicker({ onChange, onClose }: TimePickerProps) {
  function reportTime(text: string) {
    const [, hours, minutes] = TIME_PATTERN.exec(text) ?? []
    if (!hours || !minutes) return
    onClose()
    onChange(Number(hours) * 60 + Number(minutes))
  }

  return <TextField label="Time as HH:MM" autoFocus onChangeText={reportTime} />
}
