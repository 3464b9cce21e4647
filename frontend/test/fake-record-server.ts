import { createErrorResponse, type FakeRoutes } from "./fake-api"

type StoredRecord = { id: string; updatedAt: string; [field: string]: unknown }

/**
 * Routes for one resource that follow the server's edit conventions: client
 * ids, `stale_write`, and one effect per Idempotency-Key.
 */
export function createFakeRecordServer(
  resource: string,
  initialRecords: StoredRecord[] = [],
) {
  const records = new Map(initialRecords.map((record) => [record.id, record]))
  const responsesByKey = new Map<string, unknown>()
  /** The Idempotency-Key of each request that changed a record. */
  const appliedKeys: string[] = []
  let lastVersionMs = Date.parse("2030-01-01T00:00:00Z")

  /** Writes directly, as another device does. */
  function writeRecord(id: string, changes: object) {
    const updatedAt = new Date(++lastVersionMs).toISOString()
    const record = { ...records.get(id), ...changes, id, updatedAt }
    records.set(id, record)
    return record
  }

  function makeIdempotent(handler) {
    return (request) => {
      const key = request.headers["idempotency-key"]
      if (responsesByKey.has(key)) return responsesByKey.get(key)
      if (request.body.name === "") {
        const fields = { name: "required" }
        return createErrorResponse(400, "validation_failed", { fields })
      }
      const result = handler(request)
      if (result instanceof Response) return result
      responsesByKey.set(key, result)
      appliedKeys.push(key)
      return result
    }
  }

  const routes: FakeRoutes = {
    [`GET /${resource}`]: () => ({
      items: [...records.values()],
      nextCursor: null,
    }),
    [`POST /${resource}`]: makeIdempotent(({ body }) =>
      records.has(body.id)
        ? createErrorResponse(409, "id_taken")
        : writeRecord(body.id, body),
    ),
    [`PATCH /${resource}/:id`]: makeIdempotent(({ params, body }) => {
      const current = records.get(params.id)
      if (!current) return createErrorResponse(404, "not_found")
      return current.updatedAt === body.updatedAt
        ? writeRecord(params.id, body)
        : createErrorResponse(409, "stale_write", { current })
    }),
    [`DELETE /${resource}/:id`]: makeIdempotent(({ params }) =>
      records.delete(params.id) ? null : createErrorResponse(404, "not_found"),
    ),
  }

  return { routes, records, appliedKeys, writeRecord }
}
