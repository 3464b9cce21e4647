import type { Queryable } from "../lib/database.ts"
import type { Destination } from "../rules/destination.ts"
import { toIndiaTime } from "../rules/india-time.ts"

export type Tap = {
  code: string
  source: "nfc" | "qr"
  userAgentClass: "android" | "ios" | "other"
  isCounted: boolean
}

/** A card, with the destination that applies at the time of a tap. */
export type TappedCard = { id: string; code: string } & (
  | { state: "unassigned" | "suspended" | "paused" }
  | ({ state: "active"; profileSlug: string | null } & Omit<
      Destination,
      "profileId"
    >)
)

const DELETION_BATCH_SIZE = 20_000

// $1 codes, $2 weekday, $3 minute of the day. LIMIT stops the planner from
// turning the lateral subquery into a join that scans every card.
const TAPPED_CARDS_CTE = `
  tapped_card AS (
    SELECT card.* FROM unnest($1::text[]) AS requested (code)
    CROSS JOIN LATERAL (
      SELECT cards.id, cards.code, cards.owner_id,
        CASE WHEN suspension_reason IS NULL THEN state ELSE 'suspended' END
          AS state,
        coalesce(live.dest_type, cards.dest_type) AS dest_type,
        coalesce(live.dest_value, cards.dest_value) AS dest_value,
        CASE WHEN live.card_id IS NULL THEN cards.profile_id
          ELSE live.profile_id END AS profile_id,
        CASE WHEN live.card_id IS NULL THEN cards.menu_id
          ELSE live.menu_id END AS menu_id
      FROM cards
      LEFT JOIN card_time_windows AS live ON live.card_id = cards.id AND CASE
        WHEN start_minute < end_minute
          THEN $2::integer = ANY (weekdays)
            AND $3::integer >= start_minute AND $3 < end_minute
        ELSE ($2 = ANY (weekdays) AND $3 >= start_minute)
          OR (($2 + 6) % 7 = ANY (weekdays) AND $3 < end_minute)
      END
      WHERE cards.code = requested.code
      LIMIT 1
    ) AS card
  )`

const SELECT_TAPPED_CARDS = `
  SELECT id, code, state, dest_type AS "destType", dest_value AS "destValue",
    menu_id AS "menuId",
    CASE WHEN profile_id IS NOT NULL
      THEN (SELECT slug FROM profiles WHERE profiles.id = profile_id)
    END AS "profileSlug"
  FROM tapped_card`

// Daily rows are locked in card id order, so that the batches of two server
// processes cannot deadlock.
const RECORD_TAPS = `
  WITH ${TAPPED_CARDS_CTE},
  event AS (
    INSERT INTO tap_events
      (card_id, owner_id, at, source, dest_type_at_tap, user_agent_class)
    SELECT id, owner_id, $7, source, dest_type, user_agent_class
    FROM unnest($4::text[], $5::text[], $6::text[])
      AS tap (code, source, user_agent_class)
    JOIN tapped_card USING (code)
    WHERE state IN ('active', 'paused')
    RETURNING card_id, owner_id, source
  ),
  daily AS (
    INSERT INTO tap_daily (owner_id, date, card_id, total, nfc_total, by_hour)
    SELECT owner_id, $8, card_id, count(*),
      count(*) FILTER (WHERE source = 'nfc'),
      array_fill(0, ARRAY[$9::integer]) || count(*)::integer
        || array_fill(0, ARRAY[23 - $9])
    FROM event
    GROUP BY card_id, owner_id
    ORDER BY card_id
    ON CONFLICT (owner_id, date, card_id) DO UPDATE SET
      total = tap_daily.total + excluded.total,
      nfc_total = tap_daily.nfc_total + excluded.nfc_total,
      by_hour[$9 + 1] = tap_daily.by_hour[$9 + 1] + excluded.total
  )
  ${SELECT_TAPPED_CARDS}`

function buildLookupValues(taps: Tap[], now: Date) {
  const { weekday, hour, minute } = toIndiaTime(now)
  const distinctCodes = [...new Set(taps.map((tap) => tap.code))]
  return [distinctCodes, weekday, hour * 60 + minute]
}

/** Reads the tapped cards and stores the counted taps, in one statement. */
export async function recordTaps(
  database: Queryable,
  taps: Tap[],
  now: Date,
): Promise<TappedCard[]> {
  const { date, hour } = toIndiaTime(now)
  const countedTaps = taps.filter((tap) => tap.isCounted)
  const { rows } = await database.query<TappedCard>({
    name: "record-taps",
    text: RECORD_TAPS,
    values: [
      ...buildLookupValues(taps, now),
      countedTaps.map((tap) => tap.code),
      countedTaps.map((tap) => tap.source),
      countedTaps.map((tap) => tap.userAgentClass),
      now,
      date,
      hour,
    ],
  })
  return rows
}

/** Reads the tapped cards without touching the tap tables. */
export async function listTappedCards(
  database: Queryable,
  taps: Tap[],
  now: Date,
): Promise<TappedCard[]> {
  const { rows } = await database.query<TappedCard>(
    `WITH ${TAPPED_CARDS_CTE} ${SELECT_TAPPED_CARDS}`,
    buildLookupValues(taps, now),
  )
  return rows
}

/** Deletes in batches, so that each statement stays within its timeout. */
export async function deleteOwnerTapEvents(
  database: Queryable,
  ownerId: string,
): Promise<void> {
  let deletedCount
  do {
    const result = await database.query(
      `DELETE FROM tap_events WHERE id = ANY (ARRAY(
         SELECT id FROM tap_events WHERE owner_id = $1 LIMIT $2
       ))`,
      [ownerId, DELETION_BATCH_SIZE],
    )
    deletedCount = result.rowCount
  } while (deletedCount === DELETION_BATCH_SIZE)
}
