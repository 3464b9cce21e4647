import type { PushGateway } from "@/services/push/push-gateway"
import type { CameraAdapter } from "./types/camera"
import type {
  DocumentPickerAdapter,
  FileTransferAdapter,
  PhotoPickerAdapter,
  TextRecognitionAdapter,
  ViewCaptureAdapter,
} from "./types/files"
import type { NfcAdapter } from "./types/nfc"
import type {
  BackgroundTaskAdapter,
  LocalNotificationsAdapter,
} from "./types/notifications"
import type {
  BiometricsAdapter,
  ScreenPrivacyAdapter,
  SignInBrowserAdapter,
} from "./types/security"
import type { KeyValueStorage } from "./types/storage"
import type {
  AppStateAdapter,
  ClipboardAdapter,
  DisplayAdapter,
  HapticsAdapter,
  LinksAdapter,
  LocaleAdapter,
  NetworkAdapter,
  RandomIdsAdapter,
  SharingAdapter,
} from "./types/system"
import type { TimePickerAdapter } from "./types/time-picker"

/** Every native capability that the app uses. The entry point supplies them. */
export type Adapters = {
  /** The address of the server, without a trailing slash. */
  apiUrl: string
  appState: AppStateAdapter
  backgroundTask: BackgroundTaskAdapter
  biometrics: BiometricsAdapter
  camera: CameraAdapter
  clipboard: ClipboardAdapter
  display: DisplayAdapter
  documentPicker: DocumentPickerAdapter
  /** One file per key, replaced atomically, with no size limit. */
  fileStorage: KeyValueStorage
  fileTransfer: FileTransferAdapter
  haptics: HapticsAdapter
  links: LinksAdapter
  locale: LocaleAdapter
  localNotifications: LocalNotificationsAdapter
  network: NetworkAdapter
  nfc: NfcAdapter
  photoPicker: PhotoPickerAdapter
  push: PushGateway
  randomIds: RandomIdsAdapter
  screenPrivacy: ScreenPrivacyAdapter
  /** The keychain or keystore, for small secrets. Keys match `[\w.-]+`. */
  secureStorage: KeyValueStorage
  sharing: SharingAdapter
  signInBrowser: SignInBrowserAdapter
  textRecognition: TextRecognitionAdapter
  timePicker: TimePickerAdapter
  viewCapture: ViewCaptureAdapter
}
