import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { normalizeSlug } from "../rules/profile-fields.ts"
import { listSlugCandidates } from "./slug-suggestion.ts"

describe("listSlugCandidates", () => {
  it.each([
    ["Chai Katta", "chai-katta"],
    ["Rao's Café & Co.", "raos-cafe-co"],
    ["चाय कट्टा", "chay-katta"],
    ["শর্মা মিষ্টি", "sharma-mishti"],
    ["संजय दंत", "sanjay-dant"],
    ["अंबिका", "ambika"],
    ["వెంకట", "venkata"],
    ["ગણેશ", "ganesh"],
    ["முருகன்", "murukan"],
    ["రాజు", "raju"],
    ["ಶ್ರೀ ಗಣೇಶ", "shri-ganesha"],
    ["Om", "om-profile"],
    ["☕", "my-profile"],
  ])("starts the candidates for %s with %s", (text, expectedSlug) => {
    expect(listSlugCandidates(text)[0]).toBe(expectedSlug)
  })

  it("lists only valid slugs for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme", maxLength: 80 }), (text) => {
        for (const slug of listSlugCandidates(text)) {
          expect(normalizeSlug(slug)).toEqual({ ok: true, value: slug })
        }
      }),
      { seed: 1 },
    )
  })
})
