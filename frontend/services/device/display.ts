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
        levelToRestore ??= await Brightness.getBrightnessAsync()
        await Brightness.setBrightnessAsync(1)
      }),
    restoreBrightness: () =>
      enqueueChange(async () => {
        if (levelToRestore !== null) await restoreLevel(levelToRestore)
        levelToRestore = null
      }),
    setKeepAwake: (isEnabled) =>
      isEnabled
        ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : deactivateKeepAwake(KEEP_AWAKE_TAG),
  }
}

/** Android drops the window's override; iOS changed the system's own level. */
function restoreLevel(level: number): Promise<void> {
  return Platform.OS === "android"
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(level)
}
