import { act, fireEvent, screen } from "@testing-library/react-native"

import { REQUEST_TIMEOUT_MS } from "@/services/api/api-fetch"
import { useMediaUploads } from "@/services/api/media-uploads"
import { createProfileRoutes, createUploadResponse } from "@/test/profiles"
import { renderWithProviders } from "@/test/render"

import { PhotoUploadGrid } from "./photo-upload-grid"
import { Text } from "./text"

function PhotoForm() {
  const uploads = useMediaUploads(["saved"])
  return (
    <>
      <PhotoUploadGrid uploads={uploads} maxCount={3} />
      <Text>{uploads.isSettled ? `Keys: ${uploads.keys}` : "Unsettled"}</Text>
    </>
  )
}

let adapters
let api

beforeEach(async () => {
  const result = await renderWithProviders(<PhotoForm />, {
    routes: createProfileRoutes([]),
  })
  adapters = result.adapters
  api = result.api
})
afterEach(() => jest.useRealTimers())

async function addPhotos(photoCount = 1) {
  adapters.photoPicker.photoCount = photoCount
  fireEvent.press(screen.getByLabelText("Add photo"))
  await act(async () =>
    fireEvent.press(screen.getByText("Choose from gallery")),
  )
}

it("uploads picked photos in order, up to the limit", async () => {
  await addPhotos(5)

  expect(
    await screen.findByText("Keys: saved,upload-1,upload-2"),
  ).toBeOnTheScreen()
})

it("shows the progress of an upload", async () => {
  adapters.fileTransfer.upload = ({ onProgress, signal }) => {
    onProgress(0.5)
    return new Promise((_resolve, reject) =>
      signal.addEventListener("abort", reject),
    )
  }

  await addPhotos()

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 })
})

it("retries only the photo that failed", async () => {
  const responses = [
    new Response("Bad Gateway", { status: 502 }),
    createUploadResponse("second"),
    createUploadResponse("first"),
  ]
  api.setRoutes({ "POST /media": () => responses.shift() })
  await addPhotos(2)

  fireEvent.press(await screen.findByLabelText("Retry photo 2"))

  expect(await screen.findByText("Keys: saved,first,second")).toBeOnTheScreen()
})

it("says that an upload needs a connection", async () => {
  act(() => adapters.network.setOnline(false))

  await addPhotos()

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen()
})

it("fails an upload that makes no progress", async () => {
  jest.useFakeTimers()
  adapters.fileTransfer.upload = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject))
  await addPhotos()

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS))

  expect(screen.getByText(/took too long/)).toBeOnTheScreen()
})

it("offers the settings when the camera is denied", async () => {
  adapters.photoPicker.result = { status: "permission_denied" }
  await addPhotos()

  fireEvent.press(screen.getByText("Open settings"))

  expect(adapters.links.settingsOpenCount).toBe(1)
})
