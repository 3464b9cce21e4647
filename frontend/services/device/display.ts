import * as Brightness from "expo-brightness"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { Platform } from "react-native"
import type { DisplayAdapter } from "./types/system"

const KEEP_AWAKE_TAG = "display-adapter"

export function createDisplayAdapter(): DisplayAdapter {
  /** Set while maximised. Resolves once the maximum has been applied. */
  let previousLevel: Promise<number> | null = null

  return {
    async maximizeBrightness() {
      previousLevel ??= replaceBrightness(1)
      await previousLevel
    },
    async restoreBrightness() {
      if (!previousLevel) return
      const levelToRestore = previousLevel
      previousLevel = null
      await restoreLevel(await levelToRestore)
    },
    setKeepAwake: (isEnabled) =>
      isEnabled
        ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : deactivateKeepAwake(KEEP_AWAKE_TAG),
  }
}

async function replaceBrightness(level: number): Promise<number> {
  const replacedLevel = await Brightness.getBrightnessAsync()
  await Brightness.setBrightnessAsync(level)
  return replacedLevel
}

/** Android drops the window's override; iOS changed the system's own level. */
function restoreLevel(level: number): Promise<void> {
  return Platform.OS === "android"
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(level)
}
