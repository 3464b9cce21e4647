import { getOnlyRow, type Queryable } from "../lib/database.ts"

export type PhoneVerification = {
  ownerId: string
  phone: string
  codeHash: string
  sentAt: Date
}

/**
 * Replaces the owner's code unless it was sent after `resendCutoff`. Returns
 * the stored code's send time either way.
 */
export async function upsertPhoneVerification(
  database: Queryable,
  { ownerId, phone, codeHash, sentAt }: PhoneVerification,
  resendCutoff: Date,
): Promise<{ isStored: boolean; sentAt: string }> {
  const { rowCount } = await database.query(
    `INSERT INTO phone_verifications (owner_id, phone, code_hash, sent_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (owner_id) DO UPDATE
       SET phone = $2, code_hash = $3, sent_at = $4
       WHERE phone_verifications.sent_at <= $5`,
    [ownerId, phone, codeHash, sentAt, resendCutoff],
  )
  const stored = await database.query<{ sentAt: string }>(
    `SELECT sent_at AS "sentAt" FROM phone_verifications WHERE owner_id = $1`,
    [ownerId],
  )
  return { isStored: rowCount === 1, sentAt: getOnlyRow(stored).sentAt }
}

export async function findPendingPhone(
  database: Queryable,
  ownerId: string,
  expiryCutoff: Date,
): Promise<string | undefined> {
  const { rows } = await database.query<{ phone: string }>(
    "SELECT phone FROM phone_verifications WHERE owner_id = $1 AND sent_at > $2",
    [ownerId, expiryCutoff],
  )
  return rows[0]?.phone
}

/** Returns whether the owner had a code with this hash. */
export async function deletePhoneVerification(
  database: Queryable,
  ownerId: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "DELETE FROM phone_verifications WHERE owner_id = $1 AND code_hash = $2",
    [ownerId, codeHash],
  )
  return rowCount === 1
}
