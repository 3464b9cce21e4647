import { ApiError } from "./errors.ts"

type GroupCommitOptions<Item, Result> = {
  maxQueueLength: number
  commitBatch: (items: Item[]) => Promise<Result>
}

/**
 * Commits one batch at a time. Items submitted while a batch is in flight form
 * the next batch, and each caller receives the result of its own batch.
 */
export function createGroupCommit<Item, Result>({
  maxQueueLength,
  commitBatch,
}: GroupCommitOptions<Item, Result>): (item: Item) => Promise<Result> {
  let previousCommit: Promise<unknown> = Promise.resolve()
  let queuedBatch: { items: Item[]; result: Promise<Result> } | undefined

  function queueBatch() {
    const items: Item[] = []
    const result = previousCommit.then(() => {
      queuedBatch = undefined
      return commitBatch(items)
    })
    previousCommit = Promise.allSettled([result]).then(() => undefined)
    return { items, result }
  }

  return function submitItem(item) {
    queuedBatch ??= queueBatch()
    if (queuedBatch.items.length >= maxQueueLength) {
      return Promise.reject(
        new ApiError(
          503,
          "service_unavailable",
          `Queue length has reached ${maxQueueLength}`,
        ),
      )
    }
    queuedBatch.items.push(item)
    return queuedBatch.result
  }
}
