import { getOnlyRow, type Queryable } from "../lib/database.ts"

type MediaId = { key: string; ownerId: string }

type NewMedia = MediaId & {
  byteCount: number
  width: number | null
  height: number | null
}

const CLEANUP_BATCH_SIZE = 5_000

export async function insertMedia(
  database: Queryable,
  { key, ownerId, byteCount, width, height }: NewMedia,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO media (key, owner_id, byte_count, width, height, used_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [key, ownerId, byteCount, width, height, now],
  )
}

export async function sumMediaBytes(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const result = await database.query<{ byteCount: number }>(
    `SELECT coalesce(sum(byte_count), 0) AS "byteCount"
     FROM media WHERE owner_id = $1`,
    [ownerId],
  )
  return getOnlyRow(result).byteCount
}

/** Finds a file of the viewer, or one that a profile or card shows publicly. */
export async function findReadableMedia(
  database: Queryable,
  key: string,
  viewerId: string | undefined,
): Promise<MediaId | undefined> {
  const { rows } = await database.query<MediaId>(
    `SELECT key, owner_id AS "ownerId" FROM media
     WHERE key = $1 AND (
       owner_id = $2
       OR EXISTS (
         SELECT FROM visible_profiles AS profile
         WHERE profile.owner_id = media.owner_id
           AND $1 = ANY (profile.photo_keys || profile.brochure_key)
       )
       OR EXISTS (
         SELECT FROM menus
         JOIN card_destinations AS destination ON destination.menu_id = menus.id
         WHERE menus.owner_id = media.owner_id
           AND destination.owner_id = media.owner_id
           AND $1 = ANY (menus.media_keys || (
             SELECT page_keys FROM pdf_pages WHERE pdf_key = menus.media_keys[1]
           ))
           AND destination.card_state = 'active'
           AND NOT destination.is_suspended
       )
     )`,
    [key, viewerId],
  )
  return rows[0]
}

/** Returns how many of `keys` belong to the owner. */
export async function markMediaUsed(
  database: Queryable,
  ownerId: string,
  keys: string[],
  now: Date,
): Promise<number> {
  const { rows } = await database.query(
    `UPDATE media SET used_at = $3
     WHERE key IN (
       SELECT key FROM media WHERE owner_id = $1 AND key = ANY ($2)
       ORDER BY key FOR NO KEY UPDATE
     )
     RETURNING key`,
    [ownerId, keys, now],
  )
  return rows.length
}

export async function deleteUnusedMedia(
  database: Queryable,
  usedBefore: Date,
): Promise<MediaId[]> {
  const { rows } = await database.query<MediaId>(
    `WITH referenced (key) AS (
       SELECT unnest(photo_keys || brochure_key) FROM profiles
       UNION ALL SELECT unnest(media_keys) FROM menus
       UNION ALL SELECT unnest(page_keys) FROM pdf_pages
       UNION ALL SELECT card_photo_key FROM contacts
       UNION ALL SELECT screenshot_key FROM support_requests
     )
     DELETE FROM media WHERE key IN (
       SELECT key FROM media
       WHERE used_at < $1
         AND NOT EXISTS (SELECT FROM referenced WHERE key = media.key)
       LIMIT $2 FOR UPDATE SKIP LOCKED
     )
     RETURNING key, owner_id AS "ownerId"`,
    [usedBefore, CLEANUP_BATCH_SIZE],
  )
  return rows
}
