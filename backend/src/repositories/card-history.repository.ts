import type { Queryable } from "../lib/database.ts"
import type { CardHistoryEntry } from "../schemas/cards.schemas.ts"
import type { Routing } from "../schemas/destination.schemas.ts"
import type { CardKey } from "./cards.repository.ts"

export async function insertHistoryEntry(
  database: Queryable,
  { id, ownerId }: CardKey,
  routing: Routing,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO card_history (card_id, owner_id, routing, changed_at)
     VALUES ($1, $2, $3, $4)`,
    [id, ownerId, routing, now],
  )
}

/** Lists entries, newest first, that are older than the entry `beforeId`. */
export async function listHistoryEntries(
  database: Queryable,
  { id, ownerId }: CardKey,
  page: { beforeId?: string; limit: number },
): Promise<CardHistoryEntry[]> {
  const { rows } = await database.query<{
    id: string
    changedAt: string
    routing: Routing
  }>(
    `SELECT id::text, changed_at AS "changedAt", routing FROM card_history
     WHERE card_id = $1 AND owner_id = $2 AND ($3::bigint IS NULL OR id < $3)
     ORDER BY card_history.id DESC LIMIT $4`,
    [id, ownerId, page.beforeId, page.limit],
  )
  return rows.map(({ routing, ...entry }) => ({ ...entry, ...routing }))
}
