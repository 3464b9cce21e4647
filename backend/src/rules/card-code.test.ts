import fc from "fast-check"
import { describe, expect, it } from "vitest"
import {
  buildCardLink,
  CARD_CODE_ALPHABET,
  CARD_CODE_LENGTH,
  formatCardCode,
  normalizeCardCode,
  parseCardLink,
} from "./card-code.ts"

const BASE_URL = "https://tapsetu.example"

const cardCode = fc.string({
  unit: fc.constantFrom(...CARD_CODE_ALPHABET),
  minLength: CARD_CODE_LENGTH,
  maxLength: CARD_CODE_LENGTH,
})

describe("normalizeCardCode", () => {
  it.each([
    "7KQ4M2XD9RTA",
    "7kq4-m2xd-9rta",
    " 7KQ4 M2XD 9RTA ",
    "7KQ4–M2XD–9RTA",
    "७KQ४M२XD९RTA",
    "https://tapsetu.example/q/7KQ4M2XD9RTA",
    "HTTPS://TAPSETU.EXAMPLE/Q/7KQ4M2XD9RTA",
    "tapsetu.example/n/7kq4-m2xd-9rta/?from=print",
  ])("reads %j as 7KQ4M2XD9RTA", (input) => {
    expect(normalizeCardCode(input)).toEqual({
      ok: true,
      value: "7KQ4M2XD9RTA",
    })
  })

  it("reads I and L as 1 and O as 0", () => {
    expect(normalizeCardCode("IlOo-0000-0000")).toEqual({
      ok: true,
      value: "110000000000",
    })
  })

  it.each([
    ["", "required"],
    ["7KQ4M2XD9RT", "invalid_card_code"],
    ["7KQ4M2XD9RTAA", "invalid_card_code"],
    ["7KQ4M2XD9RTU", "invalid_card_code"],
    ["\u0000", "invalid_card_code"],
    ["https://tapsetu.example/q/%00", "invalid_card_code"],
    ["https://tapsetu.example/p/7KQ4M2XD9RTA", "invalid_card_code"],
  ])("rejects %j with %s", (input, error) => {
    expect(normalizeCardCode(input)).toEqual({ ok: false, error })
  })

  it("reads any code from its printed form in lower case", () => {
    fc.assert(
      fc.property(cardCode, (code) => {
        const result = normalizeCardCode(formatCardCode(code).toLowerCase())
        expect(result).toEqual({ ok: true, value: code })
      }),
      { seed: 1 },
    )
  })

  it("returns a well-formed code or an error for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        const result = normalizeCardCode(text)
        return !result.ok || /^[0-9A-Z]{12}$/.test(result.value)
      }),
      { seed: 1 },
    )
  })
})

describe("formatCardCode", () => {
  it("prints the code in groups of four", () => {
    expect(formatCardCode("7KQ4M2XD9RTA")).toBe("7KQ4-M2XD-9RTA")
  })
})

describe("parseCardLink", () => {
  it("reads the code and source of any link from buildCardLink", () => {
    fc.assert(
      fc.property(cardCode, fc.constantFrom("qr", "nfc"), (code, source) => {
        const link = buildCardLink(BASE_URL, code, source)
        expect(parseCardLink(link, BASE_URL)).toEqual({ code, source })
      }),
      { seed: 1 },
    )
  })

  it.each([
    "https://other.example/q/7KQ4M2XD9RTA",
    "https://tapsetu.example.other.example/q/7KQ4M2XD9RTA",
    "https://tapsetu.example@other.example/q/7KQ4M2XD9RTA",
    "upi://tapsetu.example/q/7KQ4M2XD9RTA",
    "https://tapsetu.example/p/chai-katta",
    "7KQ4M2XD9RTA",
  ])("returns null for %s", (text) => {
    expect(parseCardLink(text, BASE_URL)).toBeNull()
  })
})
