import type { Queryable } from "../lib/database.ts"
import type { Account } from "../schemas/account.schemas.ts"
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
