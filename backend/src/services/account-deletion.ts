import { subHours } from "date-fns/subHours"
import type { Dependencies } from "../dependencies.ts"
import { withTransaction, type Queryable } from "../lib/database.ts"
import { releaseOwnerCards } from "../repositories/card-ownership.repository.ts"
import { deleteOwnerSessions } from "../repositories/sessions.repository.ts"
import { deleteOwnerTapEvents } from "../repositories/taps.repository.ts"
import {
  deleteUser,
  listUsersDueForDeletion,
  lockUserDueForDeletion,
  setDeletionRequestedAt,
} from "../repositories/users.repository.ts"
import { DELETION_DELAY_DAYS } from "../rules/account-limits.ts"

export async function closeAccount(
  transaction: Queryable,
  ownerId: string,
  now: Date,
): Promise<void> {
  // Takes the profiles offline. It comes first because it also waits for any
  // activation in progress, whose card the next statement then releases.
  await setDeletionRequestedAt(transaction, ownerId, now)
  await releaseOwnerCards(transaction, ownerId)
  await deleteOwnerSessions(transaction, ownerId)
}

function purgeAccount(
  { pool, mediaStore }: Dependencies,
  ownerId: string,
  cutoff: Date,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    if (!(await lockUserDueForDeletion(transaction, ownerId, cutoff))) return
    await deleteOwnerTapEvents(transaction, ownerId)
    await deleteUser(transaction, ownerId)
    // Before the commit, so that a failure here is retried by the next run.
    await mediaStore.deleteOwnerFiles(ownerId)
  })
}

export async function purgeClosedAccounts(
  dependencies: Dependencies,
): Promise<void> {
  const { pool, clock, logger } = dependencies
  // subDays would follow the daylight saving time of the server's zone.
  const cutoff = subHours(clock.now(), DELETION_DELAY_DAYS * 24)

  for (const ownerId of await listUsersDueForDeletion(pool, cutoff)) {
    await purgeAccount(dependencies, ownerId, cutoff).catch((err) =>
      logger.error({ err, ownerId }, "account not purged"),
    )
  }
}
