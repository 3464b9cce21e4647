import type { RefObject } from "react"
import type { View } from "react-native"

export type LocalFile = {
  uri: string
  name: string
  mimeType: string
  byteLength: number
}

/** An upright JPEG without metadata. */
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

export type DownloadResult =
  { ok: true; uri: string } | { ok: false; status: number }

/** Both resolve for any HTTP status, and reject on a network error or abort. */
export type FileTransferAdapter = {
  upload: (request: UploadRequest) => Promise<{ status: number; body: string }>
  download: (request: DownloadRequest) => Promise<DownloadResult>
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
