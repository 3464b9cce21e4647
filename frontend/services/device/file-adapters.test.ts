import { getDocumentAsync } from "expo-document-picker"
import { ImageManipulator } from "expo-image-manipulator"
import * as ImagePicker from "expo-image-picker"
import { extractTextFromImage } from "expo-text-extractor"
import { PixelRatio, Platform } from "react-native"
import { captureRef } from "react-native-view-shot"
import { mockFileSystem } from "@/test/expo-file-system"
import { createDocumentPickerAdapter } from "./document-picker"
import { createFileTransferAdapter } from "./file-transfer"
import { createPhotoPickerAdapter } from "./photo-picker"
import { createTextRecognitionAdapter } from "./text-recognition"
import { createViewCaptureAdapter } from "./view-capture"

const { disk, UploadType } = mockFileSystem

jest.mock("expo-file-system", () => mockFileSystem)
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-text-extractor", () => ({ extractTextFromImage: jest.fn() }))
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}))
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))

describe("photo picker", () => {
  const { pickPhotos } = createPhotoPickerAdapter()

  function selectPhotos({
    count = 1,
    width = 800,
    height = 600,
    mimeType = "image/heic",
  } = {}) {
    const assets = Array(count).fill({
      uri: "file:///heic-bytes/a.jpg",
      mimeType,
    })
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets })
    const saveAsync = async ({ format }) => {
      const uri = `file:///cache/converted.${format}`
      disk.files.set(uri, "bytes")
      return { uri, width, height }
    }
    const context = {
      renderAsync: async () => ({ width, height, saveAsync, release() {} }),
      resize: jest.fn(() => context),
      release() {},
    }
    ImageManipulator.manipulate.mockReturnValue(context)
    return context
  }

  it("converts HEIC bytes named a.jpg to JPEG", async () => {
    selectPhotos()

    const { photos } = await pickPhotos({ source: "gallery" })

    expect(photos).toMatchObject([
      { name: "converted.jpeg", mimeType: "image/jpeg", byteLength: 5 },
    ])
  })

  it.each(["image/png", "image/webp"])(
    "converts %s to WebP, which keeps its transparency",
    async (mimeType) => {
      selectPhotos({ mimeType })

      const { photos } = await pickPhotos({ source: "gallery" })

      expect(photos).toMatchObject([
        { name: "converted.webp", mimeType: "image/webp" },
      ])
    },
  )

  it.each([
    [4000, 3000, [[{ width: 2400 }]]],
    [3000, 4000, [[{ height: 2400 }]]],
    [2400, 1800, []],
  ])("resizes %i × %i with %j", async (width, height, expectedCalls) => {
    const { resize } = selectPhotos({ width, height })

    await pickPhotos({ source: "gallery" })

    expect(resize.mock.calls).toEqual(expectedCalls)
  })

  it("returns at most maxCount photos", async () => {
    selectPhotos({ count: 3 })

    const { photos } = await pickPhotos({ source: "gallery", maxCount: 2 })

    expect(photos).toHaveLength(2)
  })

  it("reports a cancelled selection", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true })

    expect((await pickPhotos({ source: "gallery" })).status).toBe("cancelled")
  })

  it("reports a denied camera permission", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      granted: false,
    })

    const { status } = await pickPhotos({ source: "camera" })

    expect(status).toBe("permission_denied")
  })

  it("reports an undecodable image as failed", async () => {
    selectPhotos().renderAsync = () => Promise.reject(new Error("Corrupt"))

    expect((await pickPhotos({ source: "gallery" })).status).toBe("failed")
  })
})

