import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type { ProfileId } from "./profiles.repository.ts"

/** Lists the `slugs` that the profile, or a new one with no id, cannot use. */
export async function findTakenSlugs(
  database: Queryable,
  { ownerId, id }: { ownerId: string; id?: string },
  slugs: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ slug: string }>(
    `SELECT slug FROM profile_slugs
     WHERE slug = ANY ($3) AND (
       owner_id <> $1
       OR (profile_id IS NOT NULL AND profile_id IS DISTINCT FROM $2)
     )`,
    [ownerId, id, slugs],
  )
  return rows.map(({ slug }) => slug)
}

/**
 * Returns false when `slug` is taken. A profile can take back its own earlier
 * slug, or that of a profile which the same owner deleted.
 */
export async function reserveSlug(
  database: Queryable,
  { ownerId, id }: ProfileId,
  slug: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO profile_slugs AS reserved (owner_id, profile_id, slug)
     VALUES ($1, $2, $3)
     ON CONFLICT (slug) DO UPDATE SET profile_id = $2
     WHERE reserved.owner_id = $1 AND coalesce(reserved.profile_id, $2) = $2`,
    [ownerId, id, slug],
  )
  return rowCount === 1
}

export async function countReservedSlugs(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    "SELECT count(*) FROM profile_slugs WHERE owner_id = $1",
    [ownerId],
  )
  return getOnlyRow(result).count
}
