import { userInfo } from "node:os"
import pg from "pg"
import type { Logger } from "pino"
import { isDatabaseUnavailable } from "./database-errors.ts"

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, "query">

// Each is below the app's 15 s request timeout. query_timeout is enforced by
// the client, for a server that has stopped answering.
const DEFAULT_TIMEOUTS_MS: pg.PoolConfig = {
  connectionTimeoutMillis: 2_000,
  lock_timeout: 5_000,
  statement_timeout: 10_000,
  query_timeout: 12_000,
}

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
const INT4_ARRAY = 1007
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ)

// Rows use the API's representations, so a repository can return them as is.
const types = new pg.TypeOverrides()
types.setTypeParser(DATE, (text) => text)
types.setTypeParser(INT8, Number)
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString())
// Twice as fast as pg's parser. No integer array has NULLs or two dimensions.
types.setTypeParser(INT4_ARRAY, (text) => JSON.parse(`[${text.slice(1, -1)}]`))

/** Defaults to the OS user as psql does; pg reads only the USER variable. */
export function addDefaultDatabaseUser(databaseUrl: string): string {
  const url = new URL(databaseUrl)
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username)
  }
  return url.href
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  options: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: addDefaultDatabaseUser(databaseUrl),
    keepAlive: true,
    types,
    ...DEFAULT_TIMEOUTS_MS,
    ...options,
  })
  // An "error" event without a listener ends the process. The pool emits one
  // for an idle connection, and a client emits its own while checked out.
  const logError = (err: Error) =>
    logger.warn({ err }, "database connection lost")
  pool.on("error", logError)
  pool.on("acquire", (client) => client.on("error", logError))
  pool.on("release", (_error, client) => client.off("error", logError))
  return pool
}

/** Has short timeouts, because a customer is waiting on every statement. */
export function createTapPool(databaseUrl: string, logger: Logger): pg.Pool {
  return createPool(databaseUrl, logger, {
    max: 3,
    connectionTimeoutMillis: 1_000,
    lock_timeout: 500,
    statement_timeout: 2_000,
    query_timeout: 3_000,
  })
}

export async function withTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect()
  try {
    await client.query("BEGIN")
    const result = await operation(client)
    await client.query("COMMIT")
    client.release()
    return result
  } catch (error) {
    // ROLLBACK would queue behind an unanswered statement. Discarding the
    // connection, which release does for a truthy argument, also rolls back.
    if (isDatabaseUnavailable(error)) client.release(true)
    else
      await client
        .query("ROLLBACK")
        .then(() => client.release(), client.release)
    throw error
  }
}

/** Returns the row of a statement that always produces exactly one. */
export function getOnlyRow<Row extends pg.QueryResultRow>({
  rows: [row],
}: pg.QueryResult<Row>): Row {
  if (!row) throw new Error("Expected one row, received none")
  return row
}
