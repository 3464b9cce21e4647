import type { Identity } from "../gateways/identity-provider.ts"
import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type { Account, UserUpdate } from "../schemas/account.schemas.ts"

export const USER_COLUMNS = `
  users.id, auth_subject AS "authSubject", display_name AS "displayName",
  email, phone, phone_verified_at AS "phoneVerifiedAt", app_lock AS "appLock",
  notif_prefs AS "notifPrefs", language,
  deletion_requested_at AS "deletionRequestedAt", created_at AS "createdAt"`

/** Creates the user on the first sign-in, and refreshes the email later. */
export async function upsertUser(
  database: Queryable,
  { issuer, subject, displayName, email }: Identity,
): Promise<Account> {
  return getOnlyRow(
    await database.query<Account>(
      `INSERT INTO users (auth_issuer, auth_subject, display_name, email)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (auth_issuer, auth_subject) DO UPDATE SET email = $4
       RETURNING ${USER_COLUMNS}`,
      [issuer, subject, displayName, email],
    ),
  )
}

export async function updateUser(
  database: Queryable,
  userId: string,
  { displayName, appLock, language, notifPrefs = {} }: UserUpdate,
): Promise<Account> {
  return getOnlyRow(
    await database.query<Account>(
      `UPDATE users SET
         display_name = coalesce($2, display_name),
         app_lock = coalesce($3, app_lock),
         language = coalesce($4, language),
         notif_prefs = notif_prefs || $5
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, displayName, appLock, language, notifPrefs],
    ),
  )
}

export async function setVerifiedPhone(
  database: Queryable,
  userId: string,
  phone: string,
  verifiedAt: Date,
): Promise<Account> {
  return getOnlyRow(
    await database.query<Account>(
      `UPDATE users SET phone = $2, phone_verified_at = $3
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, phone, verifiedAt],
    ),
  )
}

export async function setDeletionRequestedAt(
  database: Queryable,
  userId: string,
  requestedAt: Date | null,
): Promise<Account> {
  return getOnlyRow(
    await database.query<Account>(
      `UPDATE users SET deletion_requested_at = $2
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, requestedAt],
    ),
  )
}

/**
 * Returns false if the user's deletion is pending, and otherwise keeps it from
 * starting until the transaction ends.
 */
export async function lockOpenAccount(
  transaction: Queryable,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    "SELECT FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR SHARE",
    [userId],
  )
  return rowCount === 1
}

export async function listUsersDueForDeletion(
  database: Queryable,
  cutoff: Date,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    "SELECT id FROM users WHERE deletion_requested_at <= $1",
    [cutoff],
  )
  return rows.map(({ id }) => id)
}

/** Returns false if the user was restored, or another process has the lock. */
export async function lockUserDueForDeletion(
  transaction: Queryable,
  userId: string,
  cutoff: Date,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `SELECT FROM users WHERE id = $1 AND deletion_requested_at <= $2
     FOR NO KEY UPDATE SKIP LOCKED`,
    [userId, cutoff],
  )
  return rowCount === 1
}

/** Every table with account data cascades from this row. */
export async function deleteUser(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query("DELETE FROM users WHERE id = $1", [userId])
}

export async function listOpenAccountsByPhone(
  database: Queryable,
  phone: string,
): Promise<Account[]> {
  const { rows } = await database.query<Account>(
    `SELECT ${USER_COLUMNS} FROM users
     WHERE phone = $1 AND deletion_requested_at IS NULL`,
    [phone],
  )
  return rows
}
