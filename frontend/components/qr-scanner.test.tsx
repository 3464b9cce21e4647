import { act, screen } from "@testing-library/react-native"
import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { scanQrCode, advanceTimeInBackground } from "@/test/device-actions"
import { pressButton } from "@/test/interactions"
import { renderWithProviders } from "@/test/render"
import { QrScanner } from "./qr-scanner"

async function renderScanner({ camera = {}, isPaused = false } = {}) {
  const adapters = createFakeAdapters()
  Object.assign(adapters.camera, camera)
  const onScan = jest.fn()
  await renderWithProviders(
    <QrScanner hint="Point" isPaused={isPaused} onScan={onScan} />,
    { adapters },
  )
  return { adapters, onScan }
}

it("reports one result for five callbacks", async () => {
  const { adapters, onScan } = await renderScanner()

  await scanQrCode(adapters, "code")

  expect(onScan.mock.calls).toEqual([["code"]])
})

it("reports nothing while paused", async () => {
  const { adapters, onScan } = await renderScanner({ isPaused: true })

  await scanQrCode(adapters, "code")

  expect(onScan).not.toHaveBeenCalled()
})

it("turns on the torch", async () => {
  const { adapters } = await renderScanner()

  await pressButton("Turn on the torch")

  expect(adapters.camera.isTorchOn).toBe(true)
})

it("stops the camera in the background", async () => {
  const { adapters } = await renderScanner()

  await act(async () => adapters.appState.setStatus("background"))

  expect(adapters.camera.isRunning).toBe(false)
})

it("requests the permission by itself only once", async () => {
  const { adapters } = await renderScanner({
    camera: {
      permission: "requestable",
      permissionAfterRequest: "requestable",
    },
  })

  await advanceTimeInBackground(adapters, 1000)

  expect(screen.getByRole("button", { name: "Allow camera" })).toBeVisible()
  expect(adapters.camera.requestCount).toBe(1)
})

it("offers the settings when the permission is blocked", async () => {
  const { adapters } = await renderScanner({
    camera: { permission: "blocked" },
  })

  await pressButton(/open settings/i)

  expect(adapters.links.settingsOpenCount).toBe(1)
})

it("starts once the permission is granted in the settings", async () => {
  const { adapters } = await renderScanner({
    camera: { permission: "blocked" },
  })
  adapters.camera.permission = "granted"

  await advanceTimeInBackground(adapters, 1000)

  expect(adapters.camera.isRunning).toBe(true)
})

it("restarts a camera that failed to start", async () => {
  const { adapters } = await renderScanner()
  act(() => adapters.camera.failToStart())

  await pressButton(/retry|try again/i)

  expect(adapters.camera.isRunning).toBe(true)
})
