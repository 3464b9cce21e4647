import { useQuery } from "@tanstack/react-query"
import { useMemo } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/shallow"

import { useAdapters } from "@/providers/adapters-provider"
import { useDataContext } from "@/services/api/data-context"
import { queryKeys } from "@/services/api/query-keys"

import type { Edit, ResourceName, VersionedRecord } from "./edit"
import { applyPendingEdits } from "./pending-overlay"
import {
  removeCachedRecord,
  shareRecordsById,
  storeCachedRecord,
} from "./record-cache"
import type {
  CreateBody,
  RecordChanges,
  ServerRecord,
  SyncedRecord,
} from "./resource-types"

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
  const { editQueue, queryClient } = useDataContext().scope
  const { randomIds } = useAdapters()

  return useMemo(() => {
    type Preview = Partial<ServerRecord<Resource>>

    function enqueueEdits(
      operation: Edit["operation"],
      records: VersionedRecord[],
      changes: object,
      preview?: object,
    ) {
      editQueue.enqueue(
        records.map(({ id, name, updatedAt }) => ({
          id: randomIds.createUuid(),
          resource,
          operation,
          target: { id, name, updatedAt },
          changes,
          preview,
        })),
      )
    }

    return {
      /** Returns the new id. `preview` holds the fields that the server adds. */
      createRecord(
        body: CreateBody<Resource> & { name: string },
        preview?: Preview,
      ): string {
        const id = randomIds.createUuid()
        const updatedAt = new Date().toISOString()
        const target = { id, name: body.name, updatedAt }
        enqueueEdits("create", [target], body, preview)
        return id
      },
      updateRecord: (
        record: VersionedRecord,
        changes: RecordChanges<Resource>,
        preview?: Preview,
      ) => enqueueEdits("update", [record], changes, preview),
      updateRecords: (
        records: VersionedRecord[],
        changes: RecordChanges<Resource>,
        preview?: Preview,
      ) => enqueueEdits("update", records, changes, preview),
      deleteRecord: (record: VersionedRecord) =>
        enqueueEdits("delete", [record], {}),

      /** For the result of a request made outside the queue. */
      storeServerRecord: (record: ServerRecord<Resource> & VersionedRecord) =>
        storeCachedRecord(queryClient, resource, record),
      removeServerRecord: (recordId: string) =>
        removeCachedRecord(queryClient, resource, recordId),
    }
  }, [editQueue, queryClient, randomIds, resource])
}
