import { createStore, type StoreApi } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

import type { KeyValueStorage } from "@/services/device/types/storage"

import type { Edit, RejectedEdit, VersionChange } from "./edit"

export const EDIT_QUEUE_STORAGE_KEY = "edit-queue"

export type EditQueueState = {
  /** Oldest first. */
  pendingEdits: Edit[]
  /** Kept until the owner dismisses them. */
  rejectedEdits: RejectedEdit[]
  versionChanges: VersionChange[]
}

export async function restoreEditQueueStore(
  storage: KeyValueStorage,
): Promise<StoreApi<EditQueueState>> {
  const store = createStore<EditQueueState>()(
    persist<EditQueueState>(
      () => ({ pendingEdits: [], rejectedEdits: [], versionChanges: [] }),
      {
        name: EDIT_QUEUE_STORAGE_KEY,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  )
  await store.persist.rehydrate()
  return store
}
