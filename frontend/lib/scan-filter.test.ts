import { createScanFilter } from "./scan-filter"

function filterScans(scans) {
  const isNewScan = createScanFilter()
  return scans.map(([content, timeMs]) => isNewScan(content, timeMs))
}

it("accepts a code once for as long as it stays in view", () => {
  const scans = [0, 1500, 3000, 4500].map((timeMs) => ["a", timeMs])

  expect(filterScans(scans)).toEqual([true, false, false, false])
})

it("accepts a code again after 2 s out of view", () => {
  const scans = [0, 2000].map((timeMs) => ["a", timeMs])

  expect(filterScans(scans)).toEqual([true, true])
})

it("accepts each of two codes in one frame once", () => {
  const scans = ["a", "b", "a", "b"].map((content) => [content, 0])

  expect(filterScans(scans)).toEqual([true, true, false, false])
})
