import { useQuery } from "@tanstack/react-query"
import { useMemo } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/shallow"

import { useAdapters } from "@/providers/adapters-provider"
import { useDataContext } from "@/services/api/data-context"
import { queryKeys } from "@/services/api/query-keys"

import type { ResourceName } from "./edit"
import { applyPendingEdits } from "./pending-overlay"
import { shareRecordsById } from "./record-cache"
import { createRecordEdits } from "./record-edits"
import type { SyncedRecord } from "./resource-types"

/** `records` is undefined until there is something to show. */
export function useSyncedRecords<Resource extends ResourceName>(
  resource: Resource,
) {
  const { recordApi, editQueue } = useDataContext().scope
  const { data, error, isRefetching, refetch } = useQuery({
    queryKey: queryKeys[resource],
    queryFn: () => recordApi.listRecords(resource),
    structuralSharing: shareRecordsById,
  })
  const edits = useStore(
    editQueue.store,
    useShallow(({ pendingEdits }) =>
      pendingEdits.filter((edit) => edit.resource === resource),
    ),
  )
  const records = useMemo(() => {
    const overlaidRecords = applyPendingEdits(data ?? [], edits)
    return data || overlaidRecords.length > 0
      ? (overlaidRecords as SyncedRecord<Resource>[])
      : undefined
  }, [data, edits])

  return { records, error, isRefetching, refetch }
}

/** Each edit shows at once and reaches the server through the queue. */
export function useRecordEdits<Resource extends ResourceName>(
  resource: Resource,
) {
  const { scope } = useDataContext()
  const { randomIds } = useAdapters()

  return useMemo(
    () => createRecordEdits(scope, randomIds, resource),
    [scope, randomIds, resource],
  )
}
