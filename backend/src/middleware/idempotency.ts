import { withTransaction } from "../lib/database.ts"
import { ApiError } from "../lib/errors.ts"
import type { OwnerContext } from "../lib/route.ts"
import { parseInput } from "../lib/validation.ts"
import {
  claimIdempotencyKey,
  storeIdempotentResponse,
} from "../repositories/idempotency.repository.ts"
import { idempotencyHeadersSchema } from "../schemas/common.schemas.ts"

/**
 * Runs `handler` in a transaction that also stores its response under the
 * request's Idempotency-Key. A repeated request gets the stored response.
 */
export function runIdempotently<Input>(
  context: OwnerContext<Input>,
  handler: (context: OwnerContext<Input>) => unknown,
): Promise<unknown> {
  const { dependencies, request, user } = context
  const { "Idempotency-Key": key } = parseInput(idempotencyHeadersSchema, {
    "Idempotency-Key": request.get("Idempotency-Key"),
  })

  return withTransaction(dependencies.pool, async (database) => {
    if (!key) return handler({ ...context, database })

    const idempotencyKey = { ownerId: user.id, key }
    const requestLine = `${request.method} ${request.path}`
    const stored = await claimIdempotencyKey(
      database,
      idempotencyKey,
      requestLine,
      dependencies.clock.now(),
    )
    if (stored && stored.requestLine !== requestLine) {
      throw new ApiError(
        400,
        "idempotency_key_reused",
        `Idempotency-Key was first sent with ${stored.requestLine}`,
      )
    }
    if (stored) return stored.responseBody

    const responseBody = await handler({ ...context, database })
    await storeIdempotentResponse(database, idempotencyKey, responseBody)
    return responseBody
  })
}
