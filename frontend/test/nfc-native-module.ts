import { NativeModules } from "react-native"

const DEFAULT_RESULTS = {
  start: undefined,
  isSupported: true,
  isEnabled: true,
  hasTagEventRegistration: true,
  registerTagEvent: undefined,
  requestTechnology: "Ndef",
  cancelTechnologyRequest: undefined,
  getTag: { id: "04A23B" },
  queryNdefStatus: { isWritable: true, maxSize: 137, status: 2, capacity: 137 },
  getNdefMessage: { ndefMessage: [] },
  writeNdefMessage: undefined,
  formatNdef: undefined,
  makeReadOnly: true,
}

/** Import it before the adapter, so that the library's own JavaScript runs. */
export const nativeNfc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  ...Object.fromEntries(
    Object.keys(DEFAULT_RESULTS).map((name) => [name, jest.fn()]),
  ),
}
NativeModules.NfcManager = nativeNfc

export function setNativeResult(name, result) {
  nativeNfc[name].mockImplementation((...values) => values.at(-1)(null, result))
}

export function setNativeError(name, error) {
  nativeNfc[name].mockImplementation((...values) => values.at(-1)(error))
}

export function resetNativeNfc() {
  for (const [name, result] of Object.entries(DEFAULT_RESULTS)) {
    nativeNfc[name].mockClear()
    setNativeResult(name, result)
  }
}
