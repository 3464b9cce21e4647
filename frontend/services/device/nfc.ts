import { Platform } from "react-native"
import NfcManager, {
  NfcAdapter as ReaderFlag,
  NfcError,
  NfcEvents,
  NfcTech,
} from "react-native-nfc-manager"
import { createTagConnection } from "./nfc-tag-connection"
import type {
  NfcAdapter,
  NfcAvailability,
  NfcSessionFailure,
} from "./types/nfc"

/** Android would wait for a tag indefinitely. */
const TAG_TIMEOUT_MS = 30_000

/** Unlike intent dispatch, reader mode does not pause the activity. */
const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    ReaderFlag.FLAG_READER_NFC_A |
    ReaderFlag.FLAG_READER_NFC_B |
    ReaderFlag.FLAG_READER_NFC_F |
    ReaderFlag.FLAG_READER_NFC_V,
}

/**
 * Android errors are plain strings. A read fails with "no tech request" when
 * the tag has left the field.
 */
const ANDROID_TAG_LOST_PATTERN =
  /TagLostException|IOException|out of date|no tech request/

export function createNfcAdapter(): NfcAdapter {
  // The library allows one session, which can take 1 s to release on Android.
  let previousRelease = Promise.resolve()

  // The library holds one listener for each event.
  const listeners = new Set<(availability: NfcAvailability) => void>()
  NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
    const availability = state === "on" ? "enabled" : "disabled"
    listeners.forEach((listener) => listener(availability))
  })

  return {
    hasSystemSheet: Platform.OS === "ios",

    async getAvailability() {
      if (!(await NfcManager.isSupported())) return "unsupported"
      // Starting also begins the StateChanged events. It is idempotent.
      await NfcManager.start()
      return (await NfcManager.isEnabled()) ? "enabled" : "disabled"
    },

    subscribeToAvailability(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },

    reserveReader() {
      // On iOS this call would open the system's sheet.
      if (Platform.OS !== "android") return () => {}
      void NfcManager.registerTagEvent(READER_MODE_OPTIONS)
      return () => void NfcManager.unregisterTagEvent()
    },

    async openSettings() {
      await NfcManager.goToNfcSetting()
    },

    async runSession({ promptMessage, signal }, operation) {
      try {
        await previousRelease
        await NfcManager.start()
        const technology = await waitForTag(promptMessage, signal)
        const value = await operation(createTagConnection(technology))
        return { ok: true, value }
      } catch (error) {
        return { ok: false, error: toSessionFailure(error) }
      } finally {
        previousRelease = NfcManager.cancelTechnologyRequest()
      }
    },
  }
}

/** Only the wait can be aborted: an interrupted write would corrupt the tag. */
function waitForTag(promptMessage: string, signal: AbortSignal) {
  if (signal.aborted) throw new NfcError.UserCancel()

  const technologies =
    Platform.OS === "android"
      ? [NfcTech.Ndef, NfcTech.NdefFormatable]
      : [NfcTech.Ndef]
  let timer: ReturnType<typeof setTimeout>

  return new Promise<NfcTech | null>((resolve, reject) => {
    timer = setTimeout(() => reject(new NfcError.Timeout()), TAG_TIMEOUT_MS)
    signal.addEventListener("abort", () => reject(new NfcError.UserCancel()))
    NfcManager.requestTechnology(technologies, {
      alertMessage: promptMessage,
      ...READER_MODE_OPTIONS,
    }).then(resolve, reject)
  }).finally(() => clearTimeout(timer))
}

function toSessionFailure(error: unknown): NfcSessionFailure {
  if (error instanceof NfcError.UserCancel) return "cancelled"
  if (error instanceof NfcError.Timeout) return "timeout"

  const isTagLost =
    error instanceof NfcError.TagConnectionLost ||
    error instanceof NfcError.TagNotConnected ||
    ANDROID_TAG_LOST_PATTERN.test(String(error))
  return isTagLost ? "tag_lost" : "failed"
}
