import type { Queryable } from "../lib/database.ts"
import { PREFERENCE_KEY_BY_NOTIFICATION_TYPE } from "../rules/notification-types.ts"
import type { NotificationContent } from "../schemas/notification-content.schemas.ts"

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
