import type { Queryable } from "../lib/database.ts"

type IdempotencyKey = { ownerId: string; key: string }

type StoredRequest = { requestLine: string; responseBody: unknown }

/**
 * Inserts the key, or returns the request that already has it. The insert
 * blocks while another transaction holds the same key uncommitted.
 */
export async function claimIdempotencyKey(
  transaction: Queryable,
  { ownerId, key }: IdempotencyKey,
  requestLine: string,
  createdAt: Date,
): Promise<StoredRequest | undefined> {
  const { rowCount } = await transaction.query(
    `INSERT INTO idempotency_keys (owner_id, key, request_line, created_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [ownerId, key, requestLine, createdAt],
  )
  if (rowCount === 1) return undefined

  const { rows } = await transaction.query<StoredRequest>(
    `SELECT request_line AS "requestLine", response_body AS "responseBody"
     FROM idempotency_keys WHERE owner_id = $1 AND key = $2`,
    [ownerId, key],
  )
  return rows[0]
}

export async function storeIdempotentResponse(
  transaction: Queryable,
  { ownerId, key }: IdempotencyKey,
  responseBody: unknown,
): Promise<void> {
  await transaction.query(
    `UPDATE idempotency_keys SET response_body = $3
     WHERE owner_id = $1 AND key = $2`,
    [ownerId, key, JSON.stringify(responseBody)],
  )
}
