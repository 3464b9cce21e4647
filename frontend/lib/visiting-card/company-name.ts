import {
  matchesCardDomain,
  selectBestCandidate,
  sumEvidence,
  type Candidate,
} from "./candidates"
import type { CardLine } from "./card-line"
import {
  ADDRESS_PATTERN,
  BUSINESS_PATTERN,
  DESCRIPTION_PATTERN,
  INVOCATION_PATTERN,
  LEGAL_FORM_PATTERN,
  ROLE_PATTERN,
} from "./vocabulary"

const FIRM_PREFIX_PATTERN = /^m\/s\.?\s*/i
const NON_COMPANY_PATTERN = /[@:|]|\d{3}/
const MAX_WORD_COUNT = 7

function isUpperCase(text: string): boolean {
  return /\p{Lu}{4}/u.test(text) && text === text.toUpperCase()
}

function scoreCompany(text: string, index: number, lines: CardLine[]): number {
  if (NON_COMPANY_PATTERN.test(text) || INVOCATION_PATTERN.test(text)) return 0
  return sumEvidence([
    [LEGAL_FORM_PATTERN.test(text), 8],
    [BUSINESS_PATTERN.test(text), 5],
    [matchesCardDomain(text, lines), 5],
    [isUpperCase(text), 2],
    [index === 0, 2],
    [text.includes(","), -3],
    [DESCRIPTION_PATTERN.test(text), -3],
    [ADDRESS_PATTERN.test(text), -3],
    [ROLE_PATTERN.test(text), -4],
    [text.split(" ").length > MAX_WORD_COUNT, -4],
  ])
}

/** A large brand name is often printed on a line above its trade. */
function isBrandLine(
  line: CardLine | undefined,
  trade: string,
): line is CardLine {
  return (
    line !== undefined &&
    /^\p{L}+$/u.test(line.text) &&
    isUpperCase(line.text) &&
    isUpperCase(trade) &&
    !ROLE_PATTERN.test(line.text)
  )
}

export function findCompanyName(
  lines: CardLine[],
  personName: Candidate | null,
): Candidate | null {
  const isAvailable = (line: CardLine) => !personName?.lines.includes(line)
  return selectBestCandidate(
    lines.flatMap((line, index) => {
      const [text] = line.segments
      if (!text || line.segments.length > 1 || !isAvailable(line)) return []

      const score = scoreCompany(text, index, lines)
      const previousLine = lines[index - 1]
      if (
        score > 0 &&
        isBrandLine(previousLine, text) &&
        isAvailable(previousLine)
      ) {
        const value = `${previousLine.text} ${text}`
        return { value, score, lines: [previousLine, line] }
      }
      const value = text.replace(FIRM_PREFIX_PATTERN, "")
      return { value, score, lines: [line] }
    }),
  )
}
