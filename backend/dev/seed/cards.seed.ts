import { subDays } from "date-fns/subDays"
import {
  validateDestination,
  validateTimeWindows,
} from "../../src/services/card-routing.ts"
import { getOnlyRow } from "../../src/lib/database.ts"
import { storeMedia } from "../../src/services/media-files.ts"
import { insertHistoryEntry } from "../../src/repositories/card-history.repository.ts"
import {
  generateCardCode,
  issueCards,
} from "../../src/repositories/card-ownership.repository.ts"
import { replaceTimeWindows } from "../../src/repositories/cards.repository.ts"
import { insertMenu } from "../../src/repositories/menus.repository.ts"
import { listCafeCards, type CafeCard } from "./cafe-cards.ts"
import { drawMenuPhotos } from "./menu-photos.ts"
import type { SeedContext } from "./seed-context.ts"
import { SEEDED_DAY_COUNT, seedTaps } from "./taps.seed.ts"

async function seedMenu({
  database,
  dependencies,
  cafeOwnerId,
}: SeedContext): Promise<string> {
  const mediaKeys = []
  for (const photo of await drawMenuPhotos()) {
    mediaKeys.push(await storeMedia(database, dependencies, cafeOwnerId, photo))
  }
  const menu = await insertMenu(database, cafeOwnerId, {
    name: "Chai Katta menu",
    mediaKeys,
  })
  return menu.id
}

async function seedCard(
  { database, dependencies, cafeOwnerId: ownerId, now }: SeedContext,
  card: CafeCard,
): Promise<string> {
  const context = {
    transaction: database,
    ownerId,
    publicBaseUrl: dependencies.config.publicBaseUrl,
  }
  const destination = await validateDestination(context, card.destination)
  const timeWindows = await validateTimeWindows(context, card.timeWindows ?? [])
  const activatedAt = subDays(now, SEEDED_DAY_COUNT)

  const { id } = getOnlyRow(
    await database.query<{ id: string }>(
      `INSERT INTO cards (code, kind, owner_id, state, name, dest_type,
         dest_value, profile_id, menu_id, activated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       RETURNING id`,
      [
        card.code ?? generateCardCode(),
        card.kind,
        ownerId,
        card.state ?? "active",
        card.name,
        destination.destType,
        destination.destValue,
        destination.profileId,
        destination.menuId,
        activatedAt,
      ],
    ),
  )
  await replaceTimeWindows(database, id, timeWindows)

  if (card.firstDestination) {
    const firstDestination = await validateDestination(
      context,
      card.firstDestination,
    )
    await insertHistoryEntry(
      database,
      { id, ownerId },
      { ...firstDestination, timeWindows: [] },
      activatedAt,
    )
  }
  const changedAt = card.firstDestination ? subDays(now, 40) : activatedAt
  await insertHistoryEntry(
    database,
    { id, ownerId },
    { ...destination, timeWindows },
    changedAt,
  )
  return id
}

export async function seedCards(context: SeedContext): Promise<void> {
  const { database } = context
  const profile = getOnlyRow(
    await database.query<{ id: string }>(
      "SELECT id FROM profiles WHERE slug = 'chai-katta'",
    ),
  )
  const menuId = await seedMenu(context)

  const tapPatterns = []
  for (const card of listCafeCards({ profileId: profile.id, menuId })) {
    tapPatterns.push({ ...card, cardId: await seedCard(context, card) })
  }
  await seedTaps(context, tapPatterns)

  await issueCards(database, { kind: "nfc_card", count: 6 })
  await issueCards(database, { kind: "qr_standee", count: 14 })
}
