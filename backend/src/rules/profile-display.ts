type ProfileIdentity = { name: string; title: string; businessName: string }

export type LinkKind =
  | "review"
  | "map"
  | "instagram"
  | "facebook"
  | "youtube"
  | "linkedin"
  | "whatsapp"
  | "food"
  | "website"

// Each pattern is tested against the host, without "www.", and the path.
const LINK_PATTERNS: [LinkKind, RegExp][] = [
  ["review", /^(?:g\.page|search\.google\.com)\/.*review/],
  ["map", /^(?:maps\.app\.goo\.gl|maps\.google\.com|google\.com\/maps)\//],
  ["instagram", /^instagram\.com\//],
  ["facebook", /^(?:(?:m\.)?facebook\.com|fb\.com|fb\.me)\//],
  ["youtube", /^(?:(?:m\.)?youtube\.com|youtu\.be)\//],
  ["linkedin", /^(?:in\.)?linkedin\.com\//],
  ["whatsapp", /^(?:wa\.me|(?:\w+\.)?whatsapp\.com)\//],
  ["food", /^(?:zomato|swiggy)\.com\//],
]

/** Chooses the icon of a link from its normalised https URL. */
export function getLinkKind(url: string): LinkKind {
  const address = url.replace(/^https:\/\/(?:www\.)?/, "")
  const match = LINK_PATTERNS.find(([, pattern]) => pattern.test(address))
  return match?.[0] ?? "website"
}

/** The business leads when there is one, and the person follows. */
export function getProfileHeadings({
  name,
  title,
  businessName,
}: ProfileIdentity): { heading: string; subheading: string } {
  const heading = businessName || name
  const details = heading === name ? [title] : [name, title]
  return { heading, subheading: details.filter(Boolean).join(" · ") }
}

export function getProfilePath(slug: string): string {
  return `/p/${slug}`
}

export function buildDirectionsLink(address: string): string {
  const destination = encodeURIComponent(address.replaceAll("\n", ", "))
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`
}

export function buildEmailLink(email: string): string {
  return `mailto:${encodeURIComponent(email).replace("%40", "@")}`
}
