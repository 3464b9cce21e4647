import { randomInt } from "node:crypto"
import anyAscii from "any-ascii"

import { MAX_SLUG_LENGTH, MIN_SLUG_LENGTH } from "../rules/profile-limits.ts"

// Devanagari, Bengali and Gujarati; then Tamil, Telugu and Kannada.
const NORTHERN_CONSONANTS = "क-हক-হક-હ"
const SOUTHERN_CONSONANTS = "க-ஹక-హಕ-ಹ"
const ANUSVARAS = "\u0902|\u0982|\u0a82|\u0c02|\u0c82"

// any-ascii maps one character at a time, so it omits the "a" that follows a
// consonant with no vowel sign. Northern languages drop it at a word's end.
const INHERENT_VOWEL_PATTERN = new RegExp(
  `[${NORTHERN_CONSONANTS}](?=\\p{L}|${ANUSVARAS})|[${SOUTHERN_CONSONANTS}](?!\\p{M}(?<!${ANUSVARAS}))`,
  "gu",
)
// any-ascii writes every anusvara as "m", which it is only before p, b and m.
const ANUSVARA_AS_N_PATTERN = new RegExp(
  `(?:${ANUSVARAS})(?![प-मপ-মપ-મప-మಪ-ಮ])(?=\\p{L})`,
  "gu",
)
const NUMBERED_CANDIDATE_COUNT = 8

/** Spells Indic text as signboards do: "शर्मा चाय" gives "sharma chay". */
function romanizeText(text: string): string {
  return anyAscii(
    text
      .replace(INHERENT_VOWEL_PATTERN, "$&a")
      .replace(ANUSVARA_AS_N_PATTERN, "n")
      .replace(/[चচચచಚ]/g, "ch")
      .replace(/[शषশষશષஷశషಶಷ]/g, "sh"),
  )
}

function appendSuffix(slug: string, suffix: string): string {
  const prefix = slug.slice(0, MAX_SLUG_LENGTH - suffix.length)
  return prefix.replace(/-$/, "") + suffix
}

/** Lists valid slugs for `text`, best first. The last one is random. */
export function listSlugCandidates(text: string): string[] {
  const words = romanizeText(text.replace(/['’\p{So}]/gu, ""))
    .toLowerCase()
    .match(/[a-z\d]+/g)
  const joinedWords = words?.join("-") ?? "my"
  const slug =
    joinedWords.length < MIN_SLUG_LENGTH
      ? `${joinedWords}-profile`
      : joinedWords

  const numberedSuffixes = Array.from(
    { length: NUMBERED_CANDIDATE_COUNT },
    (_, index) => `-${index + 2}`,
  )
  return ["", ...numberedSuffixes, `-${randomInt(100_000, 1_000_000)}`].map(
    (suffix) => appendSuffix(slug, suffix),
  )
}
