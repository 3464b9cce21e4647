// A letter with its vowel signs and any consonants that a virama joins to it,
// so that "प्रिया" gives "प्रि". Tamil joins only "ஸ்ரீ". Hermes has no
// Intl.Segmenter.
const FIRST_SYLLABLE_PATTERN =
  /ஸ்ரீ|[\p{L}\p{N}](?:[\u094d\u09cd\u0acd\u0c4d\u0ccd]\p{L})*\p{M}*/u

const HONORIFIC_PATTERN =
  /^(?:dr|adv|prof|mrs?|ms|smt|m\/s|डॉ|ডাঃ?|ડ[ૉો]|டாக்டர்|డా|ಡಾ)[.\s]+(?=\S)/i

/** Two initials for a Latin name, or the first syllable in other scripts. */
export function getInitials(name: string): string {
  const syllables = name
    .replace(HONORIFIC_PATTERN, "")
    .split(/\s+/)
    .flatMap((word) => FIRST_SYLLABLE_PATTERN.exec(word)?.[0] ?? [])
  const [firstSyllable = ""] = syllables
  if (!/^[\dA-Za-zÀ-ž]/.test(firstSyllable)) return firstSyllable
  return syllables.slice(0, 2).join("").toUpperCase()
}
