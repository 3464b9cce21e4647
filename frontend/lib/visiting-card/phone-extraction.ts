import { normalizeContactPhone } from "@rules/contact-fields"
import { convertToAsciiDigits } from "@rules/digits"
import { normalizePhoneNumber } from "@rules/phone-number"

import { OTHER_NUMBER_LABEL_PATTERN } from "./vocabulary"

export type PhoneMatch = {
  /** As normalizeContactPhone returns it. */
  phone: string
  kind: "mobile" | "landline" | "other"
}

const MIN_DIGIT_COUNT = 10
const MAX_GROUP_COUNT = 7
const DIGIT_RUN_PATTERN = /\+?\(?\d[\d\s().-]*\d/g
const PIN_CODE_PATTERN = /^[1-8]\d{5}$/
// "080 2221 4590" has the digits of a mobile number, but not its grouping.
const STD_CODE_GROUPING_PATTERN = /^(?:0\d{2,4}|\+?91 (?:0 )?[78]\d) /

/** Text recognition often reads a zero in a number as the letter O. */
function repairDigits(line: string): string {
  return convertToAsciiDigits(line).replace(
    /(?<=\d)[Oo](?=[\d\s-]\d?)(?![a-z])/g,
    "0",
  )
}

function parseDigitGroups(groups: string[]): PhoneMatch | null {
  const text = groups.join(" ")
  if (text.replace(/\D/g, "").length < MIN_DIGIT_COUNT) return null
  const result = normalizeContactPhone(text)
  if (!result.ok) return null

  const phone = result.value
  if (!phone.startsWith("+91")) return { phone, kind: "other" }
  const isMobile =
    normalizePhoneNumber(phone).ok &&
    (text.startsWith("0091") || !STD_CODE_GROUPING_PATTERN.test(text))
  return { phone, kind: isMobile ? "mobile" : "landline" }
}

/** Finds the longest number that starts at the first of `groups`. */
function matchLeadingNumber(groups: string[]) {
  const [firstGroup = "", ...laterGroups] = groups
  const isPinCodeBeforeNumber =
    PIN_CODE_PATTERN.test(firstGroup) &&
    laterGroups.join("").length >= MIN_DIGIT_COUNT
  if (isPinCodeBeforeNumber) return null

  for (let groupCount = groups.length; groupCount > 0; groupCount--) {
    const match = parseDigitGroups(groups.slice(0, groupCount))
    if (match) return { match, groupCount }
  }
  return null
}

/** One run of digits can hold a PIN code and several numbers. */
function splitDigitRun(run: string) {
  const groups = run.match(/\+?\d+/g) ?? []
  const matches: PhoneMatch[] = []
  const unusedGroups: string[] = []
  let index = 0
  while (index < groups.length) {
    const found = matchLeadingNumber(
      groups.slice(index, index + MAX_GROUP_COUNT),
    )
    if (found) matches.push(found.match)
    else unusedGroups.push(...groups.slice(index, index + 1))
    index += found?.groupCount ?? 1
  }
  return { matches, unusedGroups }
}

/** Returns the phone numbers of `line`, and `line` with "|" in their place. */
export function extractPhoneNumbers(line: string) {
  const matches: PhoneMatch[] = []
  const remainder = repairDigits(line).replace(
    DIGIT_RUN_PATTERN,
    (run, offset: number) => {
      if (OTHER_NUMBER_LABEL_PATTERN.test(line.slice(0, offset))) return run
      const result = splitDigitRun(run)
      if (result.matches.length === 0) return run
      matches.push(...result.matches)
      return `${result.unusedGroups.join(" ")}|`
    },
  )
  return { matches, remainder }
}
