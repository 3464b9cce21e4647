import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { normalizeHttpsUrl } from "./https-url.ts"

describe("normalizeHttpsUrl", () => {
  it.each([
    ["example.in/menu", "https://example.in/menu"],
    ["  HTTPS://Example.IN/Menu \n", "https://example.in/Menu"],
    ["\u200ehttps://example.in/\u200e", "https://example.in/"],
    ["example.in:8443/menu", "https://example.in:8443/menu"],
    ["example.in/our menu.pdf", "https://example.in/our%20menu.pdf"],
    ["youtube.com/@chaikatta", "https://youtube.com/@chaikatta"],
    [
      "https://example.in/मेनू?a=b%20c",
      "https://example.in/%E0%A4%AE%E0%A5%87%E0%A4%A8%E0%A5%82?a=b%20c",
    ],
  ])("normalises %j to %s", (input, expectedUrl) => {
    expect(normalizeHttpsUrl(input)).toEqual({ ok: true, value: expectedUrl })
  })

  it.each([
    [" ", "required"],
    ["http://example.in", "url_not_https"],
    ["javascript:alert(1)", "url_unsupported_scheme"],
    ["upi://pay?pa=shop@okbank", "url_unsupported_scheme"],
    ["https://bank.in@other.example", "url_has_credentials"],
    ["chai katta", "invalid_url"],
    ["menu", "invalid_url"],
    ["https://192.168.1.1/", "invalid_url"],
  ])("rejects %j with %s", (input, error) => {
    expect(normalizeHttpsUrl(input)).toEqual({ ok: false, error })
  })

  it("rejects a URL that exceeds the maximum length once encoded", () => {
    const result = normalizeHttpsUrl(`example.in/${"क".repeat(300)}`)

    expect(result).toEqual({ ok: false, error: "url_too_long" })
  })

  it("returns printable ASCII for any path, so it is safe in a header", () => {
    const path = fc.string({ unit: "binary", maxLength: 40 })
    fc.assert(
      fc.property(path, (text) => {
        expect(normalizeHttpsUrl(`example.in/${text}`)).toEqual({
          ok: true,
          value: expect.stringMatching(/^https:\/\/example\.in\/[!-~]*$/),
        })
      }),
      { seed: 1 },
    )
  })
})
