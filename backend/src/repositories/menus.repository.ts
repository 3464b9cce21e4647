import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type {
  Menu,
  MenuCreation,
  MenuUpdate,
} from "../schemas/menus.schemas.ts"

type MenuKey = { id: string; ownerId: string }

const MENU_COLUMNS = `id, name, media_keys AS "mediaKeys",
  CASE WHEN media_keys[1] LIKE '%.pdf' THEN 'pdf' ELSE 'photos' END AS format,
  updated_at AS "updatedAt"`

export async function listMenus(
  database: Queryable,
  ownerId: string,
): Promise<Menu[]> {
  const { rows } = await database.query<Menu>(
    `SELECT ${MENU_COLUMNS} FROM menus WHERE owner_id = $1 ORDER BY name, id`,
    [ownerId],
  )
  return rows
}

export async function countMenus(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    "SELECT count(*) FROM menus WHERE owner_id = $1",
    [ownerId],
  )
  return getOnlyRow(result).count
}

/** Also keeps the menu from being deleted until the transaction ends. */
export async function lockMenu(
  transaction: Queryable,
  { id, ownerId }: MenuKey,
): Promise<Menu | undefined> {
  const { rows } = await transaction.query<Menu>(
    `SELECT ${MENU_COLUMNS} FROM menus WHERE id = $1 AND owner_id = $2
     FOR KEY SHARE`,
    [id, ownerId],
  )
  return rows[0]
}

export async function insertMenu(
  database: Queryable,
  ownerId: string,
  { name, mediaKeys }: MenuCreation,
): Promise<Menu> {
  return getOnlyRow(
    await database.query<Menu>(
      `INSERT INTO menus (owner_id, name, media_keys) VALUES ($1, $2, $3)
       RETURNING ${MENU_COLUMNS}`,
      [ownerId, name, mediaKeys],
    ),
  )
}

/** Returns undefined if the menu is missing or `updatedAt` is stale. */
export async function saveMenu(
  database: Queryable,
  { id, ownerId }: MenuKey,
  { updatedAt, name, mediaKeys }: MenuUpdate,
): Promise<Menu | undefined> {
  const { rows } = await database.query<Menu>(
    `UPDATE menus SET name = coalesce($4, name),
       media_keys = coalesce($5, media_keys),
       updated_at = get_next_updated_at(updated_at)
     WHERE id = $1 AND owner_id = $2 AND updated_at = $3
     RETURNING ${MENU_COLUMNS}`,
    [id, ownerId, updatedAt, name, mediaKeys],
  )
  return rows[0]
}

/** Fails with a foreign key violation while a card uses the menu. */
export async function deleteMenu(
  database: Queryable,
  { id, ownerId }: MenuKey,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "DELETE FROM menus WHERE id = $1 AND owner_id = $2",
    [id, ownerId],
  )
  return rowCount === 1
}

export type MenuImage = { key: string; width: number; height: number }

export type VisibleMenu = {
  name: string
  pdfKey: string | null
  /** The photos, or the PDF's pages once they are rendered. */
  images: MenuImage[]
}

/** Finds a menu that an active card shows. */
export async function findVisibleMenu(
  database: Queryable,
  id: string,
): Promise<VisibleMenu | undefined> {
  const { rows } = await database.query<VisibleMenu>(
    `SELECT name, pdf_key AS "pdfKey", (
       SELECT coalesce(json_agg(
         json_build_object('key', key, 'width', width, 'height', height)
         ORDER BY position
       ), '[]')
       FROM unnest(CASE WHEN pdf_key IS NULL THEN media_keys ELSE page_keys END)
         WITH ORDINALITY AS image (key, position)
       JOIN media USING (key)
     ) AS images
     FROM menus LEFT JOIN pdf_pages ON pdf_key = media_keys[1]
     WHERE id = $1 AND EXISTS (
       SELECT FROM card_destinations
       WHERE menu_id = $1 AND card_state = 'active' AND NOT is_suspended
     )`,
    [id],
  )
  return rows[0]
}
