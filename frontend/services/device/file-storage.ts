import { Directory, File, Paths } from "expo-file-system"
import type { KeyValueStorage } from "./types/storage"

/**
 * expo-file-system overwrites by deleting and then moving, which is not atomic.
 * A value is therefore written to `.partial`, renamed to `.ready` once it is
 * complete, and only then moved over `.value`. Every call is synchronous, so
 * calls apply in order.
 */
export function createFileStorage(): KeyValueStorage {
  const directory = new Directory(Paths.document, "storage")
  directory.create({ idempotent: true })

  function getFile(key: string, extension: "partial" | "ready" | "value") {
    return new File(directory, `${toFileName(key)}.${extension}`)
  }

  /** Also completes a write that a crash interrupted. */
  function commitReadyFile(key: string) {
    const readyFile = getFile(key, "ready")
    if (readyFile.exists) {
      readyFile.moveSync(getFile(key, "value"), { overwrite: true })
    }
  }

  return {
    async getItem(key) {
      commitReadyFile(key)
      const file = getFile(key, "value")
      return file.exists ? file.textSync() : null
    },
    async setItem(key, value) {
      commitReadyFile(key)
      const partialFile = getFile(key, "partial")
      partialFile.create({ overwrite: true })
      partialFile.write(value)
      partialFile.moveSync(getFile(key, "ready"))
      commitReadyFile(key)
    },
    async removeItem(key) {
      for (const extension of ["partial", "ready", "value"] as const) {
        const file = getFile(key, extension)
        if (file.exists) file.delete()
      }
    },
  }
}

/** Avoids percent-encoding, which the library would decode as part of a URI. */
function toFileName(key: string): string {
  return key.replace(/[^a-z0-9-]/g, (unit) => `_${unit.charCodeAt(0)}_`)
}
