import type { BiometricsAdapter } from "@/services/device/types/security"
import type { KeyValueStorage } from "@/services/device/types/storage"

const STORAGE_KEY = "app-lock"

/**
 * The setting belongs to this phone, so that it works offline and another
 * phone cannot turn it off. The account's `appLock` is its value at sign-in,
 * so signing out and in again does not get past the lock.
 */
export async function loadAppLockSetting(
  storage: KeyValueStorage,
  biometrics: BiometricsAdapter,
  accountAppLock: boolean,
): Promise<boolean> {
  const storedValue = await storage.getItem(STORAGE_KEY)
  if (storedValue !== null) return storedValue !== "off"

  const isEnabled =
    accountAppLock && (await biometrics.getEnrolledLevel()) !== "none"
  await saveAppLockSetting(storage, isEnabled)
  return isEnabled
}

export function saveAppLockSetting(
  storage: KeyValueStorage,
  isEnabled: boolean,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, isEnabled ? "on" : "off")
}
