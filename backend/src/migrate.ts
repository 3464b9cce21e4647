import { runMigrations } from "./lib/migrations.ts"

const databaseUrl = process.env.DATABASE_URL
if (!databaseUrl) {
  console.error("DATABASE_URL is not set")
  process.exit(1)
}

const migrationNames = await runMigrations(databaseUrl)
console.log(`Applied migrations: ${migrationNames.join(", ") || "none"}`)
