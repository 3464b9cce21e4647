import { setStringAsync } from "expo-clipboard"
import { randomUUID } from "expo-crypto"
import { getLocales } from "expo-localization"
import { createHttpTransport } from "@/services/api/api-fetch"
import { createFeedPushGateway } from "@/services/push/feed-push-gateway"
import type { Adapters } from "./adapters"
import { getApiUrl } from "./api-url"
import { createAppStateAdapter } from "./app-state"
import { createBackgroundTaskAdapter } from "./background-task"
import { createBiometricsAdapter } from "./biometrics"
import { createCameraAdapter } from "./camera"
import { createDisplayAdapter } from "./display"
import { createDocumentPickerAdapter } from "./document-picker"
import { createFileStorage } from "./file-storage"
import { createFileTransferAdapter } from "./file-transfer"
import { createHapticsAdapter } from "./haptics"
import { createLinksAdapter } from "./links"
import { createLocalNotificationsAdapter } from "./local-notifications"
import { createNetworkAdapter } from "./network"
import { createNfcAdapter } from "./nfc"
import { createPhotoPickerAdapter } from "./photo-picker"
import { createScreenPrivacyAdapter } from "./screen-privacy"
import { createSecureStorage } from "./secure-storage"
import { createSharingAdapter } from "./sharing"
import { createSignInBrowserAdapter } from "./sign-in-browser"
import { createTextRecognitionAdapter } from "./text-recognition"
import { createTimePickerAdapter } from "./time-picker"
import { createViewCaptureAdapter } from "./view-capture"

/** Call once, while the bundle loads. */
export function createDeviceAdapters(): Adapters {
  const adapters: Omit<Adapters, "push"> = {
    apiUrl: getApiUrl(),
    appState: createAppStateAdapter(),
    backgroundTask: createBackgroundTaskAdapter(),
    biometrics: createBiometricsAdapter(),
    camera: createCameraAdapter(),
    clipboard: {
      async copyText(text) {
        await setStringAsync(text)
      },
    },
    display: createDisplayAdapter(),
    documentPicker: createDocumentPickerAdapter(),
    fileStorage: createFileStorage(),
    fileTransfer: createFileTransferAdapter(),
    haptics: createHapticsAdapter(),
    links: createLinksAdapter(),
    locale: {
      getLanguageCodes: () =>
        getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    },
    localNotifications: createLocalNotificationsAdapter(),
    network: createNetworkAdapter(),
    nfc: createNfcAdapter(),
    photoPicker: createPhotoPickerAdapter(),
    randomIds: { createUuid: () => randomUUID() },
    screenPrivacy: createScreenPrivacyAdapter(),
    secureStorage: createSecureStorage(),
    sharing: createSharingAdapter(),
    signInBrowser: createSignInBrowserAdapter(),
    textRecognition: createTextRecognitionAdapter(),
    timePicker: createTimePickerAdapter(),
    viewCapture: createViewCaptureAdapter(),
  }
  const http = createHttpTransport(adapters.apiUrl)
  return { ...adapters, push: createFeedPushGateway(adapters, http) }
}
