import { fileURLToPath } from "node:url"
import { runner } from "node-pg-migrate"
import { addDefaultDatabaseUser } from "./database.ts"

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("../../migrations", import.meta.url),
)

/** Applies pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl: addDefaultDatabaseUser(databaseUrl),
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: () => undefined,
  })
  return migrations.map(({ name }) => name)
}
