import type { SyncedRecord } from "@/services/sync/resource-types"
import { useSyncedRecords } from "@/services/sync/synced-records"

export type Contact = SyncedRecord<"contacts">

export function useContacts() {
  const { records, error, refetch } = useSyncedRecords("contacts")
  return { data: records, error, refetch }
}
