import { useMutation, useQuery } from "@tanstack/react-query"
import { useStore } from "zustand"

import { useAdapters } from "@/providers/adapters-provider"
import { refreshSession } from "@/services/session/session-refresh"

import { unwrapResponse, type Schemas } from "./client"
import { useApiClient, useDataContext } from "./data-context"
import { queryKeys } from "./query-keys"

export function useAuthProviders() {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: queryKeys.authProviders,
    queryFn: () => unwrapResponse(apiClient.GET("/auth/providers")),
    select: ({ items }) => items,
  })
}

export function useSessionEndReason() {
  return useStore(useDataContext().sessionStore, (state) => state.endReason)
}

/** Resolves to the browser's status, since cancelling is not an error. */
export function useSignIn() {
  const { scope, sessionStore } = useDataContext()
  const { signInBrowser } = useAdapters()
  return useMutation({
    mutationFn: async (provider: Schemas["AuthProvider"]) => {
      const result = await signInBrowser.authorize(provider)
      if (result.status !== "success") return result.status

      const { code, codeVerifier, nonce } = result
      const session = await unwrapResponse(
        scope.apiClient.POST("/auth/session", {
          body: { providerId: provider.id, code, codeVerifier, nonce },
        }),
      )
      await sessionStore.getState().startSession(session)
      return result.status
    },
  })
}

export function useSendVerificationCode() {
  const apiClient = useApiClient()
  return useMutation({
    mutationFn: (phone: string) =>
      unwrapResponse(apiClient.POST("/auth/phone/start", { body: { phone } })),
  })
}

export function useVerifyPhone() {
  const { scope } = useDataContext()
  return useMutation({
    mutationFn: (code: string) =>
      unwrapResponse(
        scope.apiClient.POST("/auth/phone/verify", { body: { code } }),
      ),
    onSuccess: (user) => scope.updateSession({ user }),
    // The number may be verified although the response was lost.
    onError: () => void refreshSession(scope),
  })
}

export function useRestoreAccount() {
  const { scope } = useDataContext()
  return useMutation({
    mutationFn: () => unwrapResponse(scope.apiClient.POST("/me/restore")),
    onSuccess: (user) => scope.updateSession({ user }),
  })
}
