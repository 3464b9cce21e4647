import { randomUUID } from "node:crypto"

import type { AppConfig } from "../dependencies.ts"
import type { Queryable } from "../lib/database.ts"
import { ApiError, NotFoundError, StaleWriteError } from "../lib/errors.ts"
import { attachMedia } from "../services/media-attachment.ts"
import type { OwnerContext } from "../lib/route.ts"
import { listSlugCandidates } from "../services/slug-suggestion.ts"
import {
  countReservedSlugs,
  findTakenSlugs,
  reserveSlug,
} from "../repositories/profile-slugs.repository.ts"
import {
  countProfiles,
  deleteProfileRow,
  findProfile,
  findProfiles,
  insertProfile,
  updateProfileFields,
  type ProfileId,
  type ProfileRow,
} from "../repositories/profiles.repository.ts"
import { getProfilePath } from "../rules/profile-display.ts"
import {
  MAX_PROFILE_COUNT,
  MAX_RESERVED_SLUG_COUNT,
} from "../rules/profile-limits.ts"
import type { IdParams, List } from "../schemas/common.schemas.ts"
import type {
  Profile,
  ProfileCreation,
  ProfileFields,
  ProfileUpdate,
  SlugSuggestionQuery,
} from "../schemas/profiles.schemas.ts"

function serializeProfile(row: ProfileRow, config: AppConfig): Profile {
  return { ...row, url: config.publicBaseUrl + getProfilePath(row.slug) }
}

function createSlugTakenError(candidates: string[]): ApiError {
  return new ApiError(409, "slug_taken", `Slug ${candidates[0]} is taken`, {
    fields: { slug: "slug_taken" },
  })
}

async function reserveFirstAvailableSlug(
  database: Queryable,
  profileId: ProfileId,
  candidates: string[],
): Promise<string> {
  const slugCount = await countReservedSlugs(database, profileId.ownerId)
  if (slugCount >= MAX_RESERVED_SLUG_COUNT) {
    throw new ApiError(
      409,
      "too_many_slugs",
      `The account has reached the limit of ${MAX_RESERVED_SLUG_COUNT} slugs`,
    )
  }
  for (const slug of candidates) {
    if (await reserveSlug(database, profileId, slug)) return slug
  }
  throw createSlugTakenError(candidates)
}

async function attachProfileMedia(
  { database, dependencies, user }: OwnerContext,
  { photoKeys = [], brochureKey }: ProfileFields,
): Promise<void> {
  const attachment = { ownerId: user.id, now: dependencies.clock.now() }
  await attachMedia(database, {
    ...attachment,
    keys: photoKeys,
    field: "photoKeys",
    kind: "image",
  })
  await attachMedia(database, {
    ...attachment,
    keys: brochureKey ? [brochureKey] : [],
    field: "brochureKey",
    kind: "pdf",
  })
}

export async function listProfiles({
  database,
  dependencies,
  user,
}: OwnerContext): Promise<List<Profile>> {
  const rows = await findProfiles(database, user.id)
  const items = rows.map((row) => serializeProfile(row, dependencies.config))
  return { items, nextCursor: null }
}

export async function getProfile({
  database,
  dependencies,
  params,
  user,
}: OwnerContext<{ params: IdParams }>): Promise<Profile> {
  const row = await findProfile(database, { ownerId: user.id, id: params.id })
  if (!row) throw new NotFoundError("Profile")
  return serializeProfile(row, dependencies.config)
}

export async function createProfile(
  context: OwnerContext<{ body: ProfileCreation }>,
): Promise<Profile> {
  const { body, database, dependencies, user } = context
  if ((await countProfiles(database, user.id)) >= MAX_PROFILE_COUNT) {
    throw new ApiError(
      409,
      "too_many_profiles",
      `The account has reached the limit of ${MAX_PROFILE_COUNT} profiles`,
    )
  }
  await attachProfileMedia(context, body)

  const profileId = { ownerId: user.id, id: body.id ?? randomUUID() }
  const slugSource = body.preferredSlug ?? (body.businessName || body.name)
  const candidates = body.slug ? [body.slug] : listSlugCandidates(slugSource)
  const slug = await reserveFirstAvailableSlug(database, profileId, candidates)

  const row = await insertProfile(database, profileId, { ...body, slug })
  if (!row) {
    throw new ApiError(409, "id_taken", `id ${body.id} is already in use`)
  }
  return serializeProfile(row, dependencies.config)
}

export async function updateProfile(
  context: OwnerContext<{ params: IdParams; body: ProfileUpdate }>,
): Promise<Profile> {
  const { body, database, dependencies, params, user } = context
  const profileId = { ownerId: user.id, id: params.id }
  const { slug: currentSlug } = await getProfile(context)

  await attachProfileMedia(context, body)
  if (body.slug && body.slug !== currentSlug) {
    await reserveFirstAvailableSlug(database, profileId, [body.slug])
  }

  const row = await updateProfileFields(database, profileId, body)
  if (!row) throw new StaleWriteError(await getProfile(context))
  return serializeProfile(row, dependencies.config)
}

export async function deleteProfile(
  context: OwnerContext<{ params: IdParams }>,
): Promise<void> {
  const { id, ownerId, suspensionReason } = await getProfile(context)
  // Deletion would free the suspended address for a new profile of this owner.
  if (suspensionReason !== null) {
    throw new ApiError(409, "profile_suspended", `Profile ${id} is suspended`)
  }
  if (!(await deleteProfileRow(context.database, { ownerId, id }))) {
    throw new ApiError(409, "profile_in_use", `A card opens profile ${id}`)
  }
}

export async function suggestSlug({
  database,
  query,
  user,
}: OwnerContext<{ query: SlugSuggestionQuery }>): Promise<{ slug: string }> {
  const candidates = listSlugCandidates(query.text)
  const profileId = { ownerId: user.id, id: query.profileId }
  const takenSlugs = await findTakenSlugs(database, profileId, candidates)

  const slug = candidates.find((candidate) => !takenSlugs.includes(candidate))
  if (!slug) throw createSlugTakenError(candidates)
  return { slug }
}
