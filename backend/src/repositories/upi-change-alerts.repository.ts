import type { Queryable } from "../lib/database.ts"
import type { CardKey } from "./cards.repository.ts"

// A bulk change arrives as one request per card. An owner's alerts wait for a
// gap between requests, but continuous edits cannot postpone them for long.
const DEBOUNCE_SECONDS = 5
const MAX_DELAY_SECONDS = 60
const MIN_RETRY_DELAY_SECONDS = 60

export async function insertUpiChangeAlerts(
  database: Queryable,
  { id, ownerId }: CardKey,
  upiIds: string[],
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO upi_change_alerts (card_id, owner_id, upi_id, created_at)
     SELECT $1, $2, unnest($3::text[]), $4`,
    [id, ownerId, upiIds, now],
  )
}

export type AlertRecipient = { ownerId: string; phone: string }

export async function listDueAlertRecipients(
  database: Queryable,
  now: Date,
): Promise<AlertRecipient[]> {
  const { rows } = await database.query<AlertRecipient>(
    `SELECT users.id AS "ownerId", phone
     FROM upi_change_alerts AS alert JOIN users ON users.id = owner_id
     WHERE phone IS NOT NULL
     GROUP BY users.id
     HAVING $1 >= greatest(min(coalesce(retry_at, alert.created_at)), least(
       max(alert.created_at) + make_interval(secs => $2),
       min(alert.created_at) + make_interval(secs => $3)
     ))`,
    [now, DEBOUNCE_SECONDS, MAX_DELAY_SECONDS],
  )
  return rows
}

/**
 * Deletes and returns an owner's alerts, except those that another process is
 * sending. A rollback restores them.
 */
export async function claimUpiChangeAlerts(
  transaction: Queryable,
  ownerId: string,
): Promise<{ cardId: string; upiId: string }[]> {
  const { rows } = await transaction.query(
    `DELETE FROM upi_change_alerts
     WHERE owner_id = $1
       AND (SELECT pg_try_advisory_xact_lock(hashtext('upi_change' || $1)))
     RETURNING card_id AS "cardId", upi_id AS "upiId"`,
    [ownerId],
  )
  return rows
}

/**
 * Postpones each alert by its age, so the delay doubles. A gateway that
 * delivers but reports an error therefore cannot flood the owner.
 */
export async function postponeUpiChangeAlerts(
  database: Queryable,
  ownerId: string,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE upi_change_alerts SET retry_at = $2::timestamptz
       + greatest($2 - created_at, make_interval(secs => $3))
     WHERE owner_id = $1`,
    [ownerId, now, MIN_RETRY_DELAY_SECONDS],
  )
}
