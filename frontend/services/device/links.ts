import * as Linking from "expo-linking"
import type { LinksAdapter } from "./types/system"

export function createLinksAdapter(): LinksAdapter {
  return {
    // `canOpenURL` is false for any scheme that the manifest does not list.
    openUrl: (url) =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
    openAppSettings: () => Linking.openSettings(),
  }
}
