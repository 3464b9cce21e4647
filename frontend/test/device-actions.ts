import { act, screen } from "@testing-library/react-native"

export function presentTag(adapters, tag) {
  return act(async () => adapters.nfc.presentTag(tag))
}

export async function scanQrCode(adapters, content) {
  await screen.findByTestId("qr-camera")
  await act(async () => adapters.camera.scan(content))
}

/** Leaves the app for `durationMs`, by moving `Date.now` forward. */
export async function advanceTimeInBackground({ appState }, durationMs) {
  await act(async () => appState.setStatus("background"))
  const returnTimeMs = Date.now() + durationMs
  const clock = jest.spyOn(Date, "now").mockReturnValue(returnTimeMs)
  await act(async () => appState.setStatus("active"))
  clock.mockRestore()
}
