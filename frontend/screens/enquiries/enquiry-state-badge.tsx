import type { Tone } from "@rules/design-tokens"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/badge"
import type { Enquiry } from "@/services/api/enquiry-cache"

const TONE_BY_STATE: Partial<Record<string, Tone>> = {
  new: "amber",
  replied: "green",
  closed: "gray",
}

export function EnquiryStateBadge({ state }: Pick<Enquiry, "state">) {
  const { t } = useTranslation()
  const tone = TONE_BY_STATE[state]
  // A newer server can send a state that this build does not know.
  if (!tone) return null
  return <Badge label={t(`enquiries.states.${state}`)} tone={tone} />
}
