export const MAX_FILE_BYTES = 10 * 1024 * 1024

/** `small` is a square crop; the others keep the aspect ratio. */
export const IMAGE_SIZES = ["small", "medium", "large"] as const

export type ImageSize = (typeof IMAGE_SIZES)[number]
export type MediaKind = "image" | "pdf"

export const MEDIA_KEY_PATTERN = /^[\da-f-]{36}\.(?:jpg|pdf)$/

export function getMediaKind(key: string): MediaKind {
  return key.endsWith(".pdf") ? "pdf" : "image"
}

export function getMediaPath(key: string, size?: ImageSize): string {
  return size ? `/media/${key}?size=${size}` : `/media/${key}`
}

/** Formats a size as "340 KB" or "1.2 MB". */
export function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1024)
  return kilobyteCount < 1000
    ? `${kilobyteCount} KB`
    : `${(kilobyteCount / 1024).toFixed(1)} MB`
}
