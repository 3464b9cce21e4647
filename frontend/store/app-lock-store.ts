import { createContext, use } from "react"
import { createStore, useStore, type StoreApi } from "zustand"
import type {
  AuthenticationResult,
  BiometricsAdapter,
} from "@/services/device/types/security"
import type { AppStatus } from "@/services/device/types/system"

const LOCK_AFTER_BACKGROUND_MS = 60_000

type AppLockState = {
  isEnabled: boolean
  isLocked: boolean
  /** True from locking until a prompt opens, so that each lock prompts once. */
  isPromptDue: boolean
  isPrompting: boolean
  backgroundSinceMs: number | null
  setEnabled: (isEnabled: boolean) => void
  lock: () => void
  handleAppStatus: (status: AppStatus) => void
  /** Every prompt goes through here. A success also unlocks the app. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>
}

export type AppLockStore = StoreApi<AppLockState>

export function createAppLockStore(
  biometrics: BiometricsAdapter,
): AppLockStore {
  return createStore<AppLockState>((set, get) => ({
    isEnabled: false,
    isLocked: false,
    isPromptDue: false,
    isPrompting: false,
    backgroundSinceMs: null,

    setEnabled: (isEnabled) => set({ isEnabled }),

    lock() {
      const { isEnabled, isPrompting } = get()
      if (isEnabled) set({ isLocked: true, isPromptDue: !isPrompting })
    },

    // `inactive` is ignored: iOS reports it for prompts and Control Centre.
    handleAppStatus(status) {
      const { backgroundSinceMs, lock } = get()
      if (status === "background") {
        set({ backgroundSinceMs: backgroundSinceMs ?? Date.now() })
      } else if (status === "active" && backgroundSinceMs !== null) {
        const elapsedMs = Date.now() - backgroundSinceMs
        // A negative duration means that the clock was set back.
        if (elapsedMs >= LOCK_AFTER_BACKGROUND_MS || elapsedMs < 0) lock()
        set({ backgroundSinceMs: null })
      }
    },

    async authenticate(promptMessage) {
      if (get().isPrompting) return "cancelled"
      set({ isPrompting: true, isPromptDue: false })
      const result = await biometrics.authenticate(promptMessage)

      if (result === "success") {
        // Android's passcode screen puts the app in the background; the time
        // spent there does not count.
        const isInBackground = get().backgroundSinceMs !== null
        set({
          isLocked: false,
          backgroundSinceMs: isInBackground ? Date.now() : null,
        })
      }
      set({ isPrompting: false })
      return result
    },
  }))
}

export const AppLockContext = createContext<AppLockStore | null>(null)

export function useAppLock<Value>(
  selector: (state: AppLockState) => Value,
): Value {
  const store = use(AppLockContext)
  if (!store) throw new Error("useAppLock requires an AppLockGate ancestor")
  return useStore(store, selector)
}
