import { useEffect, useState, type ReactNode } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import { OverlayHost } from "@/components/overlay-host"
import { useAppStatus } from "@/components/use-app-status"
import { Wordmark } from "@/components/wordmark"
import { useAdapters } from "@/providers/adapters-provider"
import { useSessionUser } from "@/services/api/account"
import { useAccountStorage } from "@/services/api/data-context"
import {
  AppLockContext,
  createAppLockStore,
  type AppLockStore,
} from "@/store/app-lock-store"
import { loadAppLockSetting } from "./app-lock-setting"
import { LockScreen } from "./lock-screen"

/** Keeps `children` mounted while locked, so that forms survive, but hidden. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { appState, biometrics, screenPrivacy } = useAdapters()
  const [store] = useState(() => createAppLockStore(biometrics))
  const isSettingLoaded = useStoredSetting(store)
  const { isEnabled, isLocked, handleAppStatus } = useStore(store)
  const isInBackground = useAppStatus() === "background"

  useEffect(
    () => appState.subscribe(handleAppStatus),
    [appState, handleAppStatus],
  )

  useEffect(() => {
    if (!isEnabled) return
    void screenPrivacy.setEnabled(true)
    return () => void screenPrivacy.setEnabled(false)
  }, [isEnabled, screenPrivacy])

  if (!isSettingLoaded) return null

  return (
    <AppLockContext value={store}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={{ flex: 1, display: isLocked ? "none" : "flex" }}
      >
        {children}
      </View>
      {isLocked ? (
        <OverlayHost>
          <LockScreen />
        </OverlayHost>
      ) : null}
      {/* The first frames after a return are drawn before the lock is decided. */}
      {isEnabled && isInBackground && !isLocked ? (
        <View
          testID="privacy-cover"
          className="absolute inset-0 items-center justify-center bg-background"
        >
          <Wordmark hasMark />
        </View>
      ) : null}
    </AppLockContext>
  )
}

/** Applies the stored setting to `store`, and returns whether it has loaded. */
function useStoredSetting(store: AppLockStore): boolean {
  const { biometrics } = useAdapters()
  const storage = useAccountStorage()
  // The gate remounts when the account changes, so the first user suffices.
  const [user] = useState(useSessionUser())
  const [isLoaded, setIsLoaded] = useState(user === null)

  useEffect(() => {
    if (!user) return
    void loadAppLockSetting(storage, biometrics, user.appLock)
      .catch(() => user.appLock)
      .then((isEnabled) => {
        store.getState().setEnabled(isEnabled)
        store.getState().lock()
        setIsLoaded(true)
      })
  }, [biometrics, storage, store, user])

  return isLoaded
}
