import { useMutation } from "@tanstack/react-query"
import { useStore } from "zustand"

import {
  getSessionStage,
  type SessionStage,
  type User,
} from "@/services/session/session"

import { unwrapResponse } from "./client"
import { useDataContext } from "./data-context"
import { queryKeys } from "./query-keys"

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

function applyPreferences(user: User, changes: PreferenceChanges): User {
  const notifPrefs = { ...user.notifPrefs, ...changes.notifPrefs }
  return { ...user, ...changes, notifPrefs }
}

/** The changes that undo `changes` on `user`. */
function invertPreferences(
  user: User,
  { language, appLock, notifPrefs = {} }: PreferenceChanges,
): PreferenceChanges {
  return {
    ...(language !== undefined && { language: user.language }),
    ...(appLock !== undefined && { appLock: user.appLock }),
    notifPrefs: Object.fromEntries(
      Object.entries(user.notifPrefs).filter(([key]) => key in notifPrefs),
    ),
  }
}

/** Shows the change at once, and reverts it when the request fails. */
export function useUpdatePreferences() {
  const { scope } = useDataContext()

  async function storePreferences(changes: PreferenceChanges) {
    const user = scope.state.getState().session?.user
    if (!user) return {}
    await scope.updateSession({ user: applyPreferences(user, changes) })
    return invertPreferences(user, changes)
  }

  return useMutation({
    mutationKey: queryKeys.preferences,
    // Serial, so that the server receives quick changes in order.
    scope: { id: "preferences" },
    mutationFn: (changes: PreferenceChanges) =>
      unwrapResponse(scope.apiClient.PATCH("/me", { body: changes })),
    onMutate: storePreferences,
    onError: (_error, _changes, undoChanges = {}) =>
      storePreferences(undoChanges),
  })
}

/** Works offline: the token is revoked once the server can be reached. */
export function useSignOut() {
  const { sessionStore } = useDataContext()
  return useMutation({
    mutationFn: () => sessionStore.getState().endSession("signed_out"),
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
