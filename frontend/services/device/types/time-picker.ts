import type { ComponentType } from "react"

export type TimePickerProps = {
  /** Minutes after midnight. */
  minuteOfDay: number
  /** Keep both callbacks stable: a new identity resets Android's dialog. */
  onChange: (minuteOfDay: number) => void
  /** A dialog has closed, with or without a change. A wheel never calls it. */
  onClose: () => void
}

export type TimePickerAdapter = {
  /** While mounted, shows a dialog on Android and an inline wheel on iOS. */
  TimePicker: ComponentType<TimePickerProps>
}
