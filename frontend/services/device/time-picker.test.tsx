import { render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { createTimePickerAdapter } from "./time-picker"

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker")

function renderPicker(minuteOfDay = 750) {
  const { TimePicker } = createTimePickerAdapter()
  const handlers = { onChange: jest.fn(), onClose: jest.fn() }
  render(<TimePicker minuteOfDay={minuteOfDay} {...handlers} />)
  return { ...handlers, pickerProps: screen.root.props }
}

it("shows the minute of the day in any time zone", () => {
  const { value, timeZoneName } = renderPicker(750).pickerProps

  expect(value.toLocaleTimeString("en-GB", { timeZone: timeZoneName })).toBe(
    "12:30:00",
  )
})

it("does not pass midnight as timestamp 0, which iOS ignores", () => {
  const { value } = renderPicker(0).pickerProps

  expect(value.getTime()).not.toBe(0)
})

it("reports the minute of the day in any time zone", () => {
  const { pickerProps, onChange } = renderPicker()

  pickerProps.onValueChange({}, new Date("1970-01-01T15:30:00Z"))

  expect(onChange).toHaveBeenCalledWith(930)
})

it("closes after a choice on Android only", () => {
  const { pickerProps, onClose } = renderPicker()

  pickerProps.onValueChange({}, new Date(0))

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }))
})

it("reports no time when it is dismissed", () => {
  const { pickerProps, onChange, onClose } = renderPicker()

  pickerProps.onDismiss()

  expect(onClose).toHaveBeenCalled()
  expect(onChange).not.toHaveBeenCalled()
})
