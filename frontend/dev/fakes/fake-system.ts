import { createStore } from "zustand/vanilla"
import type {
  AppStateAdapter,
  AppStatus,
  ClipboardAdapter,
  DisplayAdapter,
  HapticKind,
  HapticsAdapter,
  LinksAdapter,
  LocaleAdapter,
  NetworkAdapter,
  RandomIdsAdapter,
  SharingAdapter,
} from "@/services/device/types/system"

export class FakeNetwork implements NetworkAdapter {
  private readonly store = createStore<boolean>(() => true)

  isOnline = () => this.store.getState()
  setOnline = (isOnline: boolean) => this.store.setState(isOnline)
  subscribe = (listener: (isOnline: boolean) => void) =>
    this.store.subscribe((isOnline) => listener(isOnline))
}

export class FakeAppState implements AppStateAdapter {
  private readonly store = createStore<AppStatus>(() => "active")

  getStatus = () => this.store.getState()
  setStatus = (status: AppStatus) => this.store.setState(status)
  subscribe = (listener: (status: AppStatus) => void) =>
    this.store.subscribe((status) => listener(status))
}

export class FakeRandomIds implements RandomIdsAdapter {
  // `crypto.randomUUID` is missing on a preview served over plain HTTP.
  createUuid = () =>
    "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
      Math.floor(Math.random() * 16).toString(16),
    )
}

export class FakeLocale implements LocaleAdapter {
  languageCodes = ["en"]

  getLanguageCodes = () => this.languageCodes
}

export class FakeHaptics implements HapticsAdapter {
  readonly played: HapticKind[] = []

  play = (kind: HapticKind) => {
    this.played.push(kind)
  }
}

export class FakeClipboard implements ClipboardAdapter {
  text: string | null = null

  copyText = async (text: string) => {
    this.text = text
  }
}

type SharedFile = { uri: string; mimeType: string }

export class FakeSharing implements SharingAdapter {
  readonly sharedTexts: string[] = []
  readonly sharedFiles: SharedFile[] = []
  /** While set, sharing rejects with it. */
  error: Error | null = null

  shareText = async (text: string) => {
    if (this.error) throw this.error
    this.sharedTexts.push(text)
  }

  shareFile = async (file: SharedFile) => {
    if (this.error) throw this.error
    this.sharedFiles.push(file)
  }
}

export class FakeLinks implements LinksAdapter {
  readonly openedUrls: string[] = []
  /** False when no installed app handles the URL. */
  canOpenUrls = true
  settingsOpenCount = 0

  openUrl = async (url: string) => {
    if (this.canOpenUrls) this.openedUrls.push(url)
    return this.canOpenUrls
  }

  openAppSettings = async () => {
    this.settingsOpenCount += 1
  }
}

export class FakeDisplay implements DisplayAdapter {
  isBrightnessMaximized = false
  isKeptAwake = false

  maximizeBrightness = async () => {
    this.isBrightnessMaximized = true
  }

  restoreBrightness = async () => {
    this.isBrightnessMaximized = false
  }

  setKeepAwake = async (isEnabled: boolean) => {
    this.isKeptAwake = isEnabled
  }
}
