import type { Queryable } from "../lib/database.ts"
import type { Account } from "../schemas/account.schemas.ts"
import type { ProfileRow } from "./profiles.repository.ts"
import { USER_COLUMNS } from "./users.repository.ts"

type CardRecord = {
  id: string
  code: string
  kind: string
  state: string
  ownerId: string | null
  name: string | null
  reservedPhone: string | null
  suspensionReason: string | null
}

type ProfileRecord = Pick<
  ProfileRow,
  "id" | "ownerId" | "name" | "suspensionReason"
>

/** Matches a user's id, E.164 phone number or email address. */
export async function searchUsers(
  database: Queryable,
  identifier: string,
): Promise<Account[]> {
  const { rows } = await database.query<Account>(
    `SELECT ${USER_COLUMNS} FROM users
     WHERE lower($1) IN (id::text, phone, nullif(lower(email), ''))
     ORDER BY created_at`,
    [identifier],
  )
  return rows
}

/** Keeps the card's owner from changing until the transaction ends. */
export async function lockCardByCode(
  transaction: Queryable,
  code: string,
): Promise<CardRecord | undefined> {
  const { rows } = await transaction.query<CardRecord>(
    `SELECT id, code, kind, state, owner_id AS "ownerId", name,
       reserved_phone AS "reservedPhone",
       suspension_reason AS "suspensionReason"
     FROM cards WHERE code = $1 FOR NO KEY UPDATE`,
    [code],
  )
  return rows[0]
}

export async function setCardReservation(
  database: Queryable,
  cardId: string,
  reservedPhone: string | null,
): Promise<void> {
  await database.query("UPDATE cards SET reserved_phone = $2 WHERE id = $1", [
    cardId,
    reservedPhone,
  ])
}

/** Lists the unassigned cards that only `phone` can activate. */
export async function listReservedCards(
  database: Queryable,
  phone: string | null,
): Promise<Pick<CardRecord, "code" | "kind">[]> {
  const { rows } = await database.query<Pick<CardRecord, "code" | "kind">>(
    `SELECT code, kind FROM cards
     WHERE reserved_phone = $1 AND owner_id IS NULL ORDER BY kind, code`,
    [phone],
  )
  return rows
}

/** Finds the profile that has or had `slug`. */
export async function lockProfileBySlug(
  transaction: Queryable,
  slug: string,
): Promise<ProfileRecord | undefined> {
  const { rows } = await transaction.query<ProfileRecord>(
    `SELECT id, owner_id AS "ownerId", name,
       suspension_reason AS "suspensionReason"
     FROM profiles
     WHERE id = (SELECT profile_id FROM profile_slugs WHERE slug = $1)
     FOR NO KEY UPDATE`,
    [slug],
  )
  return rows[0]
}

/** Also deletes their notifications, which name the customer. */
export async function deleteCustomerEnquiries(
  database: Queryable,
  ownerId: string,
  customerPhone: string,
): Promise<number> {
  const { rows } = await database.query(
    `WITH deleted AS (
       DELETE FROM enquiries WHERE owner_id = $1 AND phone = $2 RETURNING id
     ), deleted_notifications AS (
       DELETE FROM notifications
       WHERE owner_id = $1 AND subject_id IN (SELECT id FROM deleted)
     )
     SELECT id FROM deleted`,
    [ownerId, customerPhone],
  )
  return rows.length
}