describe("document picker", () => {
  const { pickPdf } = createDocumentPickerAdapter()

  it("reads the size from the cached copy", async () => {
    const uri = "file:///cache/1.pdf"
    disk.files.set(uri, "%PDF")
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "मेनू.pdf" }] })

    expect((await pickPdf()).file).toMatchObject({
      name: "मेनू.pdf",
      byteLength: 4,
    })
  })

  it("reports a cancelled selection", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await pickPdf()).toEqual({ status: "cancelled" })
  })

  it("reports an unreadable document as failed", async () => {
    getDocumentAsync.mockRejectedValue(new Error("Failed to read"))

    expect(await pickPdf()).toEqual({ status: "failed" })
  })
})

describe("file transfer", () => {
  const { upload, download, removeCachedFiles } = createFileTransferAdapter()
  const url = "https://api.tapsetu.test/media"
  const headers = { Authorization: "Bearer token" }
  const file = { uri: "file:///cache/a.jpg", mimeType: "image/jpeg" }

  it("uploads natively as the multipart field named file", async () => {
    await upload({ url, headers, file })

    expect(disk.upload).toHaveBeenLastCalledWith(
      file.uri,
      url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        headers,
      }),
    )
  })

  it("reports progress only for a known total", async () => {
    const onProgress = jest.fn()
    disk.upload.mockImplementationOnce((_uri, _url, options) => {
      options.onProgress({ bytesSent: 10, totalBytes: -1 })
      options.onProgress({ bytesSent: 25, totalBytes: 100 })
    })

    await upload({ url, headers, file, onProgress })

    expect(onProgress.mock.calls).toEqual([[0.25]])
  })

  it("rejects an upload on a network error", async () => {
    disk.upload.mockRejectedValueOnce(new Error("Connection reset"))

    await expect(upload({ url, headers, file })).rejects.toThrow()
  })

  it("replaces an earlier download with the same fileName", async () => {
    disk.files.set("file:///cache/Downloads/taps.csv", "earlier")
    disk.download.mockResolvedValueOnce("a,b")

    const uri = await download({ url, headers, fileName: "taps.csv" })

    expect(uri).toBe("file:///cache/Downloads/taps.csv")
    expect(disk.files.get(uri)).toBe("a,b")
  })

  it("rejects a failed download", async () => {
    disk.download.mockRejectedValueOnce(new Error("response has status: 401"))

    await expect(
      download({ url, headers, fileName: "taps.csv" }),
    ).rejects.toThrow()
  })

  it("removes downloads and picked files, and nothing else", async () => {
    disk.files.clear()
    disk.files.set("file:///cache/Downloads/taps.csv", "a,b")
    disk.files.set("file:///cache/ImageManipulator/a.jpg", "bytes")
    disk.files.set("file:///cache/icons.ttf", "bytes")

    await removeCachedFiles()

    expect([...disk.files.keys()]).toEqual(["file:///cache/icons.ttf"])
  })
})

describe("text recognition", () => {
  const { recognizeLines } = createTextRecognitionAdapter()

  it("splits blocks into trimmed lines", async () => {
    extractTextFromImage.mockResolvedValue(["Rao & Sons \n\nPune", " 98220"])

    expect(await recognizeLines("a")).toEqual(["Rao & Sons", "Pune", "98220"])
  })

  it("rejects when the recogniser fails", async () => {
    extractTextFromImage.mockRejectedValue(new Error("Model unavailable"))

    await expect(recognizeLines("a")).rejects.toThrow()
  })
})

describe("view capture", () => {
  const { capturePng } = createViewCaptureAdapter()
  const size = { width: 1080, height: 1350 }

  it.each(["/tmp/a.png", "file:///tmp/a.png"])(
    "returns a file URI for %s",
    async (location) => {
      captureRef.mockResolvedValue(location)

      expect((await capturePng({}, size)).uri).toBe("file:///tmp/a.png")
    },
  )

  it("passes points on iOS and pixels on Android", async () => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(3)
    captureRef.mockResolvedValue("/tmp/a.png")

    await capturePng({}, size)

    expect(captureRef.mock.lastCall[1].width).toBe(
      Platform.select({ ios: 360, android: 1080 }),
    )
  })
})
