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
  /** True while writes fail, as on a full disk. The edits still sync. */
  hasStorageError: boolean
}

export async function restoreEditQueueStore(
  storage: KeyValueStorage,
): Promise<StoreApi<EditQueueState>> {
  async function writeState(key: string, value: string): Promise<void> {
    const hasStorageError = await storage.setItem(key, value).then(
      () => false,
      () => true,
    )
    if (hasStorageError !== store.getState().hasStorageError) {
      store.setState({ hasStorageError })
    }
  }

  const store = createStore<EditQueueState>()(
    persist(
      (): EditQueueState => ({
        pendingEdits: [],
        rejectedEdits: [],
        versionChanges: [],
        hasStorageError: false,
      }),
      {
        name: EDIT_QUEUE_STORAGE_KEY,
        storage: createJSONStorage(() => ({ ...storage, setItem: writeState })),
        partialize: (state) => ({ ...state, hasStorageError: false }),
        skipHydration: true,
      },
    ),
  )
  await store.persist.rehydrate()
  return store
}
