import { describe, expect, it } from "vitest"
import { normalizeText } from "./text.ts"

describe("normalizeText", () => {
  it.each([
    ["  Table \n 4 ", "Table 4"],
    ["Chai\u0000 Katta\ud800", "Chai Katta"],
    ["<b>Rao</b> & Sons ☕", "<b>Rao</b> & Sons ☕"],
    ["दर्\u200dया", "दर्\u200dया"],
  ])("normalises %j to %j", (input, expectedText) => {
    expect(normalizeText(input, { maxLength: 40 }).value).toBe(expectedText)
  })

  it("keeps the line breaks of multiline text", () => {
    const result = normalizeText("a\r\nb", { maxLength: 9, isMultiline: true })

    expect(result.value).toBe("a\nb")
  })

  it("rejects required text that is only whitespace", () => {
    const result = normalizeText(" \n", { maxLength: 9, isRequired: true })

    expect(result).toEqual({ ok: false, error: "required" })
  })

  it.each([
    [" abc ", { ok: true, value: "abc" }],
    ["abcd", { ok: false, error: "too_long" }],
  ])("measures %j after trimming", (input, expectedResult) => {
    expect(normalizeText(input, { maxLength: 3 })).toEqual(expectedResult)
  })
})
