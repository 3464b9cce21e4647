import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { DESTINATION_TYPES, normalizeDestination } from "./destination.ts"

const BASE_URL = "https://tapsetu.example"

describe("normalizeDestination", () => {
  it.each([
    ["review", "g.page/r/CfX1/review", "https://g.page/r/CfX1/review"],
    ["menu", "example.in/menu", "https://example.in/menu"],
    ["website", "https://example.in", "https://example.in/"],
    ["instagram", "@tea.house", "https://www.instagram.com/tea.house/"],
    ["whatsapp", "098765 43210", "https://wa.me/919876543210"],
    ["whatsapp", "wa.me/919876543210?text=Hi", "https://wa.me/919876543210"],
    [
      "whatsapp",
      "https://api.whatsapp.com/send?phone=919876543210",
      "https://wa.me/919876543210",
    ],
  ])("converts the %s value %j to %s", (destType, destValue, expectedLink) => {
    const result = normalizeDestination({ destType, destValue }, BASE_URL)

    expect(result.value).toEqual({
      destType,
      destValue: expectedLink,
      profileId: null,
      menuId: null,
    })
  })

  it("builds a UPI link with a literal @ and spaces as %20", () => {
    const result = normalizeDestination(
      { destType: "upi", destValue: "shop@okbank", payeeName: "Tea & Toast" },
      BASE_URL,
    )

    expect(result.value.destValue).toBe(
      "upi://pay?pa=shop@okbank&pn=Tea%20%26%20Toast&cu=INR",
    )
  })

  it("renames the payee of a payment QR and keeps its merchant code", () => {
    const destValue = "upi://pay?pa=shop@okbank&pn=Merchant&mc=5812&am=90"

    const result = normalizeDestination(
      { destType: "upi", destValue, payeeName: "Chai Katta" },
      BASE_URL,
    )

    expect(result.value.destValue).toBe(
      "upi://pay?pa=shop@okbank&pn=Chai%20Katta&mc=5812&cu=INR",
    )
  })

  it.each([
    ["profile", { profileId: "profile-1", menuId: null }],
    ["menu", { profileId: null, menuId: "menu-1" }],
  ])("keeps only the reference that a %s uses", (destType, expectedIds) => {
    const result = normalizeDestination(
      { destType, destValue: "x", profileId: "profile-1", menuId: "menu-1" },
      BASE_URL,
    )

    expect(result.value).toEqual({ destType, destValue: "", ...expectedIds })
  })

  it.each([
    ["upi", "shop@", "destValue", "upi_id_missing_handle"],
    ["upi", "shop@okbank", "payeeName", "required"],
    ["whatsapp", "5876543210", "destValue", "invalid_phone"],
    ["profile", "", "profileId", "profile_required"],
    ["menu", "", "destValue", "required"],
    ["website", `${BASE_URL}/q/7KQ4M2XD9RTA`, "destValue", "url_is_card_link"],
    ["menu", "tapsetu.example/N/7kq4m2xd9rta", "destValue", "url_is_card_link"],
    [
      "website",
      `${BASE_URL}/q/%37KQ4%20M2XD9RTA`,
      "destValue",
      "url_is_card_link",
    ],
  ])("rejects the %s value %j", (destType, destValue, field, error) => {
    const result = normalizeDestination({ destType, destValue }, BASE_URL)

    expect(result).toEqual({ ok: false, field, error })
  })

  it("accepts its own output unchanged", () => {
    const text = fc.oneof(
      fc.string({ unit: "binary", maxLength: 20 }),
      fc.stringMatching(/^[a-z\d._@&=%/+ ]{0,20}$/),
      fc.constantFrom("", "\u0000", "\ud800", "98765 43210"),
    )
    const prefix = fc.constantFrom(
      "",
      "@",
      "example.in/",
      "instagram.com/",
      "shop@okbank",
      "upi://pay?pa=shop@okbank&tr=",
    )
    const input = fc.record({
      destType: fc.constantFrom(...DESTINATION_TYPES),
      destValue: fc.tuple(prefix, text).map((parts) => parts.join("")),
      payeeName: text,
      profileId: fc.option(fc.uuid()),
      menuId: fc.option(fc.uuid()),
    })

    fc.assert(
      fc.property(input, (destination) => {
        const result = normalizeDestination(destination, BASE_URL)
        fc.pre(result.ok)
        expect(normalizeDestination(result.value, BASE_URL)).toEqual(result)
      }),
      { seed: 1, numRuns: 1000 },
    )
  })
})
