import { describe, expect, it } from "vitest"
import { formatContactPhone, normalizeContactPhone } from "./contact-fields.ts"

const VALID_NUMBERS = [
  ["", ""],
  ["098765 43210", "+919876543210"],
  ["९८७६५४३२१०", "+919876543210"],
  ["(020) 2445-1234", "+912024451234"],
  ["+91 253 231 4567", "+912532314567"],
  ["1800 209 8282", "18002098282"],
  ["2445 1234", "24451234"],
  ["00971 50 123 4567", "+971501234567"],
]

describe("normalizeContactPhone", () => {
  it.each(VALID_NUMBERS)("normalises %j to %j", (input, value) => {
    expect(normalizeContactPhone(input)).toEqual({ ok: true, value })
  })

  it.each(["987654321", "5876543210", "+91 98765", "call me", "12"])(
    "rejects %j",
    (input) => {
      expect(normalizeContactPhone(input)).toEqual({
        ok: false,
        error: "invalid_contact_phone",
      })
    },
  )

  it.each(VALID_NUMBERS)("accepts the formatted form of %j", (_, value) => {
    expect(normalizeContactPhone(formatContactPhone(value))).toEqual({
      ok: true,
      value,
    })
  })
})

describe("formatContactPhone", () => {
  it.each([
    ["+919876543210", "98765 43210"],
    ["+912024451234", "020 2445 1234"],
    ["+912532314567", "0253 231 4567"],
    ["+971501234567", "+971501234567"],
  ])("formats %s as %s", (phone, expectedText) => {
    expect(formatContactPhone(phone)).toBe(expectedText)
  })
})
