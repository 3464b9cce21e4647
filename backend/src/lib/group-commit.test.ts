import { setImmediate } from "node:timers/promises"
import { describe, expect, it } from "vitest"
import { createGroupCommit } from "./group-commit.ts"

/** Starts a batch with the item "first" and leaves it in flight. */
async function startFirstBatch(maxQueueLength = 10) {
  const batches = []
  const submitItem = createGroupCommit({
    maxQueueLength,
    commitBatch: (items) =>
      new Promise((resolve, reject) =>
        batches.push({ items, resolve, reject }),
      ),
  })
  const firstResult = submitItem("first")
  await setImmediate()
  return { batches, submitItem, firstResult }
}

describe("createGroupCommit", () => {
  it("starts no batch while one is in flight", async () => {
    const { batches, submitItem } = await startFirstBatch()

    submitItem("second")
    await setImmediate()

    expect(batches).toHaveLength(1)
  })

  it("commits the items that arrive during a batch together", async () => {
    const { batches, submitItem } = await startFirstBatch()
    submitItem("second")
    submitItem("third")

    batches[0].resolve()
    await setImmediate()

    expect(batches[1].items).toEqual(["second", "third"])
  })

  it("resolves each item with the result of its own batch", async () => {
    const { batches, submitItem, firstResult } = await startFirstBatch()
    const secondResult = submitItem("second")

    batches[0].resolve(1)
    await setImmediate()
    batches[1].resolve(2)

    expect([await firstResult, await secondResult]).toEqual([1, 2])
  })

  it("commits the next batch after a failed one", async () => {
    const { batches, submitItem, firstResult } = await startFirstBatch()
    submitItem("second")

    batches[0].reject(new Error("connection lost"))
    await expect(firstResult).rejects.toThrow("connection lost")
    await setImmediate()

    expect(batches[1].items).toEqual(["second"])
  })

  it("rejects an item above maxQueueLength with status 503", async () => {
    const { submitItem } = await startFirstBatch(1)
    submitItem("second")

    await expect(submitItem("third")).rejects.toMatchObject({ status: 503 })
  })
})
