import type { Dependencies } from "../../src/dependencies.ts"
import { withTransaction, type Queryable } from "../../src/lib/database.ts"
import {
  setVerifiedPhone,
  upsertUser,
} from "../../src/repositories/users.repository.ts"
import { createDevIdentity } from "../fake-identity-provider.ts"
import { TEST_LOGINS } from "../test-logins.ts"
import { seedCards } from "./cards.seed.ts"
import { seedContacts } from "./contacts.seed.ts"
import { seedEnquiries } from "./enquiries.seed.ts"
import { seedOrders } from "./orders.seed.ts"
import { seedProfiles } from "./profiles.seed.ts"
import { seedSupport } from "./support.seed.ts"

async function seedUsers(database: Queryable, now: Date): Promise<void> {
  for (const { subject, phone } of TEST_LOGINS) {
    const user = await upsertUser(database, createDevIdentity(subject))
    if (phone) await setVerifiedPhone(database, user.id, phone, now)
  }
}

export async function seedEmptyDatabase(
  dependencies: Dependencies,
): Promise<void> {
  await withTransaction(dependencies.pool, async (database) => {
    const { rowCount } = await database.query("SELECT FROM users LIMIT 1")
    if (rowCount) return

    const now = dependencies.clock.now()
    await seedUsers(database, now)
    const cafeOwner = await upsertUser(database, createDevIdentity("cafe"))
    const context = { database, dependencies, cafeOwnerId: cafeOwner.id, now }
    await seedProfiles(context)
    await seedCards(context)
    await seedEnquiries(context)
    await seedContacts(context)
    await seedOrders(context)
    await seedSupport(context)
  })
}
