import type { BiometricsAdapter } from "@/services/device/types/security"
import type { KeyValueStorage } from "@/services/device/types/storage"

const SETTING_KEY = "app-lock"
/** Exists while the lock is on and, unlike the setting, outlives a sign-out. */
export const APP_LOCK_MARKER_KEY = "app-lock-marker"

/**
 * The setting belongs to this phone, so that it works offline and another
 * phone cannot turn it off. A sign-in turns it on if `accountAppLock` or the
 * marker is set, so signing out and in again does not get past the lock.
 */
export async function loadAppLockSetting(
  storage: KeyValueStorage,
  biometrics: BiometricsAdapter,
  accountAppLock: boolean,
): Promise<boolean> {
  const storedValue = await storage.getItem(SETTING_KEY)
  if (storedValue !== null) return storedValue !== "off"

  const wasEnabled =
    accountAppLock || (await storage.getItem(APP_LOCK_MARKER_KEY)) !== null
  const isEnabled =
    wasEnabled && (await biometrics.getEnrolledLevel()) !== "none"
  await saveAppLockSetting(storage, isEnabled)
  return isEnabled
}

export async function saveAppLockSetting(
  storage: KeyValueStorage,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await storage.setItem(APP_LOCK_MARKER_KEY, "on")
  else await storage.removeItem(APP_LOCK_MARKER_KEY)
  await storage.setItem(SETTING_KEY, isEnabled ? "on" : "off")
}
