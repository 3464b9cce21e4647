import type { AppConfig } from "../dependencies.ts"
import { closeAccount } from "../services/account-deletion.ts"
import { withTransaction } from "../lib/database.ts"
import type { OwnerContext } from "../lib/route.ts"
import {
  setDeletionRequestedAt,
  updateUser,
} from "../repositories/users.repository.ts"
import type { Account, User, UserUpdate } from "../schemas/account.schemas.ts"

export function serializeUser(account: Account, config: AppConfig): User {
  return { ...account, publicBaseUrl: config.publicBaseUrl }
}

export function getAccount({ user, dependencies }: OwnerContext): User {
  return serializeUser(user, dependencies.config)
}

export async function updateAccount({
  database,
  dependencies,
  user,
  body,
}: OwnerContext<{ body: UserUpdate }>): Promise<User> {
  const account = await updateUser(database, user.id, body)
  return serializeUser(account, dependencies.config)
}

export async function requestAccountDeletion({
  dependencies: { pool, clock },
  user,
}: OwnerContext): Promise<void> {
  await withTransaction(pool, (transaction) =>
    closeAccount(transaction, user.id, clock.now()),
  )
}

export async function restoreAccount({
  database,
  dependencies,
  user,
}: OwnerContext): Promise<User> {
  const account = await setDeletionRequestedAt(database, user.id, null)
  return serializeUser(account, dependencies.config)
}
