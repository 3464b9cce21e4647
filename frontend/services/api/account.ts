import { useMutation } from "@tanstack/react-query"
import { useStore } from "zustand"

import {
  getSessionStage,
  type SessionStage,
  type User,
} from "@/services/session/session"

import { unwrapResponse } from "./client"
import { useDataContext } from "./data-context"

type PreferenceChanges = Partial<Pick<User, "language" | "appLock">> & {
  notifPrefs?: Partial<User["notifPrefs"]>
}

/** Null when signed out. */
export function useSessionUser(): User | null {
  const { state } = useDataContext().scope
  return useStore(state, ({ session }) => session?.user ?? null)
}

export function useCurrentUser(): User {
  const user = useSessionUser()
  if (!user) throw new Error("useCurrentUser requires a signed-in session")
  return user
}

export function useSessionStage(): SessionStage {
  const { state } = useDataContext().scope
  return useStore(state, ({ session }) => getSessionStage(session))
}

/** Shows the change at once, and reverts it when the request fails. */
export function useUpdatePreferences() {
  const { scope } = useDataContext()
  return useMutation({
    // Serial, so that each change starts from the result of the previous one.
    scope: { id: "preferences" },
    mutationFn: async (changes: PreferenceChanges) => {
      const user = scope.state.getState().session?.user
      if (!user) throw new Error("Updating preferences requires a session")

      const notifPrefs = { ...user.notifPrefs, ...changes.notifPrefs }
      await scope.updateSession({ user: { ...user, ...changes, notifPrefs } })
      try {
        const updatedUser = await unwrapResponse(
          scope.apiClient.PATCH("/me", { body: changes }),
        )
        await scope.updateSession({ user: updatedUser })
      } catch (error) {
        await scope.updateSession({ user })
        throw error
      }
    },
  })
}

/** Works offline: the device forgets the token even if revoking it fails. */
export function useSignOut() {
  const { scope, sessionStore } = useDataContext()
  return useMutation({
    mutationFn: () => {
      scope.apiClient.DELETE("/auth/session").catch(() => undefined)
      return sessionStore.getState().endSession("signed_out")
    },
  })
}

export function useSignOutEverywhere() {
  const { scope, sessionStore } = useDataContext()
  return useMutation({
    mutationFn: async () => {
      await scope.apiClient.DELETE("/auth/sessions")
      await sessionStore.getState().endSession("signed_out")
    },
  })
}

export function useDeleteAccount() {
  const { scope, sessionStore } = useDataContext()
  return useMutation({
    mutationFn: async () => {
      await scope.apiClient.DELETE("/me")
      await sessionStore.getState().endSession("deleted")
    },
  })
}
