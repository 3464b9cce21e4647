import nativewindPreset from "nativewind/preset"
import type { Config } from "tailwindcss"
import plugin from "tailwindcss/plugin"
import { COLORS, type Colors } from "../backend/src/rules/design-tokens"

/** Maps #rrggbb colours to "r g b" variables, so that `bg-text/50` works. */
function toCssVariables(colors: Colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [
      `--color-${name}`,
      [1, 3, 5]
        .map((index) => parseInt(hex.slice(index, index + 2), 16))
        .join(" "),
    ]),
  )
}

export default {
  // Absolute, because dev/ uses this config from another directory.
  content: [`${__dirname}/{components,navigation,screens}/**/*.{ts,tsx}`],
  presets: [nativewindPreset],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(COLORS.light).map((name) => [
          name,
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
      ),
      borderRadius: { card: "16px", control: "14px" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toCssVariables(COLORS.light),
        "@media (prefers-color-scheme: dark)": {
          ":root": toCssVariables(COLORS.dark),
        },
      }),
    ),
  ],
} satisfies Config
