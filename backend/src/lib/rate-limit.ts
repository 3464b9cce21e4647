import { createHash } from "node:crypto"
import { RateLimiterPostgres } from "rate-limiter-flexible"
import type { Queryable } from "./database.ts"
import { RateLimitError } from "./errors.ts"

/** At most `maxCount` uses in a window that starts at the first use. */
export type RateLimit = {
  name: string
  maxCount: number
  windowSeconds: number
}

function createLimiter(database: Queryable, limit: RateLimit) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  })
}

// Keeps phone numbers and IP addresses out of the table in readable form.
function hashSubject(subject: string): string {
  return createHash("sha256").update(subject).digest("base64url")
}

/**
 * Counts one use by `subject`, and throws RateLimitError above the limit.
 * A use counted in a transaction is undone if the transaction rolls back.
 */
export async function consumeRateLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { consumedPoints, msBeforeNext } = await createLimiter(
    database,
    limit,
  ).penalty(hashSubject(subject))
  if (consumedPoints > limit.maxCount) {
    throw new RateLimitError(Math.max(1, Math.ceil(msBeforeNext / 1000)))
  }
}

/** Undoes one use, for limits that count only some outcomes. */
export async function refundRateLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(database, limit).reward(hashSubject(subject))
}
