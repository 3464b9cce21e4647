import type { Queryable } from "../lib/database.ts"

export type PendingPdf = { key: string; ownerId: string }

/** Does nothing for a PDF that is already queued or rendered. */
export async function queuePdfRendering(
  database: Queryable,
  pdfKey: string,
): Promise<void> {
  await database.query(
    "INSERT INTO pdf_pages (pdf_key) VALUES ($1) ON CONFLICT DO NOTHING",
    [pdfKey],
  )
}

/** Locks a queued PDF that no other process is rendering. */
export async function claimPendingPdf(
  transaction: Queryable,
): Promise<PendingPdf | undefined> {
  const { rows } = await transaction.query<PendingPdf>(
    `SELECT key, owner_id AS "ownerId"
     FROM pdf_pages JOIN media ON key = pdf_key
     WHERE page_keys IS NULL
     ORDER BY used_at LIMIT 1
     FOR UPDATE OF pdf_pages SKIP LOCKED`,
  )
  return rows[0]
}

export async function savePdfPages(
  database: Queryable,
  pdfKey: string,
  pageKeys: string[],
): Promise<void> {
  await database.query(
    "UPDATE pdf_pages SET page_keys = $2 WHERE pdf_key = $1",
    [pdfKey, pageKeys],
  )
}
