import { isDeepStrictEqual } from "node:util"
import type { Queryable } from "../lib/database.ts"
import { NotFoundError, StaleWriteError } from "../lib/errors.ts"
import { createPage } from "../lib/pagination.ts"
import type { OwnerContext } from "../lib/route.ts"
import {
  insertHistoryEntry,
  listHistoryEntries,
} from "../repositories/card-history.repository.ts"
import {
  findCard,
  listCards,
  replaceTimeWindows,
  updateCardIfCurrent,
  type CardKey,
} from "../repositories/cards.repository.ts"
import { insertUpiChangeAlerts } from "../repositories/upi-change-alerts.repository.ts"
import { pickDestination } from "../rules/destination.ts"
import { listNewUpiPayees } from "../rules/upi-change.ts"
import type {
  Card,
  CardHistoryEntry,
  CardHistoryQuery,
  CardUpdate,
} from "../schemas/cards.schemas.ts"
import type { IdParams, List } from "../schemas/common.schemas.ts"
import type { Routing } from "../schemas/destination.schemas.ts"
import {
  validateDestination,
  validateTimeWindows,
  type RoutingContext,
} from "../services/card-routing.ts"

const HISTORY_PAGE_SIZE = 50

/** Returns the owner's card, or throws NotFoundError. */
export async function loadCard(
  database: Queryable,
  cardKey: CardKey,
  now: Date,
): Promise<Card> {
  const card = await findCard(database, cardKey, now)
  if (!card) throw new NotFoundError("Card")
  return card
}

export async function getCards({
  database,
  dependencies: { clock },
  user,
}: OwnerContext): Promise<List<Card>> {
  const items = await listCards(database, user.id, clock.now())
  return { items, nextCursor: null }
}

async function validateRoutingUpdate(
  context: RoutingContext,
  card: Card,
  update: CardUpdate,
): Promise<Routing> {
  const { destType, destValue, payeeName, profileId, menuId } = update
  const hasDestination = [
    destType,
    destValue,
    payeeName,
    profileId,
    menuId,
  ].some((value) => value !== undefined)
  const destination = hasDestination
    ? await validateDestination(context, {
        ...update,
        destType: destType ?? card.destType,
      })
    : pickDestination(card)
  const timeWindows = update.timeWindows
    ? await validateTimeWindows(context, update.timeWindows, card.timeWindows)
    : card.timeWindows
  return { ...destination, timeWindows }
}

/** Stores the time windows, history entry and SMS alerts of a changed card. */
async function recordRoutingChange(
  transaction: Queryable,
  card: Card,
  routing: Routing,
  now: Date,
): Promise<void> {
  const previousRouting = {
    ...pickDestination(card),
    timeWindows: card.timeWindows,
  }
  if (isDeepStrictEqual(previousRouting, routing)) return

  await replaceTimeWindows(transaction, card.id, routing.timeWindows)
  await insertHistoryEntry(transaction, card, routing, now)
  const newUpiIds = listNewUpiPayees(
    [card, ...card.timeWindows],
    [routing, ...routing.timeWindows],
  ).map((payee) => payee.upiId)
  await insertUpiChangeAlerts(transaction, card, newUpiIds, now)
}

export async function updateCard({
  database: transaction,
  dependencies: { config, clock },
  user,
  params,
  body,
}: OwnerContext<{ params: IdParams; body: CardUpdate }>): Promise<Card> {
  const cardKey = { id: params.id, ownerId: user.id }
  const now = clock.now()
  const card = await loadCard(transaction, cardKey, now)
  const routing = await validateRoutingUpdate(
    { transaction, ownerId: user.id, publicBaseUrl: config.publicBaseUrl },
    card,
    body,
  )

  const isSaved = await updateCardIfCurrent(transaction, {
    ...cardKey,
    ...routing,
    name: body.name ?? card.name,
    state: body.state ?? card.state,
    updatedAt: body.updatedAt,
  })
  if (!isSaved) {
    throw new StaleWriteError(await loadCard(transaction, cardKey, now))
  }

  await recordRoutingChange(transaction, card, routing, now)
  return loadCard(transaction, cardKey, now)
}

export async function getCardHistory({
  database,
  dependencies: { clock },
  user,
  params,
  query,
}: OwnerContext<{ params: IdParams; query: CardHistoryQuery }>): Promise<
  List<CardHistoryEntry>
> {
  const card = await loadCard(
    database,
    { id: params.id, ownerId: user.id },
    clock.now(),
  )
  const entries = await listHistoryEntries(database, card, {
    beforeId: query.cursor,
    limit: HISTORY_PAGE_SIZE + 1,
  })
  return createPage(entries, HISTORY_PAGE_SIZE, (entry) => entry.id)
}
