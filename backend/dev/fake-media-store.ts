import { Readable } from "node:stream"

import type { MediaFileId, MediaStore } from "../src/gateways/media-store.ts"

type FakeMediaStore = MediaStore & {
  /** Each path is `<ownerId>/<fileName>`. */
  listPaths: () => string[]
}

export function createFakeMediaStore(): FakeMediaStore {
  const files = new Map<string, Buffer>()
  const getPath = ({ ownerId, fileName }: MediaFileId) =>
    `${ownerId}/${fileName}`

  return {
    async writeFile(id, content) {
      files.set(getPath(id), content)
    },
    async openFile(id) {
      const content = files.get(getPath(id))
      if (!content) throw new Error(`No file at ${getPath(id)}`)
      return { stream: Readable.from(content), byteCount: content.byteLength }
    },
    async deleteFile(id) {
      files.delete(getPath(id))
    },
    async deleteOwnerFiles(ownerId) {
      for (const path of files.keys()) {
        if (path.startsWith(`${ownerId}/`)) files.delete(path)
      }
    },
    listPaths: () => [...files.keys()],
  }
}
