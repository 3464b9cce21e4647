import type { Queryable } from "../lib/database.ts"
import { INDIA_TIME_ZONE } from "../rules/india-time.ts"
import type { Enquiry } from "../schemas/enquiries.schemas.ts"

export type ExportedTap = {
  id: number
  indiaTime: string
  cardName: string
  source: string
  destType: string
  userAgentClass: string
}

export type ExportedEnquiry = Pick<
  Enquiry,
  "id" | "name" | "phone" | "message" | "profileName" | "state" | "replies"
> & { indiaTime: string }

export type ExportedContact = {
  id: string
  name: string
  company: string
  phone: string
  email: string
  notes: string
  indiaTime: string
}

// Parsing and formatting each timestamp in Node takes longer than the query.
function selectIndiaTime(column: string): string {
  return `to_char(${column} AT TIME ZONE '${INDIA_TIME_ZONE}',
    'YYYY-MM-DD HH24:MI:SS') AS "indiaTime"`
}

/** Lists taps oldest first, after `lastTap`. */
export async function listTapsForExport(
  database: Queryable,
  ownerId: string,
  { lastTap, limit }: { lastTap?: ExportedTap; limit: number },
): Promise<ExportedTap[]> {
  // A released card has the name that this owner gave it, not its current one.
  const { rows } = await database.query<ExportedTap>(
    `SELECT taps.id, ${selectIndiaTime("taps.at")}, taps.source,
       taps.dest_type_at_tap AS "destType",
       taps.user_agent_class AS "userAgentClass",
       coalesce(cards.name, released_cards.name, '') AS "cardName"
     FROM (
       SELECT * FROM tap_events
       WHERE owner_id = $1 AND ($2::bigint IS NULL OR (at, id) > (
         (SELECT at FROM tap_events WHERE id = $2), $2
       ))
       ORDER BY at, id LIMIT $3
     ) AS taps
     LEFT JOIN cards ON cards.owner_id = $1 AND cards.id = taps.card_id
     LEFT JOIN released_cards
       ON released_cards.owner_id = $1 AND released_cards.card_id = taps.card_id
     ORDER BY taps.at, taps.id`,
    [ownerId, lastTap?.id, limit],
  )
  return rows
}

/** Lists enquiries newest first, after `lastEnquiry`. */
export async function listEnquiriesForExport(
  database: Queryable,
  ownerId: string,
  { lastEnquiry, limit }: { lastEnquiry?: ExportedEnquiry; limit: number },
): Promise<ExportedEnquiry[]> {
  const { rows } = await database.query<ExportedEnquiry>(
    `SELECT id, name, phone, message, profile_name AS "profileName", state,
       replies, ${selectIndiaTime("created_at")}
     FROM enquiries
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR (created_at, id) < (
       (SELECT created_at FROM enquiries WHERE id = $2), $2
     ))
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    [ownerId, lastEnquiry?.id, limit],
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
    `SELECT id, name, company, phone, email, notes, ${selectIndiaTime("created_at")}
     FROM contacts
     WHERE owner_id = $1
       AND ($3::uuid IS NULL OR (lower(name), id) > (lower($2), $3))
     ORDER BY lower(name), id LIMIT $4`,
    [ownerId, lastContact?.name, lastContact?.id, limit],
  )
  return rows
}
