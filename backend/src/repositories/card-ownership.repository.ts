import { randomInt } from "node:crypto"
import type { Queryable } from "../lib/database.ts"
import { CARD_CODE_ALPHABET, CARD_CODE_LENGTH } from "../rules/card-code.ts"
import type { Destination } from "../rules/destination.ts"
import type { CardKind, UnassignedCard } from "../schemas/cards.schemas.ts"
import type { CardKey } from "./cards.repository.ts"

export type CardOwnership = UnassignedCard & {
  id: string
  ownerId: string | null
  reservedPhone: string | null
}

export function generateCardCode(): string {
  return Array.from({ length: CARD_CODE_LENGTH }, () =>
    CARD_CODE_ALPHABET.charAt(randomInt(CARD_CODE_ALPHABET.length)),
  ).join("")
}

/** Creates unassigned cards. Only `reservedPhone`'s account can claim them. */
export async function issueCards(
  database: Queryable,
  batch: { kind: CardKind; count: number; reservedPhone?: string },
): Promise<UnassignedCard[]> {
  const codes = Array.from({ length: batch.count }, generateCardCode)
  const { rows } = await database.query<UnassignedCard>(
    `INSERT INTO cards (code, kind, reserved_phone)
     SELECT unnest($1::text[]), $2, $3
     RETURNING code, kind`,
    [codes, batch.kind, batch.reservedPhone],
  )
  return rows
}

export async function findCardOwnership(
  database: Queryable,
  code: string,
): Promise<CardOwnership | undefined> {
  const { rows } = await database.query<CardOwnership>(
    `SELECT id, code, kind, owner_id AS "ownerId",
       reserved_phone AS "reservedPhone"
     FROM cards WHERE code = $1`,
    [code],
  )
  return rows[0]
}

/** Returns false, changing nothing, if the card already has an owner. */
export async function claimCard(
  database: Queryable,
  card: CardKey & Destination & { name: string },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH released AS (
       DELETE FROM released_cards WHERE card_id = $1 AND owner_id = $2
     )
     UPDATE cards SET owner_id = $2, state = 'active', reserved_phone = NULL,
       name = $3, dest_type = $4, dest_value = $5, profile_id = $6,
       menu_id = $7, activated_at = $8,
       updated_at = get_next_updated_at(updated_at)
     WHERE id = $1 AND owner_id IS NULL`,
    [
      card.id,
      card.ownerId,
      card.name,
      card.destType,
      card.destValue,
      card.profileId,
      card.menuId,
      now,
    ],
  )
  return rowCount === 1
}

/**
 * Returns one of an owner's cards to unassigned, or all of them without
 * `cardId`, and counts them. Their taps stay with the owner. A suspension stays
 * with the card, or releasing and activating again would lift it.
 */
export async function releaseOwnerCards(
  transaction: Queryable,
  ownerId: string,
  cardId?: string,
): Promise<number> {
  // A separate statement, so that the next one sees the rows written by any
  // edit that held one of these locks.
  const { rows } = await transaction.query<{ id: string }>(
    `SELECT id FROM cards WHERE owner_id = $1 AND id = coalesce($2, id)
     ORDER BY id FOR NO KEY UPDATE`,
    [ownerId, cardId],
  )
  await transaction.query(
    `WITH released AS (
       INSERT INTO released_cards (owner_id, card_id, name, kind)
       SELECT owner_id, id, name, kind FROM cards WHERE id = ANY ($1)
     ),
     time_windows AS (DELETE FROM card_time_windows WHERE card_id = ANY ($1)),
     history AS (DELETE FROM card_history WHERE card_id = ANY ($1))
     UPDATE cards SET owner_id = NULL, state = 'unassigned', name = NULL,
       dest_type = NULL, dest_value = NULL, profile_id = NULL, menu_id = NULL,
       activated_at = NULL, updated_at = get_next_updated_at(updated_at)
     WHERE id = ANY ($1)`,
    [rows.map((row) => row.id)],
  )
  return rows.length
}

/** Returns false if `code` is unknown or its card has no owner. */
export async function releaseCardByCode(
  transaction: Queryable,
  code: string,
): Promise<boolean> {
  const card = await findCardOwnership(transaction, code)
  if (!card?.ownerId) return false
  return (await releaseOwnerCards(transaction, card.ownerId, card.id)) === 1
}

/** A null `reason` lifts the suspension. Returns false for an unknown code. */
export async function setCardSuspension(
  database: Queryable,
  code: string,
  reason: string | null,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "UPDATE cards SET suspension_reason = $2 WHERE code = $1",
    [code, reason],
  )
  return rowCount === 1
}
