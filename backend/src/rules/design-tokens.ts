const LIGHT_COLORS = {
  background: "#fcf8f3",
  header: "#f9e1b9",
  surface: "#ffffff",
  "surface-muted": "#f0e8dc",
  "surface-raised": "#ffffff",
  "surface-inverse": "#2b1a0e",
  "on-inverse": "#ffffff",
  "on-inverse-muted": "#e8d5bf",
  "on-inverse-success": "#86efac",
  text: "#1c1410",
  "text-muted": "#655a50",
  primary: "#e6aa6b",
  "on-primary": "#1c1410",
  accent: "#8a4b12",
  "accent-tint": "#fbf0e1",
  divider: "#eee6dc",
  "input-border": "#8b8580",
  chart: "#b86e1e",
  "chart-peak": "#7a3f0c",
  illustration: "#2b1a0e",
  action: "#2b1a0e",
  "on-action": "#ffffff",
  banner: "#44403c",
  "warning-tint": "#fae6c6",
  success: "#15803d",
  "success-tint": "#e3f8e9",
  danger: "#b91c1c",
  "danger-tint": "#fee2e2",
  "on-danger": "#ffffff",
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Colors = Record<ColorName, string>

const DARK_COLORS: Colors = {
  background: "#14100c",
  header: "#2b1f14",
  surface: "#211a14",
  "surface-muted": "#2a211a",
  "surface-raised": "#4d3e30",
  "surface-inverse": "#3a2412",
  "on-inverse": "#ffffff",
  "on-inverse-muted": "#e8d5bf",
  "on-inverse-success": "#86efac",
  text: "#f7f1ea",
  "text-muted": "#b5a89b",
  primary: "#e6aa6b",
  "on-primary": "#1c1410",
  accent: "#f0bd85",
  "accent-tint": "#362818",
  divider: "#352b22",
  "input-border": "#8b8580",
  chart: "#e6aa6b",
  "chart-peak": "#fbe3c4",
  illustration: "#5c3a1c",
  action: "#e6aa6b",
  "on-action": "#1c1410",
  banner: "#44403c",
  "warning-tint": "#33260f",
  success: "#86efac",
  "success-tint": "#16291b",
  danger: "#f87171",
  "danger-tint": "#3b1815",
  "on-danger": "#1c1410",
}

/** The colours of the app and the customer pages, by colour scheme. */
export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS }

/**
 * Pastel sets for badges and icon tiles, equal in both colour schemes:
 * Tailwind's shades 100 (background), 700 (icon) and 800 (text).
 */
export const TONES = {
  amber: { background: "#fef3c7", icon: "#b45309", text: "#92400e" },
  blue: { background: "#dbeafe", icon: "#1d4ed8", text: "#1e40af" },
  gray: { background: "#efebe6", icon: "#44403c", text: "#57534e" },
  green: { background: "#dcfce7", icon: "#15803d", text: "#166534" },
  orange: { background: "#ffedd5", icon: "#c2410c", text: "#9a3412" },
  pink: { background: "#fce7f3", icon: "#be185d", text: "#9d174d" },
  red: { background: "#fee2e2", icon: "#b91c1c", text: "#991b1b" },
  teal: { background: "#ccfbf1", icon: "#0f766e", text: "#115e59" },
  violet: { background: "#ede9fe", icon: "#6d28d9", text: "#5b21b6" },
}

export type Tone = keyof typeof TONES
