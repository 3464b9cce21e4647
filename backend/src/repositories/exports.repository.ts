import type { Queryable } from "../lib/database.ts"

export type ExportedTap = {
  id: number
  at: string
  cardName: string
  source: string
  destType: string
  userAgentClass: string
}

export type ExportedContact = {
  id: string
  name: string
  company: string
  phone: string
  email: string
  notes: string
  createdAt: string
}

/** Lists taps oldest first, after `lastTap`. */
export async function listTapsForExport(
  database: Queryable,
  ownerId: string,
  { lastTap, limit }: { lastTap?: ExportedTap; limit: number },
): Promise<ExportedTap[]> {
  // A released card has the name that this owner gave it, not its current one.
  const { rows } = await database.query<ExportedTap>(
    `SELECT taps.id, taps.at, taps.source, taps.dest_type_at_tap AS "destType",
       taps.user_agent_class AS "userAgentClass",
       coalesce(cards.name, released_cards.name, '') AS "cardName"
     FROM (
       SELECT * FROM tap_events
       WHERE owner_id = $1 AND (at, id) > ($2, $3)
       ORDER BY at, id LIMIT $4
     ) AS taps
     LEFT JOIN cards ON cards.owner_id = $1 AND cards.id = taps.card_id
     LEFT JOIN released_cards
       ON released_cards.owner_id = $1 AND released_cards.card_id = taps.card_id
     ORDER BY taps.at, taps.id`,
    [ownerId, lastTap?.at ?? "-infinity", lastTap?.id ?? 0, limit],
  )
  return rows
}

/** Lists contacts by name, after `lastContact`. */
export async function listContactsForExport(
  database: Queryable,
  ownerId: string,
  { lastContact, limit }: { lastContact?: ExportedContact; limit: number },
): Promise<ExportedContact[]> {
  const { rows } = await database.query<ExportedContact>(
    `SELECT id, name, company, phone, email, notes, created_at AS "createdAt"
     FROM contacts
     WHERE owner_id = $1
       AND ($3::uuid IS NULL OR (lower(name), id) > (lower($2), $3))
     ORDER BY lower(name), id LIMIT $4`,
    [ownerId, lastContact?.name, lastContact?.id, limit],
  )
  return rows
}
