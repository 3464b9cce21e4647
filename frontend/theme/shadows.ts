export const SURFACE_SHADOW = { boxShadow: "0 1px 3px rgba(43, 26, 14, 0.08)" }

export const OVERLAY_SHADOW = { boxShadow: "0 6px 24px rgba(0, 0, 0, 0.25)" }
