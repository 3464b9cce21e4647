import { replaceEqualDeep, type QueryClient } from "@tanstack/react-query"

import { queryKeys } from "@/services/api/query-keys"

import type { ResourceName, VersionedRecord } from "./edit"

/**
 * Keeps the identity of each unchanged record. The default structural sharing
 * compares by index, so one insertion would replace every later row.
 */
export function shareRecordsById(
  previousData: unknown,
  nextData: unknown,
): unknown {
  if (!previousData) return nextData
  const previousRecords = previousData as VersionedRecord[]
  const recordsById = new Map(previousRecords.map((row) => [row.id, row]))
  const records = (nextData as VersionedRecord[]).map((record) =>
    replaceEqualDeep(recordsById.get(record.id), record),
  )
  const isUnchanged =
    records.length === previousRecords.length &&
    records.every((record, index) => record === previousRecords[index])
  return isUnchanged ? previousRecords : records
}

function updateCachedRecords(
  queryClient: QueryClient,
  resource: ResourceName,
  update: (records: VersionedRecord[]) => VersionedRecord[],
) {
  const listFilter = { queryKey: queryKeys[resource], exact: true }
  // A list that was requested before the change would undo it on arrival.
  const wasFetching = queryClient.isFetching(listFilter) > 0
  void queryClient.cancelQueries(listFilter)

  queryClient.setQueryData<VersionedRecord[]>(
    listFilter.queryKey,
    (records) => records && update(records),
  )
  if (wasFetching) void queryClient.invalidateQueries(listFilter)
}

/** Inserts `record`, or replaces its cached copy unless that is newer. */
export function storeCachedRecord(
  queryClient: QueryClient,
  resource: ResourceName,
  record: VersionedRecord,
): void {
  updateCachedRecords(queryClient, resource, (records) =>
    records.some(({ id }) => id === record.id)
      ? records.map((cached) =>
          cached.id === record.id && cached.updatedAt <= record.updatedAt
            ? record
            : cached,
        )
      : [...records, record],
  )
}

export function removeCachedRecord(
  queryClient: QueryClient,
  resource: ResourceName,
  recordId: string,
): void {
  updateCachedRecords(queryClient, resource, (records) =>
    records.filter(({ id }) => id !== recordId),
  )
}

/** Invalidates queries below the list's key, such as a card's history. */
export function invalidateDetailQueries(
  queryClient: QueryClient,
  resource: ResourceName,
): void {
  void queryClient.invalidateQueries({
    queryKey: queryKeys[resource],
    predicate: ({ queryKey }) => queryKey.length > 1,
  })
}
