import { getMediaPath, MAX_FILE_BYTES, type ImageSize } from "@rules/media"
import type { ImageSource } from "expo-image"
import { useMemo } from "react"

import { useAdapters } from "@/providers/adapters-provider"
import type {
  FileTransferAdapter,
  LocalFile,
  UploadRequest,
} from "@/services/device/types/files"

import { REQUEST_TIMEOUT_MS } from "./api-fetch"
import type { Schemas } from "./client"
import { useApiAccess, useApiClient } from "./data-context"
import { ApiError, createResponseError, NetworkError } from "./errors"

// The last bytes wait in the system's buffers, and the server then converts them.
const RESPONSE_TIMEOUT_MS = 60_000

type UploadOptions = {
  onProgress: (fraction: number) => void
  signal: AbortSignal
}

/** A large file may take minutes, so only a lack of progress times out. */
async function uploadWithStallTimeout(
  fileTransfer: FileTransferAdapter,
  { onProgress, signal, ...request }: UploadRequest & UploadOptions,
) {
  const controller = new AbortController()
  const abortUpload = () => controller.abort()
  signal.addEventListener("abort", abortUpload)
  let timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS)

  try {
    return await fileTransfer.upload({
      ...request,
      signal: controller.signal,
      onProgress: (fraction) => {
        clearTimeout(timer)
        const timeoutMs =
          fraction < 1 ? REQUEST_TIMEOUT_MS : RESPONSE_TIMEOUT_MS
        timer = setTimeout(abortUpload, timeoutMs)
        onProgress(fraction)
      },
    })
  } catch (cause) {
    const code = controller.signal.aborted ? "timeout" : "unreachable"
    throw new NetworkError(code, { cause })
  } finally {
    clearTimeout(timer)
  }
}

/** Returns a function that uploads a file and resolves to its key. */
export function useFileUpload() {
  const { fileTransfer, network } = useAdapters()
  const { baseUrl, token } = useApiAccess()
  const apiClient = useApiClient()

  return async (file: LocalFile, options: UploadOptions): Promise<string> => {
    if (file.byteLength > MAX_FILE_BYTES) {
      throw new ApiError(413, {
        code: "file_too_large",
        message: `byteLength ${file.byteLength} exceeds ${MAX_FILE_BYTES}`,
      })
    }
    if (!network.isOnline()) throw new NetworkError("offline")

    const { status, body } = await uploadWithStallTimeout(fileTransfer, {
      ...options,
      url: `${baseUrl}/media`,
      headers: { Authorization: `Bearer ${token}` },
      file,
    })
    // The API client signs out when its own request is refused too.
    if (status === 401) await apiClient.GET("/me")
    if (status !== 201) throw createResponseError(status, body)
    return (JSON.parse(body) as Schemas["Media"]).key
  }
}

/** An authenticated source that stays cached when the token is renewed. */
export function useMediaSource(
  key: string | null | undefined,
  size: ImageSize,
): ImageSource | null {
  const { baseUrl, token } = useApiAccess()
  return useMemo(
    () =>
      key
        ? {
            uri: baseUrl + getMediaPath(key, size),
            headers: { Authorization: `Bearer ${token}` },
            cacheKey: `${size}-${key}`,
          }
        : null,
    [baseUrl, key, size, token],
  )
}
