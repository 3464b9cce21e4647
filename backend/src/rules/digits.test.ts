import { describe, expect, it } from "vitest"
import { convertToAsciiDigits } from "./digits.ts"

describe("convertToAsciiDigits", () => {
  it.each([
    ["Devanagari", "०१२३४५६७८९"],
    ["Bengali", "০১২৩৪৫৬৭৮৯"],
    ["Gujarati", "૦૧૨૩૪૫૬૭૮૯"],
    ["Tamil", "௦௧௨௩௪௫௬௭௮௯"],
    ["Telugu", "౦౧౨౩౪౫౬౭౮౯"],
    ["Kannada", "೦೧೨೩೪೫೬೭೮೯"],
  ])("converts %s digits", (_script, digits) => {
    expect(convertToAsciiDigits(digits)).toBe("0123456789")
  })

  it("leaves other characters unchanged", () => {
    expect(convertToAsciiDigits("टेबल ४, Table 5")).toBe("टेबल 4, Table 5")
  })
})
