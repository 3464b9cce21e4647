import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import type { DocumentPickerAdapter, PickDocumentResult } from "./types/files"

const PDF_MIME_TYPE = "application/pdf"

export function createDocumentPickerAdapter(): DocumentPickerAdapter {
  return { pickPdf: () => pickPdf().catch(() => ({ status: "failed" })) }
}

async function pickPdf(): Promise<PickDocumentResult> {
  const { assets } = await getDocumentAsync({
    type: PDF_MIME_TYPE,
    copyToCacheDirectory: true,
  })
  const asset = assets?.[0]
  if (!asset) return { status: "cancelled" }

  const { uri, name } = asset
  // Cloud providers may report no size, so it is read from the cached copy.
  const byteLength = new File(uri).size
  return {
    status: "picked",
    file: { uri, name, mimeType: PDF_MIME_TYPE, byteLength },
  }
}
