import { describe, expect, it } from "vitest"

import { normalizeSlug, PROFILE_RULES } from "./profile-fields.ts"

describe("PROFILE_RULES", () => {
  it.each([
    ["phone", "98765 43210", "+919876543210"],
    ["phone", "020-2553 1234", "+912025531234"],
    ["phone", "1800 123 4567", "18001234567"],
    ["phone", " ", ""],
    ["whatsapp", "https://wa.me/919876543210", "+919876543210"],
    ["whatsapp", "", ""],
    ["email", " Asha@Example.in ", "asha@example.in"],
  ])("normalises the %s %j to %j", (field, input, value) => {
    expect(PROFILE_RULES[field](input)).toEqual({ ok: true, value })
  })

  it.each([
    ["name", " ", "required"],
    ["about", "a".repeat(601), "too_long"],
    ["phone", "2553 1234", "invalid_business_phone"],
    ["whatsapp", "020-2553 1234", "invalid_phone"],
    ["email", "asha@example", "invalid_email"],
    ["email", "\ud800@example.in", "invalid_email"],
  ])("rejects an invalid %s (%#)", (field, input, error) => {
    expect(PROFILE_RULES[field](input)).toEqual({ ok: false, error })
  })
})

describe("normalizeSlug", () => {
  it.each([
    [" Chai Katta ", "chai-katta"],
    ["chai_katta-२४", "chai-katta-24"],
  ])("normalises %j to %s", (input, value) => {
    expect(normalizeSlug(input)).toEqual({ ok: true, value })
  })

  it.each([
    ["ab", "invalid_slug_length"],
    ["a".repeat(31), "invalid_slug_length"],
    ["चाय", "invalid_slug"],
    ["chai/katta", "invalid_slug"],
  ])("rejects %s with %s", (input, error) => {
    expect(normalizeSlug(input)).toEqual({ ok: false, error })
  })
})
