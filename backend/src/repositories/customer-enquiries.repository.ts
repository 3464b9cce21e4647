import { randomBytes } from "node:crypto"
import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type { Enquiry } from "../schemas/enquiries.schemas.ts"
import type { EnquiryFormValues } from "../schemas/enquiry-form.schemas.ts"

const ACCESS_TOKEN_BYTES = 18

export type NewEnquiry = EnquiryFormValues & {
  ownerId: string
  profileId: string
  profileName: string
}

type Sender = Pick<NewEnquiry, "profileId" | "phone">

/** What the customer's private page shows. It omits the phone number. */
export type CustomerEnquiry = Pick<
  Enquiry,
  "profileName" | "message" | "state" | "replies" | "createdAt"
> & { profileSlug: string | null }

/** Serialises one sender's submissions until the transaction ends. */
export async function lockSender(
  transaction: Queryable,
  { profileId, phone }: Sender,
): Promise<void> {
  await transaction.query(
    "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))",
    [`enquiry:${profileId}:${phone}`],
  )
}

/** Lists when the sender's enquiries after `since` arrived, newest first. */
export async function listSenderEnquiryTimes(
  database: Queryable,
  { profileId, phone }: Sender,
  since: Date,
): Promise<Date[]> {
  const { rows } = await database.query<{ createdAt: string }>(
    `SELECT created_at AS "createdAt" FROM enquiries
     WHERE profile_id = $1 AND phone = $2 AND created_at > $3
     ORDER BY created_at DESC`,
    [profileId, phone, since],
  )
  return rows.map(({ createdAt }) => new Date(createdAt))
}

export async function insertEnquiry(
  database: Queryable,
  { ownerId, profileId, profileName, name, phone, message }: NewEnquiry,
  now: Date,
): Promise<{ id: string; accessToken: string }> {
  const accessToken = randomBytes(ACCESS_TOKEN_BYTES).toString("base64url")
  const result = await database.query<{ id: string }>(
    `INSERT INTO enquiries (
       owner_id, profile_id, profile_name, name, phone, message, access_token,
       created_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [ownerId, profileId, profileName, name, phone, message, accessToken, now],
  )
  return { id: getOnlyRow(result).id, accessToken }
}

export async function findCustomerEnquiry(
  database: Queryable,
  accessToken: string,
): Promise<CustomerEnquiry | undefined> {
  const { rows } = await database.query<CustomerEnquiry>(
    `SELECT enquiries.profile_name AS "profileName", enquiries.message,
       enquiries.state, enquiries.replies, enquiries.created_at AS "createdAt",
       profiles.slug AS "profileSlug"
     FROM enquiries
     JOIN users ON users.id = enquiries.owner_id
     LEFT JOIN visible_profiles AS profiles ON profiles.id = enquiries.profile_id
     WHERE enquiries.access_token = $1 AND users.deletion_requested_at IS NULL`,
    [accessToken],
  )
  return rows[0]
}
