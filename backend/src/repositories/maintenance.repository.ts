import type { Queryable } from "../lib/database.ts"

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.query("SELECT 1")
}

/** Deletes short-lived rows that no request can use any more. */
export async function deleteExpiredRows(
  database: Queryable,
  now: Date,
): Promise<void> {
  // An idempotency key is kept as long as the session that could repeat it.
  await database.query(
    `WITH
       sessions AS (DELETE FROM sessions WHERE expires_at < $1),
       codes AS (
         DELETE FROM phone_verifications WHERE sent_at < $1 - interval '1 day'),
       keys AS (
         DELETE FROM idempotency_keys WHERE created_at < $1 - interval '90 days')
     DELETE FROM rate_limits WHERE expire < extract(epoch FROM $1) * 1000`,
    [now],
  )
}
