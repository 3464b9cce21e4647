import { COLORS, type Colors } from "../../rules/design-tokens.ts"

function toCustomProperties(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(";")
}

/** Each colour token as a CSS variable that follows the system's scheme. */
export const TOKEN_STYLES = `
:root{color-scheme:light dark;${toCustomProperties(COLORS.light)}}
@media(prefers-color-scheme:dark){:root{${toCustomProperties(COLORS.dark)}}}
`
