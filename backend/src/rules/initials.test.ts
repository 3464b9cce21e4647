import { describe, expect, it } from "vitest"

import { getInitials } from "./initials.ts"

describe("getInitials", () => {
  it.each([
    ["chai katta cafe", "CK"],
    ["Rao & Sons", "RS"],
    ["Dr. Sunil Patil", "SP"],
    ["Drishti Opticals", "DO"],
    ["डॉ. स्नेहा", "स्ने"],
    ["प्रिया देशमुख", "प्रि"],
    ["முருகன் கடை", "மு"],
    ["ஸ்ரீ லட்சுமி", "ஸ்ரீ"],
    ["☕", ""],
  ])("abbreviates %s to %j", (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials)
  })
})
