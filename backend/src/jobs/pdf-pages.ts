import { mkdtemp, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import type { Dependencies } from "../dependencies.ts"
import { withTransaction } from "../lib/database.ts"
import { getMediaFileId, storeMedia } from "../services/media-files.ts"
import { renderPdfPages } from "../services/pdf-rendering.ts"
import {
  claimPendingPdf,
  savePdfPages,
  type PendingPdf,
} from "../repositories/pdf-pages.repository.ts"

/** Returns no pages on failure, so that one PDF cannot block the queue. */
async function renderStoredPdf(
  { mediaStore, logger }: Dependencies,
  pdf: PendingPdf,
  outputDirectory: string,
): Promise<string[]> {
  try {
    const { stream } = await mediaStore.openFile(getMediaFileId(pdf, "large"))
    return await renderPdfPages(await buffer(stream), outputDirectory)
  } catch (error) {
    logger.warn({ err: error }, "PDF not rendered")
    return []
  }
}

/**
 * Converts one menu's PDF to page images, because Chrome on Android downloads
 * a PDF instead of showing it.
 */
export function renderPendingPdf(dependencies: Dependencies): Promise<void> {
  return withTransaction(dependencies.pool, async (transaction) => {
    const pdf = await claimPendingPdf(transaction)
    if (!pdf) return

    const directory = await mkdtemp(join(tmpdir(), "tapsetu-pdf-"))
    try {
      const pageKeys = []
      for (const path of await renderStoredPdf(dependencies, pdf, directory)) {
        const page = await readFile(path)
        pageKeys.push(
          await storeMedia(transaction, dependencies, pdf.ownerId, page),
        )
      }
      await savePdfPages(transaction, pdf.key, pageKeys)
    } finally {
      await rm(directory, { recursive: true })
    }
  })
}
