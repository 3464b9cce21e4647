import type { Dependencies } from "../dependencies.ts"
import { iterateBatches } from "../lib/pagination.ts"
import {
  listInactiveCards,
  listTapSummaries,
} from "../repositories/insights.repository.ts"
import {
  createNotifications,
  type NewNotification,
} from "../repositories/notifications.repository.ts"
import { listOwnerIdsAwaitingDigest } from "../repositories/taps-digest.repository.ts"
import { addCalendarDays, toIndiaTime } from "../rules/india-time.ts"

const OWNER_BATCH_SIZE = 200

/** Notifies each owner, once, of the taps on the previous IST day. */
export async function sendTapsDigests({
  pool,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now()
  const today = toIndiaTime(now).date
  const date = addCalendarDays(today, -1)
  const deduplicationKey = `taps_digest:${date}`

  const batches = iterateBatches<string>((afterOwnerId) =>
    listOwnerIdsAwaitingDigest(pool, {
      date,
      deduplicationKey,
      afterOwnerId,
      limit: OWNER_BATCH_SIZE,
    }),
  )
  for await (const ownerIds of batches) {
    const [summaries, inactiveCards] = await Promise.all([
      listTapSummaries(pool, { ownerIds, from: date, to: date }),
      listInactiveCards(pool, { ownerIds, today }),
    ])
    const digests = summaries.map(
      ({ ownerId, total, topCardName }): NewNotification => ({
        ownerId,
        type: "taps_digest",
        deduplicationKey,
        data: {
          date,
          tapCount: total,
          topCardName,
          inactiveCardNames: inactiveCards
            .filter((card) => card.ownerId === ownerId)
            .map((card) => card.name),
        },
      }),
    )
    await createNotifications(pool, digests, now)
  }
}
