import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type { ReleasedCard, TapDaily } from "../schemas/insights.schemas.ts"

/** IST dates, both inclusive. */
type DateRange = { from: string; to: string }

const INACTIVE_DAY_COUNT = 3
// A card "usually gets taps" if it had some on half the days of the baseline.
const BASELINE_DAY_COUNT = 14

/**
 * Recent activity per card. $1 is an array of owner ids and $2 is today's IST
 * date. Today is incomplete, so it does not count as a day without taps.
 */
export const CARD_ACTIVITY_SQL = `
  SELECT owner_id, card_id,
    sum(total) FILTER (WHERE date > $2::date - 7) AS week_total,
    max(date) < $2 - ${INACTIVE_DAY_COUNT}
      AND count(*) >= ${BASELINE_DAY_COUNT / 2}
      AND EXISTS (
        SELECT FROM tap_daily AS recent
        WHERE recent.owner_id = tap_daily.owner_id
          AND recent.date BETWEEN $2 - ${INACTIVE_DAY_COUNT} AND $2
      ) AS has_stopped
  FROM tap_daily
  WHERE owner_id = ANY ($1::uuid[])
    AND date BETWEEN $2 - ${INACTIVE_DAY_COUNT + BASELINE_DAY_COUNT} AND $2
  GROUP BY owner_id, card_id`

/** Applies to `cards` joined with CARD_ACTIVITY_SQL as `activity`. */
export const IS_INACTIVE_SQL = `(activity.has_stopped IS TRUE
  AND cards.state = 'active' AND cards.suspension_reason IS NULL)`

export async function listInactiveCards(
  database: Queryable,
  { ownerIds, today }: { ownerIds: string[]; today: string },
): Promise<{ ownerId: string; id: string; name: string }[]> {
  const { rows } = await database.query(
    `SELECT cards.owner_id AS "ownerId", cards.id, cards.name
     FROM (${CARD_ACTIVITY_SQL}) AS activity
     JOIN cards ON cards.id = activity.card_id
       AND cards.owner_id = activity.owner_id
     WHERE ${IS_INACTIVE_SQL}
     ORDER BY cards.name`,
    [ownerIds, today],
  )
  return rows
}

export async function listDailyTaps(
  database: Queryable,
  ownerId: string,
  { from, to }: DateRange,
): Promise<TapDaily[]> {
  const { rows } = await database.query<TapDaily>(
    `SELECT card_id AS "cardId", date, total, nfc_total AS "nfcTotal",
       by_hour AS "byHour"
     FROM tap_daily
     WHERE owner_id = $1 AND date BETWEEN $2 AND $3
     ORDER BY date, card_id`,
    [ownerId, from, to],
  )
  return rows
}

export async function countTaps(
  database: Queryable,
  ownerId: string,
  { from, to }: DateRange,
): Promise<number> {
  const result = await database.query<{ total: number }>(
    `SELECT coalesce(sum(total), 0) AS total FROM tap_daily
     WHERE owner_id = $1 AND date BETWEEN $2 AND $3`,
    [ownerId, from, to],
  )
  return getOnlyRow(result).total
}

export async function listReleasedCards(
  database: Queryable,
  ownerId: string,
): Promise<ReleasedCard[]> {
  const { rows } = await database.query<ReleasedCard>(
    `SELECT card_id AS id, name, kind FROM released_cards
     WHERE owner_id = $1 ORDER BY name`,
    [ownerId],
  )
  return rows
}

export type TapSummary = {
  ownerId: string
  total: number
  topCardName: string
  topCardTotal: number
}

/** Returns one summary for each of `ownerIds` that has taps in the range. */
export async function listTapSummaries(
  database: Queryable,
  { ownerIds, from, to }: DateRange & { ownerIds: string[] },
): Promise<TapSummary[]> {
  const { rows } = await database.query<TapSummary>(
    `SELECT DISTINCT ON (taps.owner_id) taps.owner_id AS "ownerId",
       (sum(taps.total) OVER (PARTITION BY taps.owner_id))::bigint AS total,
       coalesce(cards.name, released_cards.name) AS "topCardName",
       taps.total AS "topCardTotal"
     FROM (
       SELECT owner_id, card_id, sum(total) AS total FROM tap_daily
       WHERE owner_id = ANY ($1) AND date BETWEEN $2 AND $3
       GROUP BY owner_id, card_id
     ) AS taps
     LEFT JOIN released_cards USING (owner_id, card_id)
     LEFT JOIN cards ON cards.id = taps.card_id
       AND cards.owner_id = taps.owner_id
     ORDER BY taps.owner_id, taps.total DESC, "topCardName"`,
    [ownerIds, from, to],
  )
  return rows
}
