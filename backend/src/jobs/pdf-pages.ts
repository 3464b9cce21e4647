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
): Promise<Buffer[]> {
  try {
    const { stream } = await mediaStore.openFile(getMediaFileId(pdf, "large"))
    return await renderPdfPages(await buffer(stream))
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

    const pageKeys = []
    for (const page of await renderStoredPdf(dependencies, pdf)) {
      pageKeys.push(
        await storeMedia(transaction, dependencies, pdf.ownerId, page),
      )
    }
    await savePdfPages(transaction, pdf.key, pageKeys)
  })
}
