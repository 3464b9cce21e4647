import { getOnlyRow, type Queryable } from "../lib/database.ts"
import { PREFERENCE_KEY_BY_NOTIFICATION_TYPE } from "../rules/notification-types.ts"
import type { NotificationContent } from "../schemas/notification-content.schemas.ts"
import type { Notification } from "../schemas/notifications.schemas.ts"

export type NewNotification = NotificationContent & {
  ownerId: string
  /** The enquiry, order, support request, card or profile that it opens. */
  subjectId?: string
  /** An owner gets at most one notification with this key. */
  deduplicationKey?: string
}

/**
 * Stores the notifications that each owner's `notifPrefs` allow. It locks the
 * owners' counter rows until commit, so call it last in a transaction.
 */
export async function createNotifications(
  database: Queryable,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  const rows = notifications.map((notification, index) => ({
    ...notification,
    index,
    preferenceKey: PREFERENCE_KEY_BY_NOTIFICATION_TYPE[notification.type],
  }))
  await database.query(
    `WITH allowed AS (
       SELECT input.*,
         row_number() OVER (PARTITION BY "ownerId" ORDER BY index DESC) - 1
           AS later_count
       FROM jsonb_to_recordset($1) AS input (
         index integer, "ownerId" uuid, type text, "subjectId" uuid, data jsonb,
         "deduplicationKey" text, "preferenceKey" text
       )
       JOIN users ON users.id = input."ownerId"
       WHERE users.deletion_requested_at IS NULL
         AND (users.notif_prefs ->> "preferenceKey")::boolean IS NOT FALSE
     ), counters AS (
       INSERT INTO notification_counters AS counter (owner_id, last_sequence)
       SELECT "ownerId", count(*) FROM allowed
       GROUP BY "ownerId" ORDER BY "ownerId"
       ON CONFLICT (owner_id) DO UPDATE
         SET last_sequence = counter.last_sequence + excluded.last_sequence
       RETURNING owner_id, last_sequence
     )
     INSERT INTO notifications (
       owner_id, sequence, type, subject_id, data, deduplication_key, created_at
     )
     SELECT owner_id, last_sequence - later_count, type, "subjectId", data,
       "deduplicationKey", $2
     FROM allowed JOIN counters ON counters.owner_id = allowed."ownerId"
     ON CONFLICT (owner_id, deduplication_key) DO NOTHING`,
    [JSON.stringify(rows), now],
  )
}

const NOTIFICATION_COLUMNS = `id, sequence, type, data,
  subject_id AS "subjectId", read_at AS "readAt", created_at AS "createdAt"`

/** Lists notifications newest first. */
export async function listNotifications(
  database: Queryable,
  ownerId: string,
  { beforeSequence, limit }: { beforeSequence?: number; limit: number },
): Promise<Notification[]> {
  const { rows } = await database.query<Notification>(
    `SELECT ${NOTIFICATION_COLUMNS} FROM notifications
     WHERE owner_id = $1 AND ($2::integer IS NULL OR sequence < $2)
     ORDER BY sequence DESC LIMIT $3`,
    [ownerId, beforeSequence, limit],
  )
  return rows
}

/** Every notification up to the returned sequence number has committed. */
export async function getLastSequence(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const { rows } = await database.query<{ lastSequence: number }>(
    `SELECT last_sequence AS "lastSequence" FROM notification_counters
     WHERE owner_id = $1`,
    [ownerId],
  )
  return rows[0]?.lastSequence ?? 0
}

/** Lists unread notifications in a sequence range, oldest first. */
export async function listUnreadNotifications(
  database: Queryable,
  ownerId: string,
  range: { afterSequence: number; throughSequence: number },
): Promise<Notification[]> {
  const { rows } = await database.query<Notification>(
    `SELECT ${NOTIFICATION_COLUMNS} FROM notifications
     WHERE owner_id = $1 AND read_at IS NULL
       AND sequence > $2 AND sequence <= $3
     ORDER BY sequence`,
    [ownerId, range.afterSequence, range.throughSequence],
  )
  return rows
}

export async function countUnreadNotifications(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    "SELECT count(*) FROM notifications WHERE owner_id = $1 AND read_at IS NULL",
    [ownerId],
  )
  return getOnlyRow(result).count
}

export async function markNotificationsRead(
  database: Queryable,
  ownerId: string,
  throughSequence: number,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE notifications SET read_at = $3
     WHERE owner_id = $1 AND read_at IS NULL AND sequence <= $2`,
    [ownerId, throughSequence, now],
  )
}

export async function markSubjectNotificationsRead(
  database: Queryable,
  ownerId: string,
  subjectId: string,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE notifications SET read_at = $3
     WHERE owner_id = $1 AND read_at IS NULL AND subject_id = $2`,
    [ownerId, subjectId, now],
  )
}

export async function deleteNotificationsBefore(
  database: Queryable,
  cutoff: Date,
): Promise<void> {
  await database.query("DELETE FROM notifications WHERE created_at < $1", [
    cutoff,
  ])
}
