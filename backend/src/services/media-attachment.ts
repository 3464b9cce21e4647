import { markMediaUsed } from "../repositories/media.repository.ts"
import { getMediaKind, type MediaKind } from "../rules/media.ts"
import type { Queryable } from "../lib/database.ts"
import { ValidationError } from "../lib/errors.ts"

type MediaAttachment = {
  ownerId: string
  keys: string[]
  /** The request field that a ValidationError names. */
  field: string
  /** The default accepts both kinds. */
  kind?: MediaKind
  now: Date
}

/**
 * Checks that the owner uploaded each key, before a record stores it. It also
 * keeps a concurrent clean-up from removing the files.
 */
export async function attachMedia(
  database: Queryable,
  { ownerId, keys, field, kind, now }: MediaAttachment,
): Promise<void> {
  if (keys.length === 0) return

  const ownedKeyCount = await markMediaUsed(database, ownerId, keys, now)
  if (ownedKeyCount !== new Set(keys).size) {
    throw new ValidationError({ [field]: "unknown_media" })
  }
  if (kind && keys.some((key) => getMediaKind(key) !== kind)) {
    throw new ValidationError({ [field]: "wrong_media_type" })
  }
}
