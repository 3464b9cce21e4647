import { createStore, type StoreApi } from "zustand"

import { EDIT_QUEUE_STORAGE_KEY } from "@/services/sync/edit-queue-store"

import {
  openAccountScope,
  type AccountScope,
  type SessionDependencies,
} from "./account-scope"
import { APP_LOCK_MARKER_KEY } from "./app-lock-setting"
import type { Session } from "./session"
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
} from "./stored-session"
import { queueTokenRevocation } from "./token-revocation"

type SessionEndReason = "signed_out" | "expired" | "deleted"

// Edits outlive an expired token and sync at the next sign-in.
const RETAINED_KEYS_BY_END_REASON: Record<SessionEndReason, string[]> = {
  signed_out: [APP_LOCK_MARKER_KEY],
  expired: [APP_LOCK_MARKER_KEY, EDIT_QUEUE_STORAGE_KEY],
  deleted: [],
}

type SessionState = {
  /** Null until `restoreSession` resolves. */
  scope: AccountScope | null
  endReason: SessionEndReason | null
  restoreSession: () => Promise<void>
  startSession: (session: Session) => Promise<void>
  endSession: (reason: SessionEndReason) => Promise<void>
}

export type SessionStore = StoreApi<SessionState>

export function createSessionStore(
  dependencies: SessionDependencies,
): SessionStore {
  const { adapters } = dependencies

  return createStore<SessionState>((set, get) => {
    async function switchScope(
      session: Session | null,
      endReason: SessionEndReason | null = null,
    ) {
      const scope = await openAccountScope(dependencies, session, () => {
        void get().endSession("expired")
      })
      get().scope?.close()
      set({ scope, endReason })
    }

    return {
      scope: null,
      endReason: null,

      restoreSession: async () => {
        // The Android keystore cannot decrypt a value restored from a backup.
        const session = await readStoredSession(adapters).catch(() => null)
        await switchScope(session)
      },

      startSession: async (session) => {
        await removeStoredSession(adapters)
        await writeStoredSession(adapters, session)
        await switchScope(session)
      },

      endSession: async (reason) => {
        const { scope } = get()
        const token = scope?.state.getState().session?.token
        scope?.close()
        try {
          await removeStoredSession(adapters)
          await scope?.storage.removeAll(RETAINED_KEYS_BY_END_REASON[reason])
          if (token && reason === "signed_out") {
            await queueTokenRevocation(adapters.secureStorage, token)
          }
        } finally {
          await switchScope(null, reason)
        }
      },
    }
  })
}
