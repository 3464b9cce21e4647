import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../../backend/dev/databases.ts"
import { startBackend } from "./backend-process.ts"

/** Seeds the database and media directory that each test starts from. */
export default async function seedTemplate() {
  const databaseUrl = createTemporaryDatabaseUrl()
  const mediaDirectory = await mkdtemp(join(tmpdir(), "tapsetu-media-"))
  const backend = await startBackend(databaseUrl, mediaDirectory)
  await backend.stop()

  process.env.TEMPLATE_DATABASE_URL = databaseUrl
  process.env.TEMPLATE_MEDIA_DIRECTORY = mediaDirectory
  return async () => {
    await dropDatabase(databaseUrl)
    await rm(mediaDirectory, { recursive: true })
  }
}
