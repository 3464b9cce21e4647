import type { OwnerContext } from "../lib/route.ts"
import {
  countTaps,
  listDailyTaps,
  listReleasedCards,
} from "../repositories/insights.repository.ts"
import { addCalendarDays, toIndiaTime } from "../rules/india-time.ts"
import type { Insights, InsightsQuery } from "../schemas/insights.schemas.ts"

export async function getInsights({
  database,
  dependencies: { clock },
  user,
  query,
}: OwnerContext<{ query: InsightsQuery }>): Promise<Insights> {
  const dayCount = Number(query.range)
  const to = toIndiaTime(clock.now()).date
  const from = addCalendarDays(to, 1 - dayCount)

  const [items, previousTotal, releasedCards] = await Promise.all([
    listDailyTaps(database, user.id, { from, to }),
    countTaps(database, user.id, {
      from: addCalendarDays(from, -dayCount),
      to: addCalendarDays(from, -1),
    }),
    listReleasedCards(database, user.id),
  ])
  return { from, to, items, nextCursor: null, previousTotal, releasedCards }
}
