import * as ScreenCapture from "expo-screen-capture"
import { Platform } from "react-native"
import type { ScreenPrivacyAdapter } from "./types/security"

const MAX_BLUR_INTENSITY = 1

export function createScreenPrivacyAdapter(): ScreenPrivacyAdapter {
  return {
    setEnabled(isEnabled) {
      if (Platform.OS === "ios") {
        return isEnabled
          ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : ScreenCapture.disableAppSwitcherProtectionAsync()
      }
      // FLAG_SECURE blanks the preview on Android, and blocks screenshots too.
      return isEnabled
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync()
    },
  }
}
