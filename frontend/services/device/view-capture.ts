import { PixelRatio, Platform } from "react-native"
import { captureRef } from "react-native-view-shot"
import type { ViewCaptureAdapter } from "./types/files"

export function createViewCaptureAdapter(): ViewCaptureAdapter {
  return {
    async capturePng(view, { width, height }) {
      // The library takes points on iOS and pixels on Android.
      const scale = Platform.OS === "ios" ? PixelRatio.get() : 1
      const location = await captureRef(view, {
        format: "png",
        result: "tmpfile",
        width: width / scale,
        height: height / scale,
      })
      // iOS returns a path rather than a URI.
      const uri = location.startsWith("/") ? `file://${location}` : location
      return { uri, mimeType: "image/png" }
    },
  }
}
