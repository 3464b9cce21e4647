import type { Tone } from "@rules/design-tokens"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/badge"
import type { SupportRequest } from "@/services/api/support"

const STATE_TONES: Record<SupportRequest["state"], Tone> = {
  open: "amber",
  answered: "green",
  closed: "gray",
}

export function SupportStateBadge({ state }: Pick<SupportRequest, "state">) {
  const { t } = useTranslation()
  return (
    <Badge label={t(`support.states.${state}`)} tone={STATE_TONES[state]} />
  )
}
