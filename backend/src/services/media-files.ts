import { randomUUID } from "node:crypto"
import { fileTypeFromBuffer } from "file-type"

import type { Dependencies } from "../dependencies.ts"
import type { MediaFileId } from "../gateways/media-store.ts"
import {
  deleteUnusedMedia,
  insertMedia,
} from "../repositories/media.repository.ts"
import { getMediaKind, IMAGE_SIZES, type ImageSize } from "../rules/media.ts"
import { withTransaction, type Queryable } from "../lib/database.ts"
import { ApiError } from "../lib/errors.ts"
import { processImage } from "./image-processing.ts"

const IMAGE_TYPES = ["image/jpeg", "image/png", "image/webp"]

// Long enough for an edit that names a new file to leave an offline queue.
const UNUSED_MEDIA_RETENTION_MS = 14 * 24 * 60 * 60_000

/** A PDF has one file for every `size`. */
export function getMediaFileId(
  { ownerId, key }: { ownerId: string; key: string },
  size: ImageSize,
): MediaFileId {
  const fileName = getMediaKind(key) === "pdf" ? key : `${size}-${key}`
  return { ownerId, fileName }
}

async function convertUpload(content: Buffer) {
  const type = (await fileTypeFromBuffer(content))?.mime ?? "unknown"
  if (type === "application/pdf") {
    const files = [{ size: "large" as const, content }]
    return { key: `${randomUUID()}.pdf`, width: null, height: null, files }
  }
  if (!IMAGE_TYPES.includes(type)) {
    throw new ApiError(
      415,
      "unsupported_media_type",
      `File type ${type} is not supported; expected JPEG, PNG, WebP or PDF`,
    )
  }

  const { width, height, jpegBySize } = await processImage(content)
  const files = IMAGE_SIZES.map((size) => ({ size, content: jpegBySize[size] }))
  return { key: `${randomUUID()}.jpg`, width, height, files }
}

/** Stores an image or PDF, typed by its bytes, and returns its key. */
export async function storeMedia(
  database: Queryable,
  { clock, mediaStore }: Pick<Dependencies, "clock" | "mediaStore">,
  ownerId: string,
  content: Buffer,
): Promise<string> {
  const { key, width, height, files } = await convertUpload(content)

  let byteCount = 0
  for (const file of files) {
    const fileId = getMediaFileId({ ownerId, key }, file.size)
    await mediaStore.writeFile(fileId, file.content)
    byteCount += file.content.byteLength
  }
  const media = { key, ownerId, byteCount, width, height }
  await insertMedia(database, media, clock.now())
  return key
}

/** Removes the files that no record references. */
export async function removeUnusedMedia({
  clock,
  mediaStore,
  pool,
}: Dependencies): Promise<void> {
  const usedBefore = new Date(clock.now().getTime() - UNUSED_MEDIA_RETENTION_MS)
  // If a file cannot be deleted, its row stays and the next run tries again.
  await withTransaction(pool, async (transaction) => {
    for (const media of await deleteUnusedMedia(transaction, usedBefore)) {
      for (const size of IMAGE_SIZES) {
        await mediaStore.deleteFile(getMediaFileId(media, size))
      }
    }
  })
}
