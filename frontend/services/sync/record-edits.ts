import type { RandomIdsAdapter } from "@/services/device/types/system"
import type { AccountScope } from "@/services/session/account-scope"

import type { Edit, ResourceName, VersionedRecord } from "./edit"
import { removeCachedRecord, storeCachedRecord } from "./record-cache"
import type { CreateBody, RecordChanges, ServerRecord } from "./resource-types"

export function createRecordEdits<Resource extends ResourceName>(
  { editQueue, queryClient }: AccountScope,
  randomIds: RandomIdsAdapter,
  resource: Resource,
) {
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
}
