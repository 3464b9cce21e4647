import * as Sharing from "expo-sharing"
import { Share } from "react-native"
import type { SharingAdapter } from "./types/system"

export function createSharingAdapter(): SharingAdapter {
  return {
    async shareText(text) {
      await Share.share({ message: text })
    },
    shareFile: ({ uri, mimeType }, dialogTitle) =>
      Sharing.shareAsync(uri, { mimeType, dialogTitle }),
  }
}
