import { readFile, rm } from "node:fs/promises"
import { promisify } from "node:util"
import type { Request, Response } from "express"
import multer from "multer"

import { ApiError, ValidationError } from "../lib/errors.ts"
import { MAX_FILE_BYTES } from "../rules/media.ts"

// Uploads wait in the system's temporary directory, not in memory.
const parseMultipartBody = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  }).single("file"),
)

let uploadQueue: Promise<unknown> = Promise.resolve()

function throwUploadError(error: Error): never {
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
    throw new ApiError(
      413,
      "file_too_large",
      `File size exceeds the limit of ${MAX_FILE_BYTES} bytes`,
    )
  }
  // A failed write of the temporary file is the server's fault.
  if ("path" in error || ("code" in error && error.code === "ENOSPC")) {
    throw error
  }
  throw new ApiError(400, "bad_request", `Multipart body: ${error.message}`)
}

/**
 * Receives the multipart field `file` and passes its bytes to `processFile`.
 * One upload is processed at a time, which bounds the process's memory.
 */
export async function processUploadedFile<Result>(
  request: Request,
  response: Response,
  processFile: (content: Buffer) => Promise<Result>,
): Promise<Result> {
  await parseMultipartBody(request, response).catch(throwUploadError)
  const temporaryPath = request.file?.path
  if (!temporaryPath) throw new ValidationError({ file: "required" })

  const result = uploadQueue
    .then(async () => processFile(await readFile(temporaryPath)))
    .finally(() => rm(temporaryPath, { force: true }))
  uploadQueue = Promise.allSettled([result])
  return result
}
