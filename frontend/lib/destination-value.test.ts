import { formatDestinationValue } from "./destination-value"

describe("formatDestinationValue", () => {
  it.each([
    ["upi", "upi://pay?pa=shop@okbank&pn=Shop&cu=INR", "shop@okbank"],
    ["instagram", "https://www.instagram.com/tea.house/", "@tea.house"],
    ["whatsapp", "https://wa.me/919876543210", "98765 43210"],
    ["website", "https://www.example.in/", "example.in"],
    ["menu", "https://example.in/%E0%A4%95", "example.in/क"],
    ["menu", "https://example.in/100%", "example.in/100%"],
  ])("formats the %s link %s as %s", (destType, destValue, expectedText) => {
    expect(formatDestinationValue({ destType, destValue })).toBe(expectedText)
  })

  it("shortens a long link", () => {
    const destValue = `https://example.in/${"a".repeat(200)}`

    const text = formatDestinationValue({ destType: "website", destValue })

    expect(text).toBe(`example.in/${"a".repeat(48)}…`)
  })
})
