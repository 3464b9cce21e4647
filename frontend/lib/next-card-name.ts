import { MAX_CARD_NAME_LENGTH } from "@rules/card-limits"
import { convertToAsciiDigits } from "@rules/digits"

const LAST_NUMBER_PATTERN = /^(.*?)(\d{1,6})(\D*)$/

function incrementName(name: string): string {
  const match = LAST_NUMBER_PATTERN.exec(convertToAsciiDigits(name))
  const [, prefix = `${name} `, digits = "1", suffix = ""] = match ?? []
  const nextDigits = String(Number(digits) + 1).padStart(digits.length, "0")
  const ending = nextDigits + suffix
  return prefix.slice(0, MAX_CARD_NAME_LENGTH - ending.length) + ending
}

/** Proposes "Table 2" after "Table 1", skipping names that are in use. */
export function proposeNextCardName(
  previousName: string,
  existingNames: string[],
): string {
  const usedNames = new Set(
    existingNames.map((name) => convertToAsciiDigits(name).toLowerCase()),
  )
  let name = incrementName(previousName)
  while (usedNames.delete(name.toLowerCase())) name = incrementName(name)
  return name
}
