import { subDays } from "date-fns/subDays"
import type { Dependencies } from "../dependencies.ts"
import { releaseOwnerCards } from "../repositories/card-ownership.repository.ts"
import { deleteOwnerSessions } from "../repositories/sessions.repository.ts"
import {
  deleteUser,
  listUsersDueForDeletion,
  lockUserDueForDeletion,
  setDeletionRequestedAt,
} from "../repositories/users.repository.ts"
import { DELETION_DELAY_DAYS } from "../rules/account-limits.ts"
import { withTransaction, type Queryable } from "../lib/database.ts"

/** Setting the date also takes the owner's profiles offline. */
export async function closeAccount(
  transaction: Queryable,
  ownerId: string,
  now: Date,
): Promise<void> {
  await releaseOwnerCards(transaction, ownerId)
  await setDeletionRequestedAt(transaction, ownerId, now)
  await deleteOwnerSessions(transaction, ownerId)
}

export async function purgeClosedAccounts({
  pool,
  clock,
  mediaStore,
}: Dependencies): Promise<void> {
  const cutoff = subDays(clock.now(), DELETION_DELAY_DAYS)

  for (const ownerId of await listUsersDueForDeletion(pool, cutoff)) {
    await withTransaction(pool, async (transaction) => {
      if (!(await lockUserDueForDeletion(transaction, ownerId, cutoff))) return
      // An activation may have committed while the account was being closed.
      await releaseOwnerCards(transaction, ownerId)
      await deleteUser(transaction, ownerId)
      // Before the commit, so that a failure here is retried by the next run.
      await mediaStore.deleteOwnerFiles(ownerId)
    })
  }
}
