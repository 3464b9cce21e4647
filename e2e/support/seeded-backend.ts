import { execFile } from "node:child_process"
import { cp, mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import {
  createDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../../backend/dev/databases.ts"
import { BACKEND_DIRECTORY } from "../../backend/dev/server-process.ts"
import { createPool } from "../../backend/src/lib/database.ts"
import { createLogger } from "../../backend/src/lib/logger.ts"
import { startBackend } from "./backend-process.ts"

/** A backend process on its own copy of the seed data. */
export async function startSeededBackend() {
  const databaseUrl = createTemporaryDatabaseUrl()
  const mediaDirectory = await mkdtemp(join(tmpdir(), "tapsetu-media-"))
  const pool = createPool(databaseUrl, createLogger("silent"))

  async function resetData() {
    await dropDatabase(databaseUrl)
    await createDatabase(databaseUrl, process.env.TEMPLATE_DATABASE_URL)
    await cp(process.env.TEMPLATE_MEDIA_DIRECTORY, mediaDirectory, {
      recursive: true,
    })
  }

  await resetData()
  const { url, stop } = await startBackend(databaseUrl, mediaDirectory)

  return {
    url,
    pool,
    resetData,
    /** Runs the operator CLI and returns its standard output. */
    async runOperator(...commandArguments) {
      const { stdout } = await promisify(execFile)(
        process.execPath,
        ["--import", "tsx", "src/cli/index.ts", ...commandArguments],
        {
          cwd: BACKEND_DIRECTORY,
          env: {
            ...process.env,
            DATABASE_URL: databaseUrl,
            PUBLIC_BASE_URL: url,
          },
        },
      )
      return stdout
    },
    async stop() {
      await Promise.all([stop(), pool.end()])
      await dropDatabase(databaseUrl)
      await rm(mediaDirectory, { recursive: true })
    },
  }
}
