import type { Queryable } from "../lib/database.ts"
import { normalizeSlug } from "../rules/profile-fields.ts"
import {
  PROFILE_CONTENT_COLUMNS,
  type ProfileRow,
} from "./profiles.repository.ts"

export type VisibleProfile = Omit<
  ProfileRow,
  "published" | "isLive" | "suspensionReason" | "enquiryCount" | "updatedAt"
> & { brochureByteCount: number | null }

/** Finds a profile by a current or replaced slug, as typed in an address. */
export async function findVisibleProfile(
  database: Queryable,
  typedSlug: string,
): Promise<VisibleProfile | undefined> {
  const slug = normalizeSlug(typedSlug)
  if (!slug.ok) return undefined

  // A named statement is planned once per connection, not on every page view.
  const { rows } = await database.query<VisibleProfile>({
    name: "find-visible-profile",
    text: `SELECT ${PROFILE_CONTENT_COLUMNS},
         (SELECT byte_count FROM media WHERE key = brochure_key)
           AS "brochureByteCount"
       FROM profile_slugs
       JOIN visible_profiles AS profiles ON profiles.id = profile_id
       WHERE profile_slugs.slug = $1`,
    values: [slug.value],
  })
  return rows[0]
}
