import { buildTapDaily } from "@/test/insights"
import { getPercentChange, rankCards, sumTaps } from "./tap-totals"

const RANGE = {
  from: "2026-12-31",
  to: "2027-01-02",
  items: [
    buildTapDaily("door", "2026-12-31", { 10: 2 }, 1),
    buildTapDaily("door", "2027-01-02", { 10: 1, 23: 4 }),
    buildTapDaily("counter", "2027-01-02", { 0: 9 }, 3),
  ],
}

describe("sumTaps", () => {
  it("lists a day without rows as zero", () => {
    expect(sumTaps(RANGE).byDay).toEqual([
      { date: "2026-12-31", total: 2 },
      { date: "2027-01-01", total: 0 },
      { date: "2027-01-02", total: 14 },
    ])
  })

  it("adds the hours element-wise", () => {
    expect(sumTaps(RANGE).byHour).toEqual(
      Object.assign(Array(24).fill(0), { 0: 9, 10: 3, 23: 4 }),
    )
  })

  it("counts only `cardId` when given", () => {
    expect(sumTaps(RANGE, "door")).toMatchObject({ total: 7, nfcTotal: 1 })
  })
})

it("ranks cards by taps, with untapped cards last", () => {
  const cards = [{ id: "wall" }, { id: "door" }, { id: "counter" }]

  expect(rankCards(cards, sumTaps(RANGE))).toEqual([
    { card: { id: "counter" }, tapCount: 9 },
    { card: { id: "door" }, tapCount: 7 },
    { card: { id: "wall" }, tapCount: 0 },
  ])
})

it.each([
  [118, 100, 18],
  [0, 40, -100],
  [5, 0, null],
])(
  "gives the change to %i from %i as %p",
  (current, previous, expectedChange) => {
    expect(getPercentChange(current, previous)).toBe(expectedChange)
  },
)
