import { listRecentIndiaDates } from "@rules/india-time"
import { createI18n } from "@/services/i18n"
import { createFormatters } from "./formatters"

const formatters = createFormatters(createI18n("en").t)
// 17:30 IST on Monday, 11 January 2027.
const NOW = new Date("2027-01-11T12:00:00Z")

it.each([
  ["2027-01-11T18:29:59Z", "11 Jan 2027"],
  ["2027-01-11T18:30:00Z", "12 Jan 2027"],
  ["2027-08-14", "14 Aug 2027"],
])("formats %s as the IST date %s", (input, expectedText) => {
  expect(formatters.formatDate(input)).toBe(expectedText)
})

it("names the weekday and month in a long date", () => {
  expect(formatters.formatLongDate(NOW)).toBe("Monday, 11 January")
})

it.each([
  ["2027-01-11T12:00:00Z", "11 Jan, 5:30 pm"],
  ["2026-12-31T18:29:00Z", "31 Dec 2026, 11:59 pm"],
])("formats %s as the date and time %s", (input, expectedText) => {
  expect(formatters.formatDateTime(input, NOW)).toBe(expectedText)
})

it.each([
  [0, "12:00 am"],
  [9 * 60 + 5, "9:05 am"],
  [12 * 60, "12:00 pm"],
  [24 * 60, "12:00 am"],
])("formats minute %i of the day as %s", (minuteOfDay, expectedText) => {
  expect(formatters.formatClockTime(minuteOfDay)).toBe(expectedText)
})

it.each([
  [0, "12–1 am"],
  [11, "11 am–12 pm"],
  [17, "5–6 pm"],
  [23, "11 pm–12 am"],
])("formats hour %i as the range %s", (hour, expectedText) => {
  expect(formatters.formatHourRange(hour)).toBe(expectedText)
})

it.each([
  ["2027-01-11T12:05:00Z", "just now"],
  ["2027-01-11T11:48:00Z", "12 min ago"],
  ["2027-01-11T11:00:00Z", "1 hour ago"],
  ["2027-01-10T18:30:00Z", "17 hours ago"],
  ["2027-01-10T18:29:59Z", "yesterday"],
  ["2027-01-08T06:00:00Z", "8 Jan"],
  ["2026-01-08T06:00:00Z", "8 Jan 2026"],
])("describes %s as %s", (input, expectedText) => {
  expect(formatters.formatTimeAgo(input, NOW)).toBe(expectedText)
})

it.each([
  [7, ["Tue", "Wed", "Thu", "Fri", "Sat", "Sun", "Mon"]],
  [30, ["13 Dec", "23 Dec", "1 Jan", "11 Jan"]],
  [90, ["14 Oct", "13 Nov", "12 Dec", "11 Jan"]],
])("labels a chart of %i days", (dayCount, expectedLabels) => {
  expect(
    formatters.formatChartLabels(listRecentIndiaDates(NOW, dayCount)),
  ).toEqual(expectedLabels)
})
