import type { Queryable } from "../lib/database.ts"
import { MAX_UNREAD_SMS_PER_DAY } from "../rules/enquiry-limits.ts"
import { toIndiaTime } from "../rules/india-time.ts"

type UnreadAlert = { ownerId: string; phone: string; unreadCount: number }

/**
 * Marks the unread enquiries received in `period` as covered by an SMS sent
 * `now`, and returns one alert for each owner who is below the daily limit.
 */
export async function claimUnreadAlerts(
  transaction: Queryable,
  period: { from: Date; to: Date },
  now: Date,
): Promise<UnreadAlert[]> {
  // With one claimant at a time, the daily count includes every earlier claim.
  await transaction.query(
    "SELECT pg_advisory_xact_lock(hashtextextended('unread-enquiry-sms', 0))",
  )
  const { rows } = await transaction.query<UnreadAlert>(
    `WITH claimed AS (
       UPDATE enquiries SET sms_sent_at = $3
       FROM users
       WHERE users.id = enquiries.owner_id
         AND enquiries.read_at IS NULL AND enquiries.sms_sent_at IS NULL
         AND enquiries.created_at BETWEEN $1 AND $2
         AND users.deletion_requested_at IS NULL
         AND (users.notif_prefs ->> 'newEnquiry')::boolean
         AND NOT EXISTS (
           SELECT FROM unread_sms_attempts
           WHERE owner_id = users.id AND date = $4
             AND (attempt_count >= $5 OR retry_at > $3)
         )
       RETURNING users.id, users.phone
     ), counted AS (
       INSERT INTO unread_sms_attempts AS attempts (owner_id, date, attempt_count)
       SELECT DISTINCT id, $4::date, 1 FROM claimed
       ON CONFLICT (owner_id) DO UPDATE SET date = $4, attempt_count =
         CASE WHEN attempts.date = $4 THEN attempts.attempt_count + 1 ELSE 1 END
     )
     SELECT id AS "ownerId", phone, (
       SELECT count(*) FROM enquiries
       WHERE owner_id = claimed.id AND read_at IS NULL
     ) AS "unreadCount"
     FROM claimed GROUP BY id, phone`,
    [
      period.from,
      period.to,
      now,
      toIndiaTime(now).date,
      MAX_UNREAD_SMS_PER_DAY,
    ],
  )
  return rows
}

/** Makes the enquiries claimed at `claimedAt` due again at `retryAt`. */
export async function postponeUnreadAlert(
  database: Queryable,
  ownerId: string,
  { claimedAt, retryAt }: { claimedAt: Date; retryAt: Date },
): Promise<void> {
  await database.query(
    `WITH released AS (
       UPDATE enquiries SET sms_sent_at = NULL
       WHERE owner_id = $1 AND sms_sent_at = $2
     )
     UPDATE unread_sms_attempts SET retry_at = $3 WHERE owner_id = $1`,
    [ownerId, claimedAt, retryAt],
  )
}
