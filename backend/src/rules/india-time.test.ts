import { describe, expect, it } from "vitest"
import {
  addCalendarDays,
  listRecentIndiaDates,
  toIndiaTime,
} from "./india-time.ts"

describe("toIndiaTime", () => {
  it.each([
    [
      "2027-01-11T18:29:59Z",
      { date: "2027-01-11", weekday: 1, hour: 23, minute: 59 },
    ],
    [
      "2027-01-11T18:30:00Z",
      { date: "2027-01-12", weekday: 2, hour: 0, minute: 0 },
    ],
  ])("converts %s to IST", (instant, expectedTime) => {
    expect(toIndiaTime(new Date(instant))).toEqual(expectedTime)
  })
})

describe("addCalendarDays", () => {
  it.each([
    ["2027-01-01", -1, "2026-12-31"],
    ["2028-02-28", 1, "2028-02-29"],
  ])("moves %s by %i days to %s", (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate)
  })
})

describe("listRecentIndiaDates", () => {
  it("ends on the IST date of the instant", () => {
    expect(listRecentIndiaDates(new Date("2027-01-11T18:30:00Z"), 3)).toEqual([
      "2027-01-10",
      "2027-01-11",
      "2027-01-12",
    ])
  })
})
