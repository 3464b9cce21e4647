import type { Queryable } from "../lib/database.ts"

type PendingDigestQuery = {
  date: string
  deduplicationKey: string
  afterOwnerId?: string
  limit: number
}

/** Lists the owners who had taps on `date` and still await its digest. */
export async function listOwnerIdsAwaitingDigest(
  database: Queryable,
  { date, deduplicationKey, afterOwnerId, limit }: PendingDigestQuery,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM users
     WHERE ($3::uuid IS NULL OR id > $3)
       AND (notif_prefs ->> 'tapsDigest')::boolean
       AND EXISTS (SELECT FROM tap_daily WHERE owner_id = users.id AND date = $1)
       AND NOT EXISTS (
         SELECT FROM notifications
         WHERE owner_id = users.id AND deduplication_key = $2
       )
     ORDER BY id LIMIT $4`,
    [date, deduplicationKey, afterOwnerId, limit],
  )
  return rows.map(({ id }) => id)
}
