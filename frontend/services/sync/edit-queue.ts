import type { QueryClient } from "@tanstack/react-query"
import type { StoreApi } from "zustand"

import { ApiError, isTransientError } from "@/services/api/errors"
import type { KeyValueStorage } from "@/services/device/types/storage"

import { resolveBaseVersion, type Edit, type VersionedRecord } from "./edit"
import { restoreEditQueueStore, type EditQueueState } from "./edit-queue-store"
import type { RecordApi } from "./record-api"
import {
  invalidateDetailQueries,
  removeCachedRecord,
  storeCachedRecord,
} from "./record-cache"

const FIRST_RETRY_DELAY_MS = 2_000
const MAX_RETRY_DELAY_MS = 60_000
// An edit that the server always fails on must not block the others forever.
const MAX_INTERNAL_ERROR_COUNT = 8
// Kept after the queue empties, since an open form can hold a replaced version.
const RETAINED_VERSION_CHANGE_COUNT = 500

type EditQueueDependencies = {
  storage: KeyValueStorage
  recordApi: RecordApi
  queryClient: QueryClient
  saveCache: () => Promise<void>
  canSend: () => boolean
}

export type EditQueue = {
  store: StoreApi<EditQueueState>
  enqueue: (edits: Edit[]) => void
  /** Sends edits in order until none is left or one needs a retry. */
  flush: () => Promise<void>
  dismissRejectedEdits: () => void
  close: () => void
}

export async function openEditQueue({
  storage,
  recordApi,
  queryClient,
  saveCache,
  canSend,
}: EditQueueDependencies): Promise<EditQueue> {
  const store = await restoreEditQueueStore(storage)
  let isClosed = false
  let isFlushing = false
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let retryCount = 0
  let internalErrorCount = 0

  function dequeue(changes: Partial<EditQueueState> = {}) {
    retryCount = 0
    internalErrorCount = 0
    store.setState(({ pendingEdits }) => ({
      ...changes,
      pendingEdits: pendingEdits.slice(1),
    }))
  }

  async function completeEdit(
    { resource, target }: Edit,
    baseVersion: string,
    savedRecord: VersionedRecord | null,
  ) {
    if (savedRecord) storeCachedRecord(queryClient, resource, savedRecord)
    else removeCachedRecord(queryClient, resource, target.id)
    invalidateDetailQueries(queryClient, resource)
    // Otherwise a restart could find the edit in neither the queue nor the cache.
    await saveCache()
    if (!savedRecord) return dequeue()

    const { pendingEdits, versionChanges } = store.getState()
    const retainedChanges =
      pendingEdits.length > 1
        ? versionChanges
        : versionChanges.slice(-RETAINED_VERSION_CHANGE_COUNT)
    dequeue({
      versionChanges: [
        ...retainedChanges,
        { recordId: target.id, from: baseVersion, to: savedRecord.updatedAt },
      ],
    })
  }

  function rejectEdit(edit: Edit, { code, fields, body }: ApiError) {
    if (code === "stale_write") {
      const current = body.current as VersionedRecord
      storeCachedRecord(queryClient, edit.resource, current)
    }
    if (code === "not_found") {
      removeCachedRecord(queryClient, edit.resource, edit.target.id)
      if (edit.operation === "delete") return dequeue()
    }
    const { rejectedEdits } = store.getState()
    dequeue({
      rejectedEdits: [...rejectedEdits, { ...edit, error: { code, fields } }],
    })
  }

  /** Resolves false when `edit` stays in the queue for a retry. */
  async function sendEdit(edit: Edit): Promise<boolean> {
    const { versionChanges } = store.getState()
    const baseVersion = resolveBaseVersion(edit.target, versionChanges)
    try {
      const savedRecord = await recordApi.sendEdit(edit, baseVersion)
      await completeEdit(edit, baseVersion, savedRecord)
      return true
    } catch (error) {
      if (!(error instanceof ApiError)) return false
      if (error.status === 500) internalErrorCount += 1
      const shouldRetry =
        isTransientError(error) && internalErrorCount < MAX_INTERNAL_ERROR_COUNT
      if (!shouldRetry) rejectEdit(edit, error)
      return !shouldRetry
    }
  }

  function scheduleRetry() {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** retryCount
    retryCount += 1
    retryTimer = setTimeout(flush, Math.min(delayMs, MAX_RETRY_DELAY_MS))
  }

  async function flush() {
    if (isFlushing) return
    isFlushing = true
    clearTimeout(retryTimer)
    while (!isClosed && canSend()) {
      const [edit] = store.getState().pendingEdits
      if (!edit) break
      if (await sendEdit(edit)) continue
      if (!isClosed) scheduleRetry()
      break
    }
    isFlushing = false
  }

  return {
    store,
    flush,
    enqueue: (edits) => {
      store.setState(({ pendingEdits }) => ({
        pendingEdits: [...pendingEdits, ...edits],
      }))
      void flush()
    },
    dismissRejectedEdits: () => store.setState({ rejectedEdits: [] }),
    close: () => {
      isClosed = true
      clearTimeout(retryTimer)
    },
  }
}
