import pg from "pg"
import { addDefaultDatabaseUser } from "../src/lib/database.ts"

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://localhost:5432/tapsetu_dev"

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl))
}

/** The URL of the database `name` on the server of DATABASE_URL. */
function getDatabaseUrl(name: string): string {
  const url = new URL(addDefaultDatabaseUser(DEV_DATABASE_URL))
  url.pathname = name
  return url.href
}

export function createTemporaryDatabaseUrl(): string {
  return getDatabaseUrl(`tapsetu_test_${crypto.randomUUID().slice(0, 13)}`)
}

async function queryServer(text: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${error.message || error.code}\n` +
        "Start PostgreSQL, or set DATABASE_URL to a server on which the user may create databases:\n" +
        "  export DATABASE_URL=postgres://user:password@localhost:5432/tapsetu_dev",
    )
  })
  return client.query(text, values).finally(() => client.end())
}

export async function createDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const template = templateUrl
    ? quoteDatabaseName(templateUrl)
    : "template0 ENCODING 'UTF8'"
  await queryServer(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template}`,
  )
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const { rowCount } = await queryServer(
    "SELECT FROM pg_database WHERE datname = $1",
    [getDatabaseName(databaseUrl)],
  )
  if (rowCount === 0) await createDatabase(databaseUrl)
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  )
}
