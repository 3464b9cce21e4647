import { describe, expect, it } from "vitest"
import { normalizeVerificationCode } from "./verification-code.ts"

describe("normalizeVerificationCode", () => {
  it.each(["012345", " 012 345 ", "012-345", "०१२३४५"])(
    "reads %j as 012345",
    (input) => {
      expect(normalizeVerificationCode(input)).toEqual({
        ok: true,
        value: "012345",
      })
    },
  )

  it.each(["", "12345", "1234567", "12345a"])("rejects %j", (input) => {
    expect(normalizeVerificationCode(input)).toEqual({
      ok: false,
      error: "invalid_verification_code",
    })
  })
})
