import { jwtDecode } from "jwt-decode"

import { unwrapResponse } from "@/services/api/client"
import { queryKeys } from "@/services/api/query-keys"

import type { AccountScope } from "./account-scope"

function isPastHalfOfLifetime(token: string): boolean {
  const { iat = 0, exp = 0 } = jwtDecode(token)
  return Date.now() / 1000 > (iat + exp) / 2
}

async function renewToken(scope: AccountScope, token: string) {
  if (!isPastHalfOfLifetime(token)) return
  const renewal = await unwrapResponse(
    scope.apiClient.POST("/auth/session/renew"),
  )
  await scope.updateSession({ token: renewal.token })
}

// A preference that changes before or during the request may be newer than the
// response, which is then not used.
async function reloadUser(scope: AccountScope) {
  if (scope.queryClient.isMutating({ mutationKey: queryKeys.preferences }))
    return
  const getUser = () => scope.state.getState().session?.user
  const userBeforeRequest = getUser()
  const user = await unwrapResponse(scope.apiClient.GET("/me"))
  if (getUser() === userBeforeRequest) await scope.updateSession({ user })
}

/** Never rejects: the next launch, foreground or reconnection tries again. */
export async function refreshSession(scope: AccountScope): Promise<void> {
  const { session } = scope.state.getState()
  if (!session) return
  await Promise.allSettled([
    renewToken(scope, session.token),
    reloadUser(scope),
  ])
}
