import type { Queryable } from "../lib/database.ts"
import type { Destination } from "../rules/destination.ts"
import { toIndiaTime } from "../rules/india-time.ts"
import type { TimeWindow } from "../rules/time-windows.ts"
import type { Card } from "../schemas/cards.schemas.ts"
import { CARD_ACTIVITY_SQL, IS_INACTIVE_SQL } from "./insights.repository.ts"

export type CardKey = { id: string; ownerId: string }

const SELECT_CARDS = `
  SELECT id, code, cards.owner_id AS "ownerId", kind, name, state,
    dest_type AS "destType", dest_value AS "destValue",
    profile_id AS "profileId", menu_id AS "menuId",
    (
      SELECT coalesce(json_agg(json_build_object(
        'weekdays', weekdays, 'startMinute', start_minute,
        'endMinute', end_minute, 'destType', dest_type,
        'destValue', dest_value, 'profileId', profile_id, 'menuId', menu_id
      ) ORDER BY position), '[]')
      FROM card_time_windows WHERE card_id = cards.id
    ) AS "timeWindows",
    coalesce(activity.week_total, 0) AS "tapsLast7Days",
    ${IS_INACTIVE_SQL} AS "isInactive",
    suspension_reason AS "suspensionReason", activated_at AS "activatedAt",
    updated_at AS "updatedAt"
  FROM cards
  LEFT JOIN (${CARD_ACTIVITY_SQL}) AS activity ON activity.card_id = cards.id
  WHERE cards.owner_id = ANY ($1)`

export async function listCards(
  database: Queryable,
  ownerId: string,
  now: Date,
): Promise<Card[]> {
  const { rows } = await database.query<Card>(
    `${SELECT_CARDS} ORDER BY activated_at, name, id`,
    [[ownerId], toIndiaTime(now).date],
  )
  return rows
}

export async function findCard(
  database: Queryable,
  { id, ownerId }: CardKey,
  now: Date,
): Promise<Card | undefined> {
  const { rows } = await database.query<Card>(
    `${SELECT_CARDS} AND cards.id = $3`,
    [[ownerId], toIndiaTime(now).date, id],
  )
  return rows[0]
}

/** Returns false, changing nothing, if `card.updatedAt` is stale. */
export async function updateCardIfCurrent(
  database: Queryable,
  card: CardKey & Destination & Pick<Card, "name" | "state" | "updatedAt">,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE cards SET name = $4, state = $5, dest_type = $6, dest_value = $7,
       profile_id = $8, menu_id = $9,
       updated_at = get_next_updated_at(updated_at)
     WHERE id = $1 AND owner_id = $2 AND updated_at = $3`,
    [
      card.id,
      card.ownerId,
      card.updatedAt,
      card.name,
      card.state,
      card.destType,
      card.destValue,
      card.profileId,
      card.menuId,
    ],
  )
  return rowCount === 1
}

export async function replaceTimeWindows(
  transaction: Queryable,
  cardId: string,
  timeWindows: TimeWindow[],
): Promise<void> {
  await transaction.query("DELETE FROM card_time_windows WHERE card_id = $1", [
    cardId,
  ])
  await transaction.query(
    `INSERT INTO card_time_windows (card_id, weekdays, start_minute, end_minute,
       dest_type, dest_value, profile_id, menu_id, position)
     SELECT $1, * FROM ROWS FROM (json_to_recordset($2) AS (
       weekdays smallint[], "startMinute" smallint, "endMinute" smallint,
       "destType" text, "destValue" text, "profileId" uuid, "menuId" uuid
     )) WITH ORDINALITY`,
    [cardId, JSON.stringify(timeWindows)],
  )
}

/**
 * Tells whether the owner has published the profile, and keeps it from being
 * deleted until the transaction ends.
 */
export async function lockPublishedProfile(
  transaction: Queryable,
  ownerId: string,
  profileId: string,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `SELECT FROM profiles WHERE owner_id = $1 AND id = $2 AND published
     FOR KEY SHARE`,
    [ownerId, profileId],
  )
  return rowCount === 1
}
