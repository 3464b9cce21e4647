import { withTransaction } from "../lib/database.ts"
import { ApiError, DeletionPendingError, NotFoundError } from "../lib/errors.ts"
import {
  consumeRateLimit,
  refundRateLimit,
  type RateLimit,
} from "../lib/rate-limit.ts"
import type { OwnerContext } from "../lib/route.ts"
import { insertHistoryEntry } from "../repositories/card-history.repository.ts"
import {
  claimCard,
  findCardOwnership,
  releaseOwnerCards,
  type CardOwnership,
} from "../repositories/card-ownership.repository.ts"
import { replaceTimeWindows } from "../repositories/cards.repository.ts"
import { lockOpenAccount } from "../repositories/users.repository.ts"
import type {
  Card,
  CardActivation,
  CardCodeInput,
  UnassignedCard,
} from "../schemas/cards.schemas.ts"
import type { IdParams } from "../schemas/common.schemas.ts"
import {
  validateDestination,
  validateTimeWindows,
} from "../services/card-routing.ts"
import { loadCard } from "./cards.controller.ts"

export const FAILED_LOOKUP_LIMIT: RateLimit = {
  name: "failed_card_lookup",
  maxCount: 30,
  windowSeconds: 10 * 60,
}

function createOwnershipError(isOwnCard: boolean): ApiError {
  return isOwnCard
    ? new ApiError(409, "owned_self", "The caller already owns this card")
    : new ApiError(
        409,
        "owned_other",
        "Another account owns or reserves this card",
      )
}

/** Returns the card with `body.code` if the caller may claim it. */
async function findClaimableCard({
  database,
  user,
  body,
}: OwnerContext<{ body: CardCodeInput }>): Promise<CardOwnership> {
  // Counted before the look-up, so concurrent guesses cannot exceed the limit.
  await consumeRateLimit(database, FAILED_LOOKUP_LIMIT, user.id)

  const card = await findCardOwnership(database, body.code)
  if (!card) throw new ApiError(404, "unknown_card", "No card has this code")
  const belongsToOther =
    (card.ownerId !== null && card.ownerId !== user.id) ||
    (card.reservedPhone !== null && card.reservedPhone !== user.phone)
  if (belongsToOther) throw createOwnershipError(false)

  await refundRateLimit(database, FAILED_LOOKUP_LIMIT, user.id)
  if (card.ownerId === user.id) throw createOwnershipError(true)
  return card
}

export async function checkCardCode(
  context: OwnerContext<{ body: CardCodeInput }>,
): Promise<UnassignedCard> {
  const { code, kind } = await findClaimableCard(context)
  return { code, kind }
}

export async function activateCard(
  context: OwnerContext<{ body: CardActivation }>,
): Promise<Card> {
  const { dependencies, user, body } = context
  const { pool, config, clock } = dependencies
  // Outside the transaction, whose rollback would undo the rate limit's count.
  const { id } = await findClaimableCard(context)
  const cardKey = { id, ownerId: user.id }
  const now = clock.now()

  return withTransaction(pool, async (transaction) => {
    if (!(await lockOpenAccount(transaction, user.id))) {
      throw new DeletionPendingError()
    }
    const routingContext = {
      transaction,
      ownerId: user.id,
      publicBaseUrl: config.publicBaseUrl,
    }
    const destination = await validateDestination(routingContext, body)
    const timeWindows = await validateTimeWindows(
      routingContext,
      body.timeWindows ?? [],
    )

    const card = { ...cardKey, ...destination, name: body.name }
    if (!(await claimCard(transaction, card, now))) {
      const currentOwnership = await findCardOwnership(transaction, body.code)
      throw createOwnershipError(currentOwnership?.ownerId === user.id)
    }
    await replaceTimeWindows(transaction, id, timeWindows)
    await insertHistoryEntry(
      transaction,
      cardKey,
      { ...destination, timeWindows },
      now,
    )
    return loadCard(transaction, cardKey, now)
  })
}

export async function releaseCard({
  database,
  user,
  params,
}: OwnerContext<{ params: IdParams }>): Promise<void> {
  const releasedCount = await releaseOwnerCards(database, user.id, params.id)
  if (releasedCount === 0) throw new NotFoundError("Card")
}
