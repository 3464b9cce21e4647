import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { formatPhoneNumber, normalizePhoneNumber } from "./phone-number.ts"

describe("normalizePhoneNumber", () => {
  it.each([
    "98765 43210",
    "+91-98765-43210",
    "098765 43210",
    "+91 098765 43210",
    "(0091) 98765.43210",
    "\u202a+91 98765\u201143210\u202c",
    "९८७६५४३२१०",
  ])("normalises %j to +919876543210", (input) => {
    expect(normalizePhoneNumber(input)).toEqual({
      ok: true,
      value: "+919876543210",
    })
  })

  it("keeps a leading 91 that is part of the ten digits", () => {
    expect(normalizePhoneNumber("9123456789").value).toBe("+919123456789")
  })

  it.each([
    [" ", "required"],
    ["5876543210", "invalid_phone"],
    ["987654321", "invalid_phone"],
    ["+1 9876543210", "invalid_phone"],
    ["+91 98765432", "invalid_phone"],
  ])("rejects %j with %s", (input, error) => {
    expect(normalizePhoneNumber(input)).toEqual({ ok: false, error })
  })

  it("reads back any mobile number written by formatPhoneNumber", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\+91[6-9]\d{9}$/), (phone) => {
        expect(normalizePhoneNumber(formatPhoneNumber(phone)).value).toBe(phone)
      }),
      { seed: 1 },
    )
  })
})

describe("formatPhoneNumber", () => {
  it.each([
    ["+919876543210", "98765 43210"],
    ["020 2553 1234", "020 2553 1234"],
  ])("formats %s as %s", (phone, expectedText) => {
    expect(formatPhoneNumber(phone)).toBe(expectedText)
  })
})
