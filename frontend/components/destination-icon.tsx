import type { Tone } from "@rules/design-tokens"
import type { DestinationType } from "@rules/destination"
import type { IconName } from "./icon"
import { IconTile } from "./icon-tile"

type Appearance = { icon: IconName; tone: Tone }

// Partial, because a newer server can send a type that this build lacks.
const APPEARANCES: Partial<Record<DestinationType, Appearance>> = {
  review: { icon: "star", tone: "amber" },
  upi: { icon: "wallet", tone: "violet" },
  instagram: { icon: "logo-instagram", tone: "pink" },
  whatsapp: { icon: "logo-whatsapp", tone: "green" },
  menu: { icon: "restaurant", tone: "orange" },
  website: { icon: "globe-outline", tone: "blue" },
  profile: { icon: "person-circle", tone: "teal" },
}

const FALLBACK_APPEARANCE: Appearance = { icon: "link", tone: "gray" }

type DestinationIconProps = { type: DestinationType; size?: number }

export function DestinationIcon({ type, size }: DestinationIconProps) {
  return (
    <IconTile {...(APPEARANCES[type] ?? FALLBACK_APPEARANCE)} size={size} />
  )
}
