import { proposeNextCardName } from "./next-card-name"

describe("proposeNextCardName", () => {
  it.each([
    ["Table 1", "Table 2"],
    ["Table 9", "Table 10"],
    ["T-09", "T-10"],
    ["Room 007", "Room 008"],
    ["Floor 2 table 3 (AC)", "Floor 2 table 4 (AC)"],
    ["Counter", "Counter 2"],
    ["टेबल ३", "टेबल 4"],
  ])("follows %s with %s", (previousName, expectedName) => {
    expect(proposeNextCardName(previousName, [])).toBe(expectedName)
  })

  it("skips names that are in use", () => {
    expect(proposeNextCardName("Table 1", ["table 2", "Table 3"])).toBe(
      "Table 4",
    )
  })

  it("stays within the maximum name length", () => {
    expect(proposeNextCardName("a".repeat(40), [])).toBe(`${"a".repeat(39)}2`)
  })
})
