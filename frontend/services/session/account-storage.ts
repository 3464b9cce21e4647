import type { KeyValueStorage } from "@/services/device/types/storage"

export type AccountStorage = KeyValueStorage & {
  /** Ignores all later writes, such as a throttled save after sign-out. */
  close: () => void
  removeAll: (retainedKeys: string[]) => Promise<void>
}

const INDEX_KEY = "index"

/** Prefixes keys with `accountId`, and indexes them for `removeAll`. */
export function createAccountStorage(
  fileStorage: KeyValueStorage,
  accountId: string,
): AccountStorage {
  let isClosed = false
  let lastOperation: Promise<unknown> = Promise.resolve()

  const toFileKey = (key: string) => `account-${accountId}-${key}`

  function runInOrder<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation)
    lastOperation = result.catch(() => undefined)
    return result
  }

  async function readIndex(): Promise<string[]> {
    const indexJson = await fileStorage.getItem(toFileKey(INDEX_KEY))
    return JSON.parse(indexJson ?? "[]") as string[]
  }

  function writeIndex(keys: string[]) {
    return fileStorage.setItem(toFileKey(INDEX_KEY), JSON.stringify(keys))
  }

  async function writeItem(key: string, value: string) {
    const keys = await readIndex()
    if (!keys.includes(key)) await writeIndex([...keys, key])
    await fileStorage.setItem(toFileKey(key), value)
  }

  async function removeItems(retainedKeys: string[]) {
    const keys = await readIndex()
    const removedKeys = keys.filter((key) => !retainedKeys.includes(key))
    for (const key of removedKeys) await fileStorage.removeItem(toFileKey(key))
    if (removedKeys.length === keys.length) {
      await fileStorage.removeItem(toFileKey(INDEX_KEY))
    }
  }

  return {
    getItem: (key) => runInOrder(() => fileStorage.getItem(toFileKey(key))),
    setItem: async (key, value) => {
      if (!isClosed) await runInOrder(() => writeItem(key, value))
    },
    removeItem: (key) =>
      runInOrder(() => fileStorage.removeItem(toFileKey(key))),
    removeAll: (retainedKeys) => runInOrder(() => removeItems(retainedKeys)),
    close: () => {
      isClosed = true
    },
  }
}
