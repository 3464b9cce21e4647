import type { Queryable } from "../lib/database.ts"

type StoredMembership = { ownerId: string; plan: string; endsAt: string }

const MEMBERSHIP_COLUMNS = `owner_id AS "ownerId", plan, ends_at AS "endsAt"`

export async function findMembership(
  database: Queryable,
  ownerId: string,
): Promise<StoredMembership | undefined> {
  const { rows } = await database.query<StoredMembership>(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE owner_id = $1`,
    [ownerId],
  )
  return rows[0]
}

export async function listMembershipsEndingBetween(
  database: Queryable,
  from: Date,
  to: Date,
): Promise<StoredMembership[]> {
  const { rows } = await database.query<StoredMembership>(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships
     WHERE ends_at > $1 AND ends_at <= $2`,
    [from, to],
  )
  return rows
}

export async function upsertMembership(
  database: Queryable,
  { ownerId, plan, endsAt }: StoredMembership,
): Promise<void> {
  await database.query(
    `INSERT INTO memberships (owner_id, plan, ends_at) VALUES ($1, $2, $3)
     ON CONFLICT (owner_id) DO UPDATE SET plan = $2, ends_at = $3`,
    [ownerId, plan, endsAt],
  )
}
