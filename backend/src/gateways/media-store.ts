import { mkdir, open, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import type { Readable } from "node:stream"

export type MediaFileId = { ownerId: string; fileName: string }

export type StoredFile = { stream: Readable; byteCount: number }

/** Files are written once, before their `media` row, and never changed. */
export type MediaStore = {
  writeFile: (id: MediaFileId, content: Buffer) => Promise<void>
  /** The caller must consume or destroy the stream. */
  openFile: (id: MediaFileId) => Promise<StoredFile>
  /** Succeeds when the file does not exist. */
  deleteFile: (id: MediaFileId) => Promise<void>
  deleteOwnerFiles: (ownerId: string) => Promise<void>
}

/** Keeps each owner's files in one subdirectory of `mediaDirectory`. */
export function createDirectoryMediaStore(mediaDirectory: string): MediaStore {
  const getFilePath = ({ ownerId, fileName }: MediaFileId) =>
    join(mediaDirectory, ownerId, fileName)

  return {
    async writeFile(id, content) {
      await mkdir(join(mediaDirectory, id.ownerId), { recursive: true })
      await writeFile(getFilePath(id), content, { flush: true })
    },
    async openFile(id) {
      const file = await open(getFilePath(id))
      const { size } = await file.stat()
      return { stream: file.createReadStream(), byteCount: size }
    },
    deleteFile: (id) => rm(getFilePath(id), { force: true }),
    deleteOwnerFiles: (ownerId) =>
      rm(join(mediaDirectory, ownerId), { recursive: true, force: true }),
  }
}
