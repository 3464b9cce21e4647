import type { paths } from "@/services/api/schema.generated"

import type { ResourceName, VersionedRecord } from "./edit"

type JsonContent<Body> = { content: { "application/json": Body } }

type RequestBody<Operation> = Operation extends {
  requestBody?: JsonContent<infer Body>
}
  ? Body
  : never

export type ServerRecord<Resource extends ResourceName> =
  paths[`/${Resource}`] extends {
    get: { responses: { 200: JsonContent<{ items: (infer Item)[] }> } }
  }
    ? Item
    : never

/** A record with this device's pending edits applied. */
export type SyncedRecord<Resource extends ResourceName> =
  ServerRecord<Resource> & VersionedRecord & { isPending?: true }

export type CreateBody<Resource extends ResourceName> = Omit<
  RequestBody<paths[`/${Resource}`]["post"]>,
  "id"
>

export type RecordChanges<Resource extends ResourceName> = Omit<
  RequestBody<paths[`/${Resource}/{id}`]["patch"]>,
  "updatedAt"
>
