import pg from "pg"

import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type { Profile, ProfileFields } from "../schemas/profiles.schemas.ts"

export type ProfileRow = Omit<Profile, "url">

export type ProfileId = { ownerId: string; id: string }

const FOREIGN_KEY_VIOLATION = "23503"

/** What the public page shows, and the owner's view shares. */
export const PROFILE_CONTENT_COLUMNS = `
  profiles.id, profiles.owner_id AS "ownerId", profiles.slug, name, title,
  business_name AS "businessName", about, phone, whatsapp, email, address,
  opening_hours AS "openingHours", photo_keys AS "photoKeys", links,
  brochure_key AS "brochureKey"`

const PROFILE_COLUMNS = `${PROFILE_CONTENT_COLUMNS}, published,
  published AND suspension_reason IS NULL AS "isLive",
  suspension_reason AS "suspensionReason", updated_at AS "updatedAt",
  (SELECT count(*) FROM enquiries WHERE profile_id = profiles.id)
    AS "enquiryCount"`

// The order matches $3 to $16 of the insert and the update.
function listFieldValues(fields: ProfileFields): unknown[] {
  return [
    fields.slug,
    fields.name,
    fields.title,
    fields.businessName,
    fields.about,
    fields.phone,
    fields.whatsapp,
    fields.email,
    fields.address,
    fields.openingHours,
    fields.photoKeys,
    fields.links && JSON.stringify(fields.links),
    fields.published,
    fields.brochureKey,
  ]
}

export async function findProfiles(
  database: Queryable,
  ownerId: string,
): Promise<ProfileRow[]> {
  const { rows } = await database.query<ProfileRow>(
    `SELECT ${PROFILE_COLUMNS} FROM profiles
     WHERE owner_id = $1 ORDER BY created_at, id`,
    [ownerId],
  )
  return rows
}

export async function findProfile(
  database: Queryable,
  { ownerId, id }: ProfileId,
): Promise<ProfileRow | undefined> {
  const { rows } = await database.query<ProfileRow>(
    `SELECT ${PROFILE_COLUMNS} FROM profiles WHERE owner_id = $1 AND id = $2`,
    [ownerId, id],
  )
  return rows[0]
}

export async function countProfiles(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    "SELECT count(*) FROM profiles WHERE owner_id = $1",
    [ownerId],
  )
  return getOnlyRow(result).count
}

/** Returns undefined when the id exists. */
export async function insertProfile(
  database: Queryable,
  { ownerId, id }: ProfileId,
  fields: ProfileFields & { slug: string; name: string },
): Promise<ProfileRow | undefined> {
  const { rows } = await database.query<ProfileRow>(
    `INSERT INTO profiles (
       owner_id, id, slug, name, title, business_name, about, phone, whatsapp,
       email, address, opening_hours, photo_keys, links, published, brochure_key
     ) VALUES (
       $1, $2, $3, $4, coalesce($5, ''), coalesce($6, ''), coalesce($7, ''),
       coalesce($8, ''), coalesce($9, ''), coalesce($10, ''), coalesce($11, ''),
       coalesce($12, ''), coalesce($13::text[], '{}'),
       coalesce($14::jsonb, '[]'), coalesce($15, false), $16
     )
     ON CONFLICT (id) DO NOTHING
     RETURNING ${PROFILE_COLUMNS}`,
    [ownerId, id, ...listFieldValues(fields)],
  )
  return rows[0]
}

/** Returns undefined when the profile is missing or `updatedAt` is stale. */
export async function updateProfileFields(
  database: Queryable,
  { ownerId, id }: ProfileId,
  fields: ProfileFields & { updatedAt: string },
): Promise<ProfileRow | undefined> {
  const { rows } = await database.query<ProfileRow>(
    `UPDATE profiles SET
       slug = coalesce($3, slug),
       name = coalesce($4, name),
       title = coalesce($5, title),
       business_name = coalesce($6, business_name),
       about = coalesce($7, about),
       phone = coalesce($8, phone),
       whatsapp = coalesce($9, whatsapp),
       email = coalesce($10, email),
       address = coalesce($11, address),
       opening_hours = coalesce($12, opening_hours),
       photo_keys = coalesce($13, photo_keys),
       links = coalesce($14, links),
       published = coalesce($15, published),
       brochure_key = CASE WHEN $17 THEN $16 ELSE brochure_key END,
       updated_at = get_next_updated_at(updated_at)
     WHERE owner_id = $1 AND id = $2 AND updated_at = $18
     RETURNING ${PROFILE_COLUMNS}`,
    [
      ownerId,
      id,
      ...listFieldValues(fields),
      fields.brochureKey !== undefined,
      fields.updatedAt,
    ],
  )
  return rows[0]
}

/** Returns false when a foreign key of a card or time window prevents it. */
export async function deleteProfileRow(
  database: Queryable,
  { ownerId, id }: ProfileId,
): Promise<boolean> {
  try {
    await database.query(
      "DELETE FROM profiles WHERE owner_id = $1 AND id = $2",
      [ownerId, id],
    )
    return true
  } catch (error) {
    const code = error instanceof pg.DatabaseError && error.code
    if (code === FOREIGN_KEY_VIOLATION) return false
    throw error
  }
}

/**
 * Suspends the profile that has or had `slug`; a null `reason` restores it.
 * `updated_at` is unchanged, so that the owner's queued edits still apply.
 */
export async function setProfileSuspension(
  database: Queryable,
  slug: string,
  reason: string | null,
): Promise<void> {
  await database.query(
    `UPDATE profiles SET suspension_reason = $2
     WHERE id = (SELECT profile_id FROM profile_slugs WHERE slug = $1)`,
    [slug, reason],
  )
}
