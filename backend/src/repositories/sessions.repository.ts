import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type { Account } from "../schemas/account.schemas.ts"
import { USER_COLUMNS } from "./users.repository.ts"

export async function insertSession(
  database: Queryable,
  ownerId: string,
  expiresAt: Date,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    "INSERT INTO sessions (owner_id, expires_at) VALUES ($1, $2) RETURNING id",
    [ownerId, expiresAt],
  )
  return getOnlyRow(result).id
}

export async function findSessionUser(
  database: Queryable,
  sessionId: string,
): Promise<Account | undefined> {
  const { rows } = await database.query<Account>(
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = owner_id
     WHERE sessions.id = $1`,
    [sessionId],
  )
  return rows[0]
}

export async function extendSession(
  database: Queryable,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await database.query("UPDATE sessions SET expires_at = $2 WHERE id = $1", [
    sessionId,
    expiresAt,
  ])
}

export async function deleteSession(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  await database.query("DELETE FROM sessions WHERE id = $1", [sessionId])
}

export async function deleteOwnerSessions(
  database: Queryable,
  ownerId: string,
): Promise<void> {
  await database.query("DELETE FROM sessions WHERE owner_id = $1", [ownerId])
}
