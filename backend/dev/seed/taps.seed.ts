import { randomInt } from "node:crypto"
import { fromZonedTime } from "date-fns-tz"
import type { Queryable } from "../../src/lib/database.ts"
import {
  INDIA_TIME_ZONE,
  listRecentIndiaDates,
} from "../../src/rules/india-time.ts"
import type { SeedContext } from "./seed-context.ts"

export const SEEDED_DAY_COUNT = 90

// Open from 07:00 to 22:00, with peaks at breakfast, lunch and evening chai.
const HOUR_WEIGHTS = [
  0, 0, 0, 0, 0, 0, 0, 3, 7, 9, 6, 5, 7, 9, 6, 4, 7, 11, 12, 9, 6, 3, 0, 0,
]
const WEIGHTED_HOURS = HOUR_WEIGHTS.flatMap((weight, hour) =>
  Array<number>(weight).fill(hour),
)
// Sunday first.
const WEEKDAY_FACTORS = [1.15, 0.95, 0.85, 0.8, 0.9, 1.05, 1.3]

export type TapPattern = {
  cardId: string
  tapsPerDay: number
  /** The number of most recent days without taps. */
  idleDayCount?: number
}

// Today gets a whole day's taps, including those of hours yet to come, so that
// the screens look the same at any time of day.
function generateTapTimes(
  { tapsPerDay, idleDayCount = 0 }: TapPattern,
  now: Date,
): Date[] {
  return listRecentIndiaDates(now, SEEDED_DAY_COUNT)
    .slice(0, SEEDED_DAY_COUNT - idleDayCount)
    .flatMap((date, dayIndex) => {
      const midnightMs = fromZonedTime(date, INDIA_TIME_ZONE).getTime()
      const growth = 0.45 + 0.65 * (dayIndex / SEEDED_DAY_COUNT) ** 4
      const weekdayFactor = WEEKDAY_FACTORS[new Date(date).getUTCDay()] ?? 1
      const noise = 0.85 + 0.3 * Math.random()
      const length = Math.round(tapsPerDay * growth * weekdayFactor * noise)
      return Array.from({ length }, () => {
        const hour = WEIGHTED_HOURS[randomInt(WEIGHTED_HOURS.length)] ?? 12
        return new Date(midnightMs + (hour + Math.random()) * 3_600_000)
      })
    })
}

/** Fills an empty tap_daily table from tap_events. */
async function aggregateTapEvents(database: Queryable): Promise<void> {
  const hourCounts = HOUR_WEIGHTS.map(
    (_, hour) => `count(*) FILTER (WHERE hour = ${hour})`,
  )
  await database.query(
    `INSERT INTO tap_daily (owner_id, date, card_id, total, nfc_total, by_hour)
     SELECT owner_id, date, card_id, count(*),
       count(*) FILTER (WHERE source = 'nfc'), ARRAY[${hourCounts.join(", ")}]
     FROM (
       SELECT *, (at AT TIME ZONE $1)::date AS date,
         date_part('hour', at AT TIME ZONE $1) AS hour
       FROM tap_events
       OFFSET 0 -- Computes hour once, not once for each count.
     ) AS event
     GROUP BY owner_id, date, card_id`,
    [INDIA_TIME_ZONE],
  )
}

export async function seedTaps(
  { database, now }: Pick<SeedContext, "database" | "now">,
  patterns: TapPattern[],
): Promise<void> {
  for (const pattern of patterns) {
    await database.query(
      `INSERT INTO tap_events
         (card_id, owner_id, at, source, dest_type_at_tap, user_agent_class)
       SELECT id, owner_id, at,
         CASE WHEN kind = 'nfc_card' AND random() < 0.7 THEN 'nfc' ELSE 'qr' END,
         dest_type, CASE WHEN random() < 0.88 THEN 'android' ELSE 'ios' END
       FROM cards, unnest($2::timestamptz[]) AS at
       WHERE id = $1`,
      [pattern.cardId, generateTapTimes(pattern, now)],
    )
  }
  await aggregateTapEvents(database)
}
