import { captureRef } from "react-native-view-shot"
import type { FakeAdapters } from "../fakes/fake-adapters"
import type { FakeStorage } from "../fakes/fake-storage"
import { createSamplePdf, createSamplePhoto } from "./sample-files"

/** Backs the fakes with what a browser offers. */
export function bindToBrowser(adapters: FakeAdapters) {
  bindStorage(adapters.secureStorage, "secure:")
  bindStorage(adapters.fileStorage, "file:")
  bindEvents(adapters)
  bindFiles(adapters)
  bindOutputs(adapters)
  adapters.locale.languageCodes = navigator.languages.map(
    (tag) => new Intl.Locale(tag).language,
  )
}

function bindStorage(storage: FakeStorage, prefix: string) {
  storage.getItem = async (key) => localStorage.getItem(prefix + key)
  storage.setItem = async (key, value) =>
    localStorage.setItem(prefix + key, value)
  storage.removeItem = async (key) => localStorage.removeItem(prefix + key)
}

function bindEvents({ network, appState }: FakeAdapters) {
  network.setOnline(navigator.onLine)
  window.addEventListener("online", () => network.setOnline(true))
  window.addEventListener("offline", () => network.setOnline(false))
  document.addEventListener("visibilitychange", () =>
    appState.setStatus(document.hidden ? "background" : "active"),
  )
}

function bindFiles(adapters: FakeAdapters) {
  const { photoPicker, documentPicker, fileTransfer, viewCapture } = adapters

  photoPicker.createPhoto = createSamplePhoto
  documentPicker.result = { status: "picked", file: createSamplePdf() }
  fileTransfer.createUploadBody = async ({ uri, name }) => {
    const form = new FormData()
    form.append("file", await (await fetch(uri)).blob(), name)
    return form
  }
  fileTransfer.saveDownload = async (response, fileName) =>
    `${URL.createObjectURL(await response.blob())}#${fileName}`
  viewCapture.capturePng = async (view, size) => ({
    uri: await captureRef(view, { ...size, result: "data-uri" }),
    mimeType: "image/png",
  })
}

/** Each output is recorded by its fake, and then performed in the browser. */
function bindOutputs({ clipboard, sharing }: FakeAdapters) {
  const { copyText } = clipboard
  clipboard.copyText = async (text) => {
    await copyText(text)
    // The browser's clipboard needs a secure context and a permission.
    await navigator.clipboard?.writeText(text).catch(() => undefined)
  }

  const { shareFile } = sharing
  sharing.shareFile = async (file) => {
    await shareFile(file)
    const link = document.createElement("a")
    link.href = file.uri
    link.download = new URL(file.uri).hash.slice(1)
    link.click()
  }
}
