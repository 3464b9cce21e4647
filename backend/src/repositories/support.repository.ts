import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type {
  NewSupportRequest,
  SupportReply,
  SupportRequest,
} from "../schemas/support.schemas.ts"

// Replying marks the thread as read, so every later reply is from support.
const SUPPORT_REQUEST_COLUMNS = `
  id, number, owner_id AS "ownerId", category, subject, message,
  screenshot_key AS "screenshotKey", transcript, state, replies,
  jsonb_array_length(replies) - read_reply_count AS "unreadReplyCount",
  created_at AS "createdAt", updated_at AS "updatedAt"`

type RequestKey = { id: string; ownerId: string }

type QueuedSupportRequest = SupportRequest & { ownerPhone: string | null }

/** Most recently changed first. */
export async function listOwnerSupportRequests(
  database: Queryable,
  ownerId: string,
): Promise<SupportRequest[]> {
  const { rows } = await database.query<SupportRequest>(
    `SELECT ${SUPPORT_REQUEST_COLUMNS} FROM support_requests
     WHERE owner_id = $1 ORDER BY updated_at DESC, number DESC`,
    [ownerId],
  )
  return rows
}

/** Longest waiting first, across all owners. */
export async function listSupportRequestsByState(
  database: Queryable,
  state: SupportRequest["state"],
): Promise<QueuedSupportRequest[]> {
  const { rows } = await database.query<QueuedSupportRequest>(
    `SELECT ${SUPPORT_REQUEST_COLUMNS},
       (SELECT phone FROM users WHERE users.id = owner_id) AS "ownerPhone"
     FROM support_requests WHERE state = $1 ORDER BY updated_at`,
    [state],
  )
  return rows
}

export async function findSupportRequestByNumber(
  database: Queryable,
  requestNumber: number,
): Promise<SupportRequest | undefined> {
  const { rows } = await database.query<SupportRequest>(
    `SELECT ${SUPPORT_REQUEST_COLUMNS} FROM support_requests WHERE number = $1`,
    [requestNumber],
  )
  return rows[0]
}

export async function insertSupportRequest(
  database: Queryable,
  ownerId: string,
  { category, subject, message, screenshotKey, transcript }: NewSupportRequest,
  now: Date,
): Promise<SupportRequest> {
  return getOnlyRow(
    await database.query<SupportRequest>(
      `INSERT INTO support_requests (
         owner_id, category, subject, message, screenshot_key, transcript,
         created_at, updated_at
       ) VALUES ($1, $2, $3, $4, $5, nullif($6, ''), $7, $7)
       RETURNING ${SUPPORT_REQUEST_COLUMNS}`,
      [ownerId, category, subject, message, screenshotKey, transcript, now],
    ),
  )
}

/** The owner's reply opens the request again, even after it was closed. */
export async function appendSupportReply(
  database: Queryable,
  { id, ownerId }: RequestKey,
  reply: SupportReply,
): Promise<SupportRequest | undefined> {
  const { rows } = await database.query<SupportRequest>(
    `UPDATE support_requests SET
       replies = replies || $3,
       state = CASE WHEN $4 THEN 'open' ELSE 'answered' END,
       read_reply_count = CASE WHEN $4
         THEN jsonb_array_length(replies) + 1 ELSE read_reply_count END,
       updated_at = $5
     WHERE id = $1 AND owner_id = $2 RETURNING ${SUPPORT_REQUEST_COLUMNS}`,
    [id, ownerId, JSON.stringify([reply]), reply.author === "owner", reply.at],
  )
  return rows[0]
}

export async function setSupportReadPosition(
  database: Queryable,
  { id, ownerId }: RequestKey,
  replyCount: number,
): Promise<SupportRequest | undefined> {
  const { rows } = await database.query<SupportRequest>(
    `UPDATE support_requests SET read_reply_count =
       greatest(read_reply_count, least($3, jsonb_array_length(replies)))
     WHERE id = $1 AND owner_id = $2 RETURNING ${SUPPORT_REQUEST_COLUMNS}`,
    [id, ownerId, replyCount],
  )
  return rows[0]
}

export async function setSupportRequestClosed(
  database: Queryable,
  { id, ownerId }: RequestKey,
  now: Date,
): Promise<SupportRequest | undefined> {
  const { rows } = await database.query<SupportRequest>(
    `UPDATE support_requests SET state = 'closed', updated_at = $3
     WHERE id = $1 AND owner_id = $2 RETURNING ${SUPPORT_REQUEST_COLUMNS}`,
    [id, ownerId, now],
  )
  return rows[0]
}
