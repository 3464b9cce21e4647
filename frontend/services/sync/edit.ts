export type ResourceName = "cards" | "profiles" | "contacts"

/** The fields that the queue needs. `updatedAt` is the record's version. */
export type VersionedRecord = { id: string; name: string; updatedAt: string }

export type Edit = {
  /** Sent as the Idempotency-Key header. */
  id: string
  resource: ResourceName
  operation: "create" | "update" | "delete"
  /** The record as the owner saw it when making the edit. */
  target: VersionedRecord
  /** The request body, without `id` and `updatedAt`. */
  changes: object
  /** Fields that are shown with `changes` while pending, and never sent. */
  preview?: object
}

export type RejectedEdit = Edit & {
  error: { code: string; fields?: Record<string, string> }
}

/** Records that one of this device's edits replaced `from` with `to`. */
export type VersionChange = { recordId: string; from: string; to: string }

/**
 * Advances the version that an edit was based on past this device's own
 * edits, so that only a change made elsewhere is a conflict.
 */
export function resolveBaseVersion(
  target: VersionedRecord,
  versionChanges: VersionChange[],
): string {
  return versionChanges.reduce(
    (version, { recordId, from, to }) =>
      recordId === target.id && from === version ? to : version,
    target.updatedAt,
  )
}
