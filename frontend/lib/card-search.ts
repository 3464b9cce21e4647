import { convertToAsciiDigits } from "@rules/digits"

export const CARD_FILTERS = ["all", "nfc_card", "qr_standee", "paused"] as const

export type CardFilter = (typeof CARD_FILTERS)[number]

type SearchableCard = { name: string; kind: string; state: string }

/** Ignores letter case, spaces and dashes, so "table4" finds "Table 4". */
export function toSearchKey(text: string): string {
  return convertToAsciiDigits(text.normalize("NFKC"))
    .toLowerCase()
    .replace(/[\s-]/g, "")
}

export function matchesCardFilter(
  card: SearchableCard,
  filter: CardFilter,
): boolean {
  return filter === "all" || card.kind === filter || card.state === filter
}

function toSortKey(name: string): string {
  return convertToAsciiDigits(name)
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(10, "0"))
}

/** Puts "Table 2" before "Table 10" without Intl.Collator's numeric option. */
export function sortCardsByName<Card extends SearchableCard>(
  cards: Card[],
): Card[] {
  return cards
    .map((card) => ({ card, key: toSortKey(card.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ card }) => card)
}
