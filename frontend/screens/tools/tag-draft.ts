import { buildCardLink } from "@rules/card-code"
import { normalizeHttpsUrl } from "@rules/https-url"
import { normalizeText } from "@rules/text"
import { createTextRecord, createUriRecord } from "@/lib/ndef"
import type { NdefRecord } from "@/services/device/types/nfc"

/** More than any tag holds, so the tag's own capacity is what limits it. */
const MAX_TEXT_LENGTH = 8192

/** The write form's values. `kind` says which of the others applies. */
export type TagDraft = {
  kind: "link" | "text" | "card"
  link: string
  text: string
  cardCode: string
}

export function normalizeTagText(input: string) {
  return normalizeText(input, {
    maxLength: MAX_TEXT_LENGTH,
    isRequired: true,
    isMultiline: true,
  })
}

/** Returns null while the applicable value is missing or invalid. */
export function createDraftRecord(
  draft: TagDraft,
  { publicBaseUrl, language }: { publicBaseUrl: string; language: string },
): NdefRecord | null {
  if (draft.kind === "card") {
    if (draft.cardCode === "") return null
    return createUriRecord(buildCardLink(publicBaseUrl, draft.cardCode, "nfc"))
  }
  if (draft.kind === "link") {
    const url = normalizeHttpsUrl(draft.link)
    return url.ok ? createUriRecord(url.value) : null
  }
  const text = normalizeTagText(draft.text)
  return text.ok ? createTextRecord(text.value, language) : null
}
