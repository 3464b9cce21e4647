import type { ApiFetchOptions } from "@/services/api/api-fetch"
import { createApiClient, unwrapResponse } from "@/services/api/client"

import type { Edit, ResourceName, VersionedRecord } from "./edit"

type Json<Body> = { content: { "application/json": Body } }
type Page = { items: VersionedRecord[]; nextCursor: string | null }
type ListPath = { resource: ResourceName }
type RecordPath = ListPath & { id: string }
type Write<Path> = {
  parameters: { path: Path }
  requestBody: Json<object>
  responses: { 200: Json<VersionedRecord> }
}

/** The operations that cards, profiles and contacts have in common. */
type RecordPaths = {
  "/{resource}": {
    get: {
      parameters: { path: ListPath; query: { cursor?: string } }
      responses: { 200: Json<Page> }
    }
    post: Write<ListPath>
  }
  "/{resource}/{id}": {
    patch: Write<RecordPath>
    delete: { parameters: { path: RecordPath }; responses: { 204: never } }
  }
}

export type RecordApi = {
  listRecords: (resource: ResourceName) => Promise<VersionedRecord[]>
  /** Resolves to the saved record, or null after a delete. */
  sendEdit: (edit: Edit, updatedAt: string) => Promise<VersionedRecord | null>
}

export function createRecordApi(options: ApiFetchOptions): RecordApi {
  const client = createApiClient<RecordPaths>(options)

  async function listRecords(resource: ResourceName) {
    const records: VersionedRecord[] = []
    let cursor: string | undefined
    do {
      const page: Page = await unwrapResponse(
        client.GET("/{resource}", {
          params: { path: { resource }, query: { cursor } },
        }),
      )
      records.push(...page.items)
      cursor = page.nextCursor ?? undefined
    } while (cursor)
    return records
  }

  async function sendEdit(edit: Edit, updatedAt: string) {
    const { resource, target, changes } = edit
    const request = {
      params: { path: { resource, id: target.id } },
      headers: { "Idempotency-Key": edit.id },
    }
    switch (edit.operation) {
      case "create": {
        const body = { ...changes, id: target.id }
        return unwrapResponse(client.POST("/{resource}", { ...request, body }))
      }
      case "update": {
        const body = { ...changes, updatedAt }
        return unwrapResponse(
          client.PATCH("/{resource}/{id}", { ...request, body }),
        )
      }
      case "delete":
        await client.DELETE("/{resource}/{id}", request)
        return null
    }
  }

  return { listRecords, sendEdit }
}
