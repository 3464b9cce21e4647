import type { HttpTransport } from "@/services/api/api-fetch"
import { createApiClient } from "@/services/api/client"
import { ApiError } from "@/services/api/errors"
import type { KeyValueStorage } from "@/services/device/types/storage"

const QUEUED_TOKEN_KEY = "token-to-revoke"

/** Keeps a signed-out `token` until `revokeQueuedToken` reaches the server. */
export function queueTokenRevocation(
  secureStorage: KeyValueStorage,
  token: string,
): Promise<void> {
  return secureStorage.setItem(QUEUED_TOKEN_KEY, token)
}

/** Rejects, and keeps the token, unless the server has dropped its session. */
export async function revokeQueuedToken(
  secureStorage: KeyValueStorage,
  http: HttpTransport,
): Promise<void> {
  const token = await secureStorage.getItem(QUEUED_TOKEN_KEY)
  if (!token) return

  const apiClient = createApiClient({ ...http, getToken: () => token })
  await apiClient.DELETE("/auth/session").catch((error: unknown) => {
    const isAlreadyInvalid = error instanceof ApiError && error.status === 401
    if (!isAlreadyInvalid) throw error
  })
  // Another sign-out can replace the token during the request.
  if ((await secureStorage.getItem(QUEUED_TOKEN_KEY)) === token) {
    await secureStorage.removeItem(QUEUED_TOKEN_KEY)
  }
}
