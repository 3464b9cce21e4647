import { afterAll, beforeAll, beforeEach, inject } from "vitest"
import {
  createDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../../dev/databases.ts"
import { createPool } from "../lib/database.ts"
import { createLogger } from "../lib/logger.ts"

export async function listTableNames(pool) {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  )
  return rows.map((row) => row.tablename)
}

// One statement, so that foreign keys are checked after all tables are empty.
// It is much faster than TRUNCATE on small tables.
async function deleteAllRows(pool) {
  const deletions = (await listTableNames(pool)).map(
    (name) => `deleted_${name} AS (DELETE FROM ${name})`,
  )
  await pool.query(`WITH ${deletions.join(", ")} SELECT`)
}

/** Gives the test file its own migrated database, emptied before each test. */
export function setUpTestDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl()
  const pool = createPool(databaseUrl, createLogger("silent"))

  beforeAll(() => createDatabase(databaseUrl, inject("templateDatabaseUrl")))
  beforeEach(() => deleteAllRows(pool))
  afterAll(async () => {
    await pool.end()
    await dropDatabase(databaseUrl)
  })
  return { databaseUrl, pool }
}
