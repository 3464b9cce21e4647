import * as Brightness from "expo-brightness"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { Platform } from "react-native"
import type { DisplayAdapter } from "./types/system"

const KEEP_AWAKE_TAG = "display-adapter"

export function createDisplayAdapter(): DisplayAdapter {
  let levelToRestore: number | null = null
  let lastChange = Promise.resolve()

  /** Overlapping changes would save the maximum as the level to restore. */
  function enqueueChange(change: () => Promise<void>) {
    lastChange = lastChange.then(change, change)
    return lastChange
  }

  return {
    maximizeBrightness: () =>
      enqueueChange(async () => {
        // Android needs no saved level, and reading it there can throw.
        if (Platform.OS === "ios") {
          levelToRestore ??= await Brightness.getBrightnessAsync()
        }
        await Brightness.setBrightnessAsync(1)
      }),
    restoreBrightness: () =>
      enqueueChange(async () => {
        // Android drops the window's override; iOS changed the system's level.
        if (Platform.OS === "android") {
          await Brightness.restoreSystemBrightnessAsync()
        } else if (levelToRestore !== null) {
          await Brightness.setBrightnessAsync(levelToRestore)
          levelToRestore = null
        }
      }),
    setKeepAwake: (isEnabled) =>
      isEnabled
        ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : deactivateKeepAwake(KEEP_AWAKE_TAG),
  }
}
