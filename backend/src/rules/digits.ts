// Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and
// Malayalam digits. NFKC normalisation leaves them unchanged.
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g

// In each of these Unicode blocks, zero is at a code point ending in hex 6.
const ZERO_OFFSET = 6

export function convertToAsciiDigits(text: string): string {
  return text.replace(INDIC_DIGIT_PATTERN, (digit) =>
    String((digit.charCodeAt(0) % 16) - ZERO_OFFSET),
  )
}
