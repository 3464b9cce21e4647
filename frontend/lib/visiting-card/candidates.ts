import type { CardLine } from "./card-line"

/** A proposed name or company, and the lines that it was read from. */
export type Candidate = { value: string; score: number; lines: CardLine[] }

/** Sums the points of the evidence that holds. */
export function sumEvidence(evidence: [holds: unknown, points: number][]) {
  return evidence.reduce(
    (sum, [holds, points]) => sum + (holds ? points : 0),
    0,
  )
}

/** The highest positive score wins, and the earlier candidate wins a tie. */
export function selectBestCandidate(candidates: Candidate[]): Candidate | null {
  return candidates.reduce<Candidate | null>(
    (best, candidate) =>
      candidate.score > (best?.score ?? 0) ? candidate : best,
    null,
  )
}

export function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}]{3,}/gu) ?? []
}

/** Whether the card's email or web address is named after `text`. */
export function matchesCardDomain(text: string, lines: CardLine[]): boolean {
  const compactText = text.toLowerCase().replace(/[^a-z\d]/g, "")
  return lines
    .flatMap(({ emails, hosts }) => [...emails, ...hosts])
    .map((address) => address.replace(/^.*@|\..*$|-/g, ""))
    .some((domain) => domain.length > 3 && compactText.startsWith(domain))
}
