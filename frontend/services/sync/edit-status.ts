import { useStore } from "zustand"

import { useDataContext } from "@/services/api/data-context"

export function usePendingEditCount(): number {
  const { store } = useDataContext().scope.editQueue
  return useStore(store, ({ pendingEdits }) => pendingEdits.length)
}

export function useRejectedEdits() {
  const { store, dismissRejectedEdits } = useDataContext().scope.editQueue
  const rejectedEdits = useStore(store, (state) => state.rejectedEdits)
  return { rejectedEdits, dismissRejectedEdits }
}

/** Whether closing the app now would lose pending edits. */
export function useHasUnstoredEdits(): boolean {
  const { store } = useDataContext().scope.editQueue
  return useStore(
    store,
    (state) => state.hasStorageError && state.pendingEdits.length > 0,
  )
}
