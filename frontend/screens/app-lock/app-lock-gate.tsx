import { useEffect, useState, type ReactNode } from "react"
import { Platform, View, type ViewStyle } from "react-native"
import { useStore } from "zustand"
import { OverlayHost } from "@/components/overlay-host"
import { useAppStatus } from "@/components/use-app-status"
import { Wordmark } from "@/components/wordmark"
import { useAdapters } from "@/providers/adapters-provider"
import { useSessionUser } from "@/services/api/account"
import { useAccountStorage } from "@/services/api/data-context"
import { loadAppLockSetting } from "@/services/session/app-lock-setting"
import {
  AppLockContext,
  createAppLockStore,
  type AppLockStore,
} from "@/store/app-lock-store"
import { LockScreen } from "./lock-screen"

// On iOS, `display: "none"` unmounts the native views, and react-native-screens
// then reports the open screen as dismissed. A transparent view takes no touch.
const HIDDEN_STYLE = Platform.select<ViewStyle>({
  ios: { opacity: 0 },
  default: { display: "none" },
})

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
        style={[{ flex: 1 }, isLocked && HIDDEN_STYLE]}
      >
        {children}
      </View>
      {isLocked ? (
        <View className="absolute inset-0">
          <OverlayHost>
            <LockScreen />
          </OverlayHost>
        </View>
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
