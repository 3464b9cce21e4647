import { describe, expect, it } from "vitest"
import { listNewUpiPayees } from "./upi-change.ts"

const website = { destType: "website", destValue: "https://example.in/" }

function buildUpiDestination(upiId, payeeName = "Shop") {
  return { destType: "upi", destValue: `upi://pay?pa=${upiId}&pn=${payeeName}` }
}

describe("listNewUpiPayees", () => {
  it.each([
    ["another UPI ID", buildUpiDestination("old@okbank")],
    ["a website", website],
  ])("lists a UPI ID that replaces %s", (_description, previous) => {
    const payees = listNewUpiPayees(
      [previous],
      [buildUpiDestination("new@okbank")],
    )

    expect(payees).toMatchObject([{ upiId: "new@okbank" }])
  })

  it("lists a UPI ID once when several time windows add it", () => {
    const added = buildUpiDestination("new@okbank")

    expect(listNewUpiPayees([website], [website, added, added])).toHaveLength(1)
  })

  it("lists nothing when only the payee name changes", () => {
    const payees = listNewUpiPayees(
      [buildUpiDestination("shop@okbank", "Old")],
      [buildUpiDestination("shop@okbank", "New")],
    )

    expect(payees).toEqual([])
  })

  it("lists nothing when the card stops collecting payments", () => {
    const previous = buildUpiDestination("shop@okbank")

    expect(listNewUpiPayees([previous], [website])).toEqual([])
  })
})
