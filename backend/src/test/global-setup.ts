import {
  createDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../../dev/databases.ts"
import { runMigrations } from "../lib/migrations.ts"

/** Migrates one database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = createTemporaryDatabaseUrl()
  await createDatabase(templateUrl)
  await runMigrations(templateUrl).catch(async (error) => {
    await dropDatabase(templateUrl)
    throw error
  })
  project.provide("templateDatabaseUrl", templateUrl)
  return () => dropDatabase(templateUrl)
}
