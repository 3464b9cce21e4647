import { File, Paths, UploadType } from "expo-file-system"
import type { FileTransferAdapter } from "./types/files"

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

    // `File.downloadFileAsync` hides the status, which a 401 handler needs.
    async download({ url, headers, fileName, signal }) {
      const response = await fetch(url, { headers, signal })
      if (!response.ok) return { ok: false, status: response.status }

      const bytes = new Uint8Array(await response.arrayBuffer())
      const file = new File(Paths.cache, fileName)
      file.create({ overwrite: true })
      file.write(bytes)
      return { ok: true, uri: file.uri }
    },
  }
}
