import { getOnlyRow, type Queryable } from "../lib/database.ts"
import { MAX_REPLIES_PER_ENQUIRY } from "../rules/enquiry-limits.ts"
import type {
  Enquiry,
  EnquiryListQuery,
  EnquirySummary,
  EnquiryUpdate,
} from "../schemas/enquiries.schemas.ts"

type EnquiryKey = { ownerId: string; id: string }

const ENQUIRY_COLUMNS = `id, owner_id AS "ownerId", profile_id AS "profileId",
  profile_name AS "profileName", name, phone, message, state, replies,
  read_at AS "readAt", created_at AS "createdAt"`

/** Lists enquiries newest first, after the one whose id is `cursor`. */
export async function listEnquiries(
  database: Queryable,
  ownerId: string,
  { state, cursor, limit }: EnquiryListQuery & { limit: number },
): Promise<Enquiry[]> {
  const { rows } = await database.query<Enquiry>(
    `SELECT ${ENQUIRY_COLUMNS} FROM enquiries
     WHERE owner_id = $1
       AND ($2::text IS NULL OR state = $2)
       AND ($3::uuid IS NULL OR (created_at, id) < (
         (SELECT created_at FROM enquiries WHERE owner_id = $1 AND id = $3), $3
       ))
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [ownerId, state, cursor, limit],
  )
  return rows
}

export async function summarizeEnquiries(
  database: Queryable,
  ownerId: string,
): Promise<EnquirySummary> {
  const result = await database.query<EnquirySummary>(
    `SELECT
       (SELECT count(*) FROM enquiries WHERE owner_id = $1 AND read_at IS NULL)
         AS "unreadCount",
       (SELECT count(*) FROM enquiries WHERE owner_id = $1 AND state = 'new')
         AS "newCount",
       (SELECT max(created_at) FROM enquiries WHERE owner_id = $1)
         AS "latestCreatedAt"`,
    [ownerId],
  )
  return getOnlyRow(result)
}

export async function findEnquiry(
  database: Queryable,
  { ownerId, id }: EnquiryKey,
): Promise<Enquiry | undefined> {
  const { rows } = await database.query<Enquiry>(
    `SELECT ${ENQUIRY_COLUMNS} FROM enquiries WHERE owner_id = $1 AND id = $2`,
    [ownerId, id],
  )
  return rows[0]
}

export async function markEnquiryRead(
  database: Queryable,
  { ownerId, id }: EnquiryKey,
  now: Date,
): Promise<Enquiry | undefined> {
  const { rows } = await database.query<Enquiry>(
    `UPDATE enquiries SET read_at = coalesce(read_at, $3)
     WHERE owner_id = $1 AND id = $2
     RETURNING ${ENQUIRY_COLUMNS}`,
    [ownerId, id, now],
  )
  return rows[0]
}

export async function setEnquiryState(
  database: Queryable,
  { ownerId, id }: EnquiryKey,
  state: EnquiryUpdate["state"],
): Promise<Enquiry> {
  const result = await database.query<Enquiry>(
    `UPDATE enquiries SET state = CASE
       WHEN $3 = 'closed' THEN 'closed'
       WHEN replies = '[]' THEN 'new'
       ELSE 'replied'
     END
     WHERE owner_id = $1 AND id = $2
     RETURNING ${ENQUIRY_COLUMNS}`,
    [ownerId, id, state],
  )
  return getOnlyRow(result)
}

/** Returns undefined if the enquiry has MAX_REPLIES_PER_ENQUIRY replies. */
export async function appendEnquiryReply(
  database: Queryable,
  { ownerId, id }: EnquiryKey,
  reply: { text: string; at: Date },
): Promise<Enquiry | undefined> {
  const { rows } = await database.query<Enquiry>(
    `UPDATE enquiries SET state = 'replied', replies = replies || $3::jsonb
     WHERE owner_id = $1 AND id = $2 AND jsonb_array_length(replies) < $4
     RETURNING ${ENQUIRY_COLUMNS}`,
    [ownerId, id, JSON.stringify([reply]), MAX_REPLIES_PER_ENQUIRY],
  )
  return rows[0]
}
