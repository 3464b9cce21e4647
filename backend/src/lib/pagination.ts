import type { List } from "../schemas/common.schemas.ts"

/** Builds a page from rows that were selected with `LIMIT pageSize + 1`. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (item: Item) => string,
): List<Item> {
  const items = rows.slice(0, pageSize)
  const lastItem = items.at(-1)
  return {
    items,
    nextCursor: lastItem && rows.length > pageSize ? getCursor(lastItem) : null,
  }
}

/**
 * Yields every row of a keyset query, one batch at a time. No connection is
 * held between batches, so a slow consumer cannot exhaust the pool.
 */
export async function* iterateBatches<Row>(
  listBatch: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let batch = await listBatch(undefined)
  while (batch.length > 0) {
    yield batch
    batch = await listBatch(batch.at(-1))
  }
}
