import fc from "fast-check"
import { describe, expect, it } from "vitest"
import {
  arePeriodsOverlapping,
  findLiveTimeWindow,
  normalizeTimeWindows,
} from "./time-windows.ts"

const BASE_URL = "https://tapsetu.example"
const [SUNDAY, MONDAY, TUESDAY, SATURDAY] = [0, 1, 2, 6]

function buildWindow(weekdays, startHour, endHour) {
  return {
    weekdays,
    startMinute: startHour * 60,
    endMinute: endHour * 60,
    destType: "menu",
    destValue: "example.in/lunch",
  }
}

describe("findLiveTimeWindow", () => {
  const mondayLunch = buildWindow([MONDAY], 12, 15)
  const saturdayNight = buildWindow([SATURDAY], 22, 2)
  const allTuesday = buildWindow([TUESDAY], 0, 0)

  // 2027-01-11 is a Monday.
  it.each([
    ["2027-01-11T11:59:59+05:30", undefined],
    ["2027-01-11T12:00:00+05:30", mondayLunch],
    ["2027-01-11T14:59:59+05:30", mondayLunch],
    ["2027-01-11T15:00:00+05:30", undefined],
    ["2027-01-11T18:29:59Z", undefined],
    ["2027-01-11T18:30:00Z", allTuesday],
    ["2027-01-12T23:59:59+05:30", allTuesday],
    ["2027-01-13T13:00:00+05:30", undefined],
    ["2027-01-16T01:00:00+05:30", undefined],
    ["2027-01-17T01:59:00+05:30", saturdayNight],
    ["2027-01-17T02:00:00+05:30", undefined],
  ])("selects the window that contains %s", (instant, expectedWindow) => {
    const timeWindows = [mondayLunch, saturdayNight, allTuesday]

    const liveWindow = findLiveTimeWindow(timeWindows, new Date(instant))

    expect(liveWindow).toBe(expectedWindow)
  })
})

describe("arePeriodsOverlapping", () => {
  it("is true exactly when both periods are live in some hour", () => {
    const hour = fc.integer({ min: 0, max: 23 })
    const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
    const period = fc
      .tuple(weekdays, hour, hour)
      .map((parts) => buildWindow(...parts))
    const hoursOfWeek = Array.from(
      { length: 7 * 24 },
      (_, index) => new Date(index * 3_600_000),
    )

    fc.assert(
      fc.property(period, period, (first, second) => {
        const hasSharedHour = hoursOfWeek.some(
          (instant) =>
            findLiveTimeWindow([first], instant) &&
            findLiveTimeWindow([second], instant),
        )
        expect(arePeriodsOverlapping(first, second)).toBe(hasSharedHour)
      }),
      { seed: 1 },
    )
  })
})

describe("normalizeTimeWindows", () => {
  it("sorts the weekdays and normalises the destination", () => {
    const input = buildWindow([TUESDAY, MONDAY, TUESDAY], 12, 15)

    expect(normalizeTimeWindows([input], BASE_URL).value).toMatchObject([
      { weekdays: [MONDAY, TUESDAY], destValue: "https://example.in/lunch" },
    ])
  })

  it("accepts a window that starts when another ends", () => {
    const inputs = [buildWindow([MONDAY], 9, 12), buildWindow([MONDAY], 12, 15)]

    expect(normalizeTimeWindows(inputs, BASE_URL).ok).toBe(true)
  })

  it("rejects an overlap across the end of the week", () => {
    const inputs = [buildWindow([SATURDAY], 22, 2), buildWindow([SUNDAY], 1, 5)]

    expect(normalizeTimeWindows(inputs, BASE_URL)).toMatchObject({
      error: "time_windows_overlap",
      index: 1,
    })
  })

  it("rejects a fifth window", () => {
    const inputs = [0, 1, 2, 3, 4].map((day) => buildWindow([day], 12, 15))

    expect(normalizeTimeWindows(inputs, BASE_URL)).toMatchObject({
      error: "too_many_time_windows",
    })
  })

  it.each([
    [{ weekdays: [] }, "weekdays", "weekdays_required"],
    [{ weekdays: [7] }, "weekdays", "weekdays_required"],
    [{ startMinute: -1 }, "startMinute", "invalid_time"],
    [{ endMinute: 1440 }, "endMinute", "invalid_time"],
    [{ destValue: "http://example.in" }, "destValue", "url_not_https"],
  ])("rejects a window with %j", (overrides, field, error) => {
    const input = { ...buildWindow([MONDAY], 12, 15), ...overrides }

    expect(normalizeTimeWindows([input], BASE_URL)).toEqual({
      ok: false,
      index: 0,
      field,
      error,
    })
  })
})
