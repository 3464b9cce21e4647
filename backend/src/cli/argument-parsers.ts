import { InvalidArgumentError } from "commander"
import { fromZonedTime } from "date-fns-tz"
import { z } from "zod"
import { normalizeCardCode } from "../rules/card-code.ts"
import { INDIA_TIME_ZONE } from "../rules/india-time.ts"
import { normalizePhoneNumber } from "../rules/phone-number.ts"
import type { RuleResult } from "../rules/rule-result.ts"
import { normalizeText } from "../rules/text.ts"

const MAX_RECORD_NUMBER = 2 ** 31 - 1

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

export function createTextParser(maxLength: number) {
  return (input: string) =>
    unwrapArgument(
      normalizeText(input, { maxLength, isRequired: true, isMultiline: true }),
      `text of 1 to ${maxLength} characters`,
    )
}

export function parseCount(input: string, maxCount: number): number {
  const count = Number(input)
  if (!Number.isInteger(count) || count < 1 || count > maxCount) {
    throw new InvalidArgumentError(
      `Expected a whole number from 1 to ${maxCount}.`,
    )
  }
  return count
}

/** Reads the number of an order or support request, with or without "#". */
export function parseRecordNumber(input: string): number {
  return parseCount(input.replace(/^#/, ""), MAX_RECORD_NUMBER)
}

/** Reads YYYY-MM-DD as the last second of that day in IST. */
export function parseEndOfDay(input: string): Date {
  if (!z.iso.date().safeParse(input).success) {
    throw new InvalidArgumentError("Expected a date such as 2027-08-14.")
  }
  return fromZonedTime(`${input}T23:59:59`, INDIA_TIME_ZONE)
}

export const parseSuspensionReason = createTextParser(300)
