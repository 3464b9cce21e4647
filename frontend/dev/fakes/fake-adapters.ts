import type { Adapters } from "@/services/device/adapters"
import { FakeCamera } from "./fake-camera"
import {
  FakeDocumentPicker,
  FakeFileTransfer,
  FakePhotoPicker,
  FakeTextRecognition,
  FakeViewCapture,
} from "./fake-files"
import { FakeNfc } from "./fake-nfc"
import {
  FakeBackgroundTask,
  FakeLocalNotifications,
} from "./fake-notifications"
import { createFakePushGateway } from "./fake-push-gateway"
import {
  FakeBiometrics,
  FakeScreenPrivacy,
  FakeSignInBrowser,
} from "./fake-security"
import { FakeStorage } from "./fake-storage"
import {
  FakeAppState,
  FakeClipboard,
  FakeDisplay,
  FakeHaptics,
  FakeLinks,
  FakeLocale,
  FakeNetwork,
  FakeRandomIds,
  FakeSharing,
} from "./fake-system"
import { FakeTimePicker } from "./fake-time-picker"

export type FakeAdapters = ReturnType<typeof createFakeAdapters>

/** In-memory adapters. Their extra members control and observe them. */
export function createFakeAdapters() {
  const appState = new FakeAppState()

  const adapters = {
    apiUrl: "https://api.tapsetu.test",
    appState,
    backgroundTask: new FakeBackgroundTask(),
    biometrics: new FakeBiometrics(appState),
    camera: new FakeCamera(),
    clipboard: new FakeClipboard(),
    display: new FakeDisplay(),
    documentPicker: new FakeDocumentPicker(),
    fileStorage: new FakeStorage(),
    fileTransfer: new FakeFileTransfer(),
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    locale: new FakeLocale(),
    localNotifications: new FakeLocalNotifications(),
    network: new FakeNetwork(),
    nfc: new FakeNfc(),
    photoPicker: new FakePhotoPicker(),
    randomIds: new FakeRandomIds(),
    screenPrivacy: new FakeScreenPrivacy(),
    secureStorage: new FakeStorage(),
    sharing: new FakeSharing(),
    signInBrowser: new FakeSignInBrowser(),
    textRecognition: new FakeTextRecognition(),
    timePicker: new FakeTimePicker(),
    viewCapture: new FakeViewCapture(),
  }
  return {
    ...adapters,
    push: createFakePushGateway(adapters),
  } satisfies Adapters
}
