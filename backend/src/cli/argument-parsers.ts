import { InvalidArgumentError } from "commander"
import { fromZonedTime } from "date-fns-tz"
import { z } from "zod"
import { normalizeCardCode } from "../rules/card-code.ts"
import { convertToAsciiDigits } from "../rules/digits.ts"
import { INDIA_TIME_ZONE } from "../rules/india-time.ts"
import { normalizePhoneNumber } from "../rules/phone-number.ts"
import type { RuleResult } from "../rules/rule-result.ts"
import { normalizeText, type TextConstraints } from "../rules/text.ts"

const MAX_RECORD_NUMBER = 2 ** 31 - 1
const MAX_SUSPENSION_REASON_LENGTH = 300

function unwrapArgument<Value>(result: RuleResult<Value>, expected: string) {
  if (!result.ok) throw new InvalidArgumentError(`Expected ${expected}.`)
  return result.value
}

export function parseCardCode(input: string): string {
  const expected = "a card's 12-character code or its link"
  return unwrapArgument(normalizeCardCode(input), expected)
}

export function parsePhoneNumber(input: string): string {
  const expected = "a 10-digit Indian mobile number"
  return unwrapArgument(normalizePhoneNumber(input), expected)
}

export function createTextParser(constraints: TextConstraints) {
  return (input: string) =>
    unwrapArgument(
      normalizeText(input, { ...constraints, isRequired: true }),
      `text of 1 to ${constraints.maxLength} characters`,
    )
}

/** Accepts any letter case, and a space or hyphen for an underscore. */
export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
) {
  return (input: string): Choice => {
    const name = input
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, "_")
    const choice = choices.find((candidate) => candidate === name)
    if (!choice) {
      throw new InvalidArgumentError(`Expected one of ${choices.join(", ")}.`)
    }
    return choice
  }
}

export function parseCount(input: string, maxCount: number): number {
  const digits = convertToAsciiDigits(input).trim()
  const count = Number(digits)
  if (!/^\d+$/.test(digits) || count < 1 || count > maxCount) {
    throw new InvalidArgumentError(
      `Expected a whole number from 1 to ${maxCount}.`,
    )
  }
  return count
}

/** Reads the number of an order or support request, with or without "#". */
export function parseRecordNumber(input: string): number {
  return parseCount(input.trim().replace(/^#/, ""), MAX_RECORD_NUMBER)
}

/** Reads YYYY-MM-DD as the last second of that day in IST. */
export function parseEndOfDay(input: string): Date {
  const date = convertToAsciiDigits(input).trim()
  if (!z.iso.date().safeParse(date).success) {
    throw new InvalidArgumentError(
      "Expected a date such as 2027-08-14, with the year first.",
    )
  }
  return fromZonedTime(`${date}T23:59:59`, INDIA_TIME_ZONE)
}

export const parseSuspensionReason = createTextParser({
  maxLength: MAX_SUSPENSION_REASON_LENGTH,
})
