import {
  listWords,
  matchesCardDomain,
  selectBestCandidate,
  sumEvidence,
  type Candidate,
} from "./candidates"
import type { CardLine } from "./card-line"
import {
  ADDRESS_PATTERN,
  BUSINESS_PATTERN,
  DEGREE_PATTERN,
  DESCRIPTION_PATTERN,
  HONORIFIC_PATTERN,
  INVOCATION_PATTERN,
  LEGAL_FORM_PATTERN,
  NAME_LABEL_PATTERN,
  ROLE_PATTERN,
} from "./vocabulary"

const NAME_SHAPE_PATTERN =
  /^[\p{Lu}\p{Lo}][\p{L}\p{M}.'’()]*(?: [\p{Lu}\p{Lo}(][\p{L}\p{M}.'’()]*){0,4}$/u
const ROLE_SUFFIX_PATTERN = /(?:,| -| \()[^,]*$/
const INITIAL_PATTERN = /(?:^|\s)[A-Z](?:\.|\s|$)/
const DEGREE_LINE_PATTERN = /^(?:[BM]\.[A-Z]|MBBS|BDS|FCA|Ph\.?D)/
const NON_NAME_PATTERNS = [
  ADDRESS_PATTERN,
  BUSINESS_PATTERN,
  DEGREE_LINE_PATTERN,
  DESCRIPTION_PATTERN,
  INVOCATION_PATTERN,
  LEGAL_FORM_PATTERN,
  ROLE_PATTERN,
]

/** Removes a leading label, and degrees or a role that follow the name. */
function stripQualifiers(segment: string): string {
  return segment
    .replace(NAME_LABEL_PATTERN, "")
    .replace(DEGREE_PATTERN, "")
    .replace(ROLE_SUFFIX_PATTERN, (suffix) =>
      ROLE_PATTERN.test(suffix) ? "" : suffix,
    )
    .replace(/^(\p{L}{2,4}\.)(?=\p{L}{2})/u, "$1 ")
}

function convertToTitleCase(name: string): string {
  if (name !== name.toUpperCase()) return name
  return name.replace(/\p{L}{3,}|^(?:DR|MR|MS)\b/gu, (word) =>
    word.charAt(0).concat(word.slice(1).toLowerCase()),
  )
}

function isTitleLine(line: CardLine | undefined): boolean {
  const text = line?.text ?? ""
  return ROLE_PATTERN.test(text) || DEGREE_LINE_PATTERN.test(text)
}

function scoreName(segment: string, index: number, lines: CardLine[]): number {
  const name = stripQualifiers(segment)
  if (!NAME_SHAPE_PATTERN.test(name)) return 0
  if (NON_NAME_PATTERNS.some((pattern) => pattern.test(name))) return 0

  const words = listWords(name)
  const otherLines = lines.filter((_, otherIndex) => otherIndex !== index)
  const mailboxes = lines
    .flatMap(({ emails }) => emails)
    .join(" ")
    .replace(/@\S*/g, "")
  const businessWords = otherLines
    .filter(
      ({ text }) =>
        BUSINESS_PATTERN.test(text) || LEGAL_FORM_PATTERN.test(text),
    )
    .flatMap(({ segments }) => segments.flatMap(listWords))

  return sumEvidence([
    [name.includes(" "), 2],
    [HONORIFIC_PATTERN.test(name), 6],
    [name !== segment, 6],
    [INITIAL_PATTERN.test(name), 2],
    [words.some((word) => mailboxes.includes(word)), 3],
    [words.some((word) => businessWords.includes(word)), 2],
    [isTitleLine(lines[index + 1]) || isTitleLine(lines[index]), 3],
    [NAME_LABEL_PATTERN.test(lines[index - 1]?.text ?? ""), 3],
    [lines[index]?.phones.length || lines[index + 1]?.phones.length, 1],
    [name !== name.toUpperCase(), 1],
    [matchesCardDomain(name, lines), -4],
  ])
}

export function findPersonName(lines: CardLine[]): Candidate | null {
  return selectBestCandidate(
    lines.flatMap((line, index) =>
      line.segments.map((segment) => ({
        value: convertToTitleCase(stripQualifiers(segment)),
        score: scoreName(segment, index, lines),
        lines: [line],
      })),
    ),
  )
}
