import { describe, expect, it } from "vitest"
import { normalizeInstagramHandle } from "./instagram.ts"

describe("normalizeInstagramHandle", () => {
  it.each([
    "tea.house",
    "@tea.house",
    " @Tea.House ",
    "instagram.com/tea.house/?igsh=x",
    "https://www.instagram.com/tea.house/",
    "http://instagram.com/_u/tea.house",
    "https://www.instagram.com/tea.house/reels/",
  ])("reads the handle of %j", (input) => {
    expect(normalizeInstagramHandle(input)).toEqual({
      ok: true,
      value: "tea.house",
    })
  })

  it.each([
    ["", "required"],
    ["https://www.instagram.com/p/AbC123/", "instagram_post"],
    ["https://www.instagram.com/reel/AbC123/", "instagram_post"],
    ["https://www.instagram.com/tea.house/p/AbC123/", "instagram_post"],
    ["instagram.com", "invalid_instagram"],
    ["instagram.com/explore/", "invalid_instagram"],
    ["https://example.in/tea.house", "invalid_instagram"],
    ["tea house", "invalid_instagram"],
    ["..", "invalid_instagram"],
    ["a".repeat(31), "invalid_instagram"],
  ])("rejects %j with %s", (input, error) => {
    expect(normalizeInstagramHandle(input)).toEqual({ ok: false, error })
  })
})
