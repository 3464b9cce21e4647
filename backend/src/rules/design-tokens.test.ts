import { describe, expect, it } from "vitest"
import { COLORS, TONES } from "./design-tokens.ts"

// WCAG 2 relative luminance and contrast ratio.
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(firstHex, secondHex) {
  const luminances = [firstHex, secondHex].map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(Object.entries(COLORS))("%s colours", (_scheme, colors) => {
  it.each([
    ["text", "background"],
    ["text-muted", "background"],
    ["text-muted", "header"],
    ["text-muted", "surface-muted"],
    ["accent", "accent-tint"],
    ["accent", "header"],
    ["accent", "warning-tint"],
    ["success", "success-tint"],
    ["danger", "surface"],
    ["danger", "danger-tint"],
    ["on-primary", "primary"],
    ["on-action", "action"],
    ["on-danger", "danger"],
    ["on-inverse", "banner"],
    ["on-inverse-muted", "surface-inverse"],
    ["on-inverse-success", "surface-inverse"],
  ])("give %s on %s a contrast of at least 4.5", (textName, backgroundName) => {
    expect(
      getContrastRatio(colors[textName], colors[backgroundName]),
    ).toBeGreaterThanOrEqual(4.5)
  })
})

it.each(Object.entries(TONES))(
  "gives %s badge text a contrast of at least 4.5",
  (_name, { text, background }) => {
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5)
  },
)
