import type { RefObject } from "react"
import type { View } from "react-native"

export type LocalFile = {
  uri: string
  name: string
  mimeType: string
  byteLength: number
}

/** An upright JPEG or WebP image without metadata. */
export type LocalPhoto = LocalFile & { width: number; height: number }

export type PickPhotosOptions = {
  source: "camera" | "gallery"
  /** Defaults to 1. The camera always returns one photo. */
  maxCount?: number
}

export type PickPhotosResult =
  | { status: "picked"; photos: LocalPhoto[] }
  | { status: "cancelled" | "permission_denied" | "failed" }

export type PhotoPickerAdapter = {
  /** Never rejects. */
  pickPhotos: (options: PickPhotosOptions) => Promise<PickPhotosResult>
}

export type PickDocumentResult =
  { status: "picked"; file: LocalFile } | { status: "cancelled" | "failed" }

export type DocumentPickerAdapter = {
  /** Never rejects. */
  pickPdf: () => Promise<PickDocumentResult>
}

export type UploadRequest = {
  url: string
  headers: Record<string, string>
  /** Sent as the multipart field `file`. */
  file: LocalFile
  /** `fraction` is between 0 and 1. */
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

export type DownloadRequest = {
  url: string
  headers: Record<string, string>
  /** The name that a share sheet shows. Replaces an earlier download. */
  fileName: string
  signal?: AbortSignal
}

/** A transfer rejects on a network error or an abort. */
export type FileTransferAdapter = {
  /** Resolves for any HTTP status. */
  upload: (request: UploadRequest) => Promise<{ status: number; body: string }>
  /** Resolves to the file's URI. Rejects unless the status is 2xx. */
  download: (request: DownloadRequest) => Promise<string>
  /** Removes every download and the app's copy of every picked file. */
  removeCachedFiles: () => Promise<void>
}

export type TextRecognitionAdapter = {
  /** Trimmed, non-empty lines. Android recognises Latin script only. */
  recognizeLines: (photoUri: string) => Promise<string[]>
}

export type ViewCaptureAdapter = {
  /** The view needs `collapsable={false}`. `size` is the output in pixels. */
  capturePng: (
    view: RefObject<View | null>,
    size: { width: number; height: number },
  ) => Promise<{ uri: string; mimeType: string }>
}
