import { convertToAsciiDigits } from "../rules/digits.ts"

// Joiners and nuktas, which keyboards insert inconsistently.
const OPTIONAL_CHARACTER_PATTERN = /\p{Cf}|\u093c|\u09bc|\u0abc/gu

// Long i and u, and chandrabindu, are often typed for their short forms. Each
// is one code point from its counterpart in every Indic block.
const LONG_VOWEL_SIGN_PATTERN = /ी|ू|ী|ূ|ી|ૂ|ீ|ூ|ీ|ూ|ೀ|ೂ/gu
const CHANDRABINDU_PATTERN = /\u0901|\u0981|\u0a81/gu

// Without \p{M}, an Indic word would be split at each vowel sign.
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu

function shiftCodePoint(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset)
}

/** Splits text into words, with common spelling variants made equal. */
export function splitWords(text: string): string[] {
  const foldedText = convertToAsciiDigits(text.normalize("NFKC"))
    .toLowerCase()
    .replace(OPTIONAL_CHARACTER_PATTERN, "")
    .replace(LONG_VOWEL_SIGN_PATTERN, (sign) => shiftCodePoint(sign, -1))
    .replace(CHANDRABINDU_PATTERN, (sign) => shiftCodePoint(sign, 1))
  return foldedText.match(WORD_PATTERN) ?? []
}
