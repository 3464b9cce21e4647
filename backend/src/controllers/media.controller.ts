import { pipeline } from "node:stream"

import { ApiError, NotFoundError } from "../lib/errors.ts"
import { getMediaFileId, storeMedia } from "../services/media-files.ts"
import { consumeRateLimit, type RateLimit } from "../lib/rate-limit.ts"
import type {
  Authentication,
  OwnerContext,
  PublicContext,
} from "../lib/route.ts"
import { processUploadedFile } from "../middleware/file-upload.ts"
import {
  findReadableMedia,
  sumMediaBytes,
} from "../repositories/media.repository.ts"
import { getMediaKind } from "../rules/media.ts"
import type { Media, MediaQuery } from "../schemas/media.schemas.ts"

const MEDIA_QUOTA_BYTES = 2 * 1024 ** 3

const UPLOAD_LIMIT: RateLimit = {
  name: "media-upload",
  maxCount: 600,
  windowSeconds: 60 * 60,
}

export async function uploadMedia({
  database,
  dependencies,
  request,
  response,
  user,
}: OwnerContext): Promise<Media> {
  await consumeRateLimit(database, UPLOAD_LIMIT, user.id)

  return processUploadedFile(request, response, async (content) => {
    const usedByteCount = await sumMediaBytes(database, user.id)
    if (usedByteCount + content.byteLength > MEDIA_QUOTA_BYTES) {
      throw new ApiError(
        409,
        "media_quota_exceeded",
        `The account uses ${usedByteCount} of ${MEDIA_QUOTA_BYTES} bytes`,
      )
    }
    return { key: await storeMedia(database, dependencies, user.id, content) }
  })
}

export async function downloadMedia({
  database,
  dependencies: { logger, mediaStore },
  params,
  query,
  response,
  user,
}: PublicContext<{ params: Media; query: MediaQuery }> &
  Partial<Authentication>): Promise<void> {
  const media = await findReadableMedia(database, params.key, user?.id)
  if (!media) throw new NotFoundError("Media")

  const file = await mediaStore.openFile(getMediaFileId(media, query.size))
  response.type(getMediaKind(media.key) === "pdf" ? "pdf" : "jpeg").set({
    // No shared cache may keep a file, because unpublishing makes it private.
    "Cache-Control": "private, max-age=86400, immutable",
    // The API's stricter policy can block a browser's own PDF viewer.
    "Content-Security-Policy": "frame-ancestors 'none'",
    "Content-Length": String(file.byteCount),
  })
  pipeline(file.stream, response, (err) => {
    // The usual cause is a customer who leaves the page.
    if (err) logger.debug({ err }, "media download interrupted")
  })
}
