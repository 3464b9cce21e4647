export type Unsubscribe = () => void

export type NetworkAdapter = {
  /** The last known state; true until the system reports otherwise. */
  isOnline: () => boolean
  /** Calls `listener` on each change, not on subscription. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe
}

export type AppStatus = "active" | "inactive" | "background"

export type AppStateAdapter = {
  getStatus: () => AppStatus
  /** Calls `listener` on each change, not on subscription. */
  subscribe: (listener: (status: AppStatus) => void) => Unsubscribe
}

export type RandomIdsAdapter = {
  createUuid: () => string
}

export type LocaleAdapter = {
  /** ISO 639 codes in the user's order of preference, such as `["mr", "en"]`. */
  getLanguageCodes: () => string[]
}

export type HapticKind = "success" | "warning" | "error" | "selection"

export type HapticsAdapter = {
  play: (kind: HapticKind) => void
}

export type ClipboardAdapter = {
  copyText: (text: string) => Promise<void>
}

export type SharingAdapter = {
  /** Resolves when the share sheet closes, whether or not anything was sent. */
  shareText: (text: string) => Promise<void>
  shareFile: (
    file: { uri: string; mimeType: string },
    dialogTitle: string,
  ) => Promise<void>
}

export type LinksAdapter = {
  /** Resolves false when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>
  openAppSettings: () => Promise<void>
}

export type DisplayAdapter = {
  /** Idempotent. Remembers the current level for `restoreBrightness`. */
  maximizeBrightness: () => Promise<void>
  /** Does nothing unless the brightness is maximised. */
  restoreBrightness: () => Promise<void>
  setKeepAwake: (isEnabled: boolean) => Promise<void>
}
