import { getLinkKind, type LinkKind } from "@rules/profile-display"

import type { IconName } from "@/components/icon"

const LINK_ICONS: Record<LinkKind, IconName> = {
  review: "star-outline",
  map: "map-outline",
  instagram: "logo-instagram",
  facebook: "logo-facebook",
  youtube: "logo-youtube",
  linkedin: "logo-linkedin",
  whatsapp: "logo-whatsapp",
  food: "restaurant-outline",
  website: "globe-outline",
}

/** A longer heading does not fit on one line in a title's font size. */
export const LONG_HEADING_LENGTH = 22

export function getLinkIcon(url: string): IconName {
  return LINK_ICONS[getLinkKind(url)]
}

export function removeUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//, "")
}
