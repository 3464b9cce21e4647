import { isForeignKeyViolation } from "../lib/database-errors.ts"
import {
  ApiError,
  NotFoundError,
  StaleWriteError,
  ValidationError,
} from "../lib/errors.ts"
import { attachMedia } from "../services/media-attachment.ts"
import type { OwnerContext } from "../lib/route.ts"
import {
  countMenus,
  deleteMenu,
  insertMenu,
  listMenus,
  lockMenu,
  saveMenu,
} from "../repositories/menus.repository.ts"
import { queuePdfRendering } from "../repositories/pdf-pages.repository.ts"
import { getMediaKind } from "../rules/media.ts"
import type { IdParams, List } from "../schemas/common.schemas.ts"
import type {
  Menu,
  MenuCreation,
  MenuUpdate,
} from "../schemas/menus.schemas.ts"

export const MAX_MENU_COUNT = 100

async function attachMenuFiles(
  { database, dependencies, user }: OwnerContext,
  keys: string[],
): Promise<void> {
  const pdfKey = keys.find((key) => getMediaKind(key) === "pdf")
  if ((pdfKey && keys.length > 1) || new Set(keys).size < keys.length) {
    throw new ValidationError({ mediaKeys: "invalid_menu_files" })
  }
  await attachMedia(database, {
    ownerId: user.id,
    keys,
    field: "mediaKeys",
    now: dependencies.clock.now(),
  })
  if (pdfKey) await queuePdfRendering(database, pdfKey)
}

export async function getMenus({
  database,
  user,
}: OwnerContext): Promise<List<Menu>> {
  return { items: await listMenus(database, user.id), nextCursor: null }
}

export async function createMenu(
  context: OwnerContext<{ body: MenuCreation }>,
): Promise<Menu> {
  const { database, user, body } = context
  if ((await countMenus(database, user.id)) >= MAX_MENU_COUNT) {
    throw new ApiError(
      409,
      "too_many_menus",
      `The owner has ${MAX_MENU_COUNT} menus`,
    )
  }
  await attachMenuFiles(context, body.mediaKeys)
  return insertMenu(database, user.id, body)
}

export async function updateMenu(
  context: OwnerContext<{ params: IdParams; body: MenuUpdate }>,
): Promise<Menu> {
  const { database, user, params, body } = context
  const menuKey = { id: params.id, ownerId: user.id }

  const menu = await saveMenu(database, menuKey, body)
  if (!menu) {
    const current = await lockMenu(database, menuKey)
    throw current ? new StaleWriteError(current) : new NotFoundError("Menu")
  }
  if (body.mediaKeys) await attachMenuFiles(context, body.mediaKeys)
  return menu
}

export async function removeMenu({
  database,
  user,
  params,
}: OwnerContext<{ params: IdParams }>): Promise<void> {
  const isDeleted = await deleteMenu(database, {
    id: params.id,
    ownerId: user.id,
  }).catch((error: unknown) => {
    throw isForeignKeyViolation(error)
      ? new ApiError(409, "menu_in_use", "A card uses this menu")
      : error
  })
  if (!isDeleted) throw new NotFoundError("Menu")
}
