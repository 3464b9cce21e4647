import { useMutation } from "@tanstack/react-query"

import { useAdapters } from "@/providers/adapters-provider"

import { useApiAccess } from "./data-context"
import { NetworkError } from "./errors"

// Longer than an API request's, since a file can be several megabytes.
const DOWNLOAD_TIMEOUT_MS = 120_000

type ServerFile = {
  path: string
  fileName: string
  mimeType: string
  /** The share sheet's title. */
  title: string
}

/** Downloads a file with the owner's token and opens the share sheet. */
export function useFileSharing() {
  const { fileTransfer, network, sharing } = useAdapters()
  const { baseUrl, token } = useApiAccess()

  return useMutation({
    mutationFn: async ({ path, fileName, mimeType, title }: ServerFile) => {
      if (!network.isOnline()) throw new NetworkError("offline")

      const controller = new AbortController()
      const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS)
      const uri = await fileTransfer
        .download({
          url: baseUrl + path,
          headers: { Authorization: `Bearer ${token}` },
          fileName,
          signal: controller.signal,
        })
        .finally(() => clearTimeout(timer))
      await sharing.shareFile({ uri, mimeType }, title)
    },
  })
}
