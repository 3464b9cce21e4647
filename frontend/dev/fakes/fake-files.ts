import type {
  DocumentPickerAdapter,
  DownloadRequest,
  FileTransferAdapter,
  LocalFile,
  LocalPhoto,
  PhotoPickerAdapter,
  PickDocumentResult,
  PickPhotosOptions,
  PickPhotosResult,
  TextRecognitionAdapter,
  UploadRequest,
  ViewCaptureAdapter,
} from "@/services/device/types/files"

export const SAMPLE_VISITING_CARD_LINES = [
  "Deshpande Dairy Pvt. Ltd.",
  "Sunil Deshpande",
  "Sales Manager",
  "Mob: 98220 12345",
  "sunil@deshpandedairy.example",
  "14 Market Yard, Pune 411037",
]

export class FakePhotoPicker implements PhotoPickerAdapter {
  /** While null, the picker returns `photoCount` new photos. */
  result: PickPhotosResult | null = null
  photoCount = 1
  readonly requests: PickPhotosOptions[] = []
  private createdCount = 0

  createPhoto: (
    index: number,
    source: PickPhotosOptions["source"],
  ) => Promise<LocalPhoto> = async (index) => ({
    uri: `file:///cache/photo-${index}.jpg`,
    name: `photo-${index}.jpg`,
    mimeType: "image/jpeg",
    byteLength: 240_000,
    width: 1600,
    height: 1200,
  })

  pickPhotos = async (
    options: PickPhotosOptions,
  ): Promise<PickPhotosResult> => {
    this.requests.push(options)
    if (this.result) return this.result

    const length = Math.min(this.photoCount, options.maxCount ?? 1)
    const photos = Array.from({ length }, () =>
      this.createPhoto(++this.createdCount, options.source),
    )
    return { status: "picked", photos: await Promise.all(photos) }
  }
}

export class FakeDocumentPicker implements DocumentPickerAdapter {
  result: PickDocumentResult = {
    status: "picked",
    file: {
      uri: "file:///cache/menu.pdf",
      name: "menu.pdf",
      mimeType: "application/pdf",
      byteLength: 480_000,
    },
  }

  pickPdf = async () => this.result
}

/** Sends both through `fetch`, so that a fake API or a real server answers. */
export class FakeFileTransfer implements FileTransferAdapter {
  readonly uploads: UploadRequest[] = []
  readonly downloads: DownloadRequest[] = []
  /** While set, transfers reject with it, as on a dropped connection. */
  error: Error | null = null

  fetch = (request: Request) => globalThis.fetch(request)
  createUploadBody: (file: LocalFile) => Promise<FormData | null> = async () =>
    null
  saveDownload: (response: Response, fileName: string) => Promise<string> =
    async (_response, fileName) => `file:///cache/${fileName}`

  upload = async (request: UploadRequest) => {
    const { url, headers, file, onProgress, signal } = request
    this.uploads.push(request)
    const body = await this.createUploadBody(file)
    onProgress?.(0.5)
    if (this.error) throw this.error

    const response = await this.fetch(
      new Request(url, { method: "POST", headers, body, signal }),
    )
    onProgress?.(1)
    return { status: response.status, body: await response.text() }
  }

  download = async (request: DownloadRequest) => {
    const { url, headers, fileName, signal } = request
    this.downloads.push(request)
    if (this.error) throw this.error

    const response = await this.fetch(new Request(url, { headers, signal }))
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`)
    }
    return this.saveDownload(response, fileName)
  }

  removeCachedFiles = async () => {
    this.downloads.length = 0
  }
}

export class FakeTextRecognition implements TextRecognitionAdapter {
  lines = SAMPLE_VISITING_CARD_LINES
  /** While set, recognition rejects with it. */
  error: Error | null = null

  recognizeLines = async () => {
    if (this.error) throw this.error
    return this.lines
  }
}

export class FakeViewCapture implements ViewCaptureAdapter {
  /** While set, capturing rejects with it. */
  error: Error | null = null

  capturePng: ViewCaptureAdapter["capturePng"] = async () => {
    if (this.error) throw this.error
    return { uri: "file:///cache/capture.png", mimeType: "image/png" }
  }
}
