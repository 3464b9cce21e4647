import type { Queryable } from "../lib/database.ts"
import { MAX_UNREAD_SMS_PER_DAY } from "../rules/enquiry-limits.ts"
import { INDIA_TIME_ZONE } from "../rules/india-time.ts"

type UnreadAlert = { ownerId: string; phone: string; count: number }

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
         AND $5 > (
           SELECT count(DISTINCT sms_sent_at) FROM enquiries AS alerted
           WHERE alerted.owner_id = users.id
             AND alerted.sms_sent_at >= date_trunc('day', $3::timestamptz, $4)
         )
       RETURNING users.id, users.phone
     )
     SELECT id AS "ownerId", phone, (
       SELECT count(*) FROM enquiries
       WHERE owner_id = claimed.id AND read_at IS NULL
     ) AS count
     FROM claimed GROUP BY id, phone`,
    [period.from, period.to, now, INDIA_TIME_ZONE, MAX_UNREAD_SMS_PER_DAY],
  )
  return rows
}

export async function releaseUnreadAlert(
  database: Queryable,
  ownerId: string,
  claimedAt: Date,
): Promise<void> {
  await database.query(
    `UPDATE enquiries SET sms_sent_at = NULL
     WHERE owner_id = $1 AND sms_sent_at = $2`,
    [ownerId, claimedAt],
  )
}
