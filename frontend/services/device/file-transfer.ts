import { Directory, File, Paths, UploadType } from "expo-file-system"
import type { FileTransferAdapter } from "./types/files"

const DOWNLOAD_DIRECTORY_NAME = "Downloads"
/** Each Expo module writes to a cache directory that has the module's name. */
const CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
]

export function createFileTransferAdapter(): FileTransferAdapter {
  return {
    // `fetch` reports no progress, and expo/fetch rejects `{ uri }` form parts.
    upload: ({ url, headers, file, onProgress, signal }) =>
      new File(file.uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        mimeType: file.mimeType,
        // A background session on iOS waits for a network instead of failing.
        sessionType: "foreground",
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => {
          if (totalBytes > 0) onProgress?.(bytesSent / totalBytes)
        },
      }),

    // On Android, expo/fetch resolves a partial body when the connection drops.
    async download({ url, headers, fileName, signal }) {
      const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME)
      directory.create({ idempotent: true })
      const file = await File.downloadFileAsync(
        url,
        new File(directory, fileName),
        { headers, signal, idempotent: true },
      )
      return file.uri
    },

    async removeCachedFiles() {
      for (const name of CACHE_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, name)
        if (directory.exists) directory.delete()
      }
    },
  }
}
