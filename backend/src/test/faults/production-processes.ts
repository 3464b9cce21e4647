import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import supertest from "supertest"
import { onTestFinished } from "vitest"
import {
  PROCESS_SESSION_SECRET,
  startServerProcess,
} from "../../../dev/server-process.ts"
import { createTestClock } from "../test-clock.ts"
import { setUpTestServer } from "../test-server.ts"

/**
 * An in-process server for arranging data, which shares the processes' session
 * secret and starts at their time.
 */
export function setUpFixtureServer(createOverrides = async () => ({})) {
  return setUpTestServer(async ({ config }) => ({
    ...(await createOverrides()),
    config: { ...config, sessionSecret: PROCESS_SESSION_SECRET },
    clock: createTestClock(new Date()),
  }))
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "tapsetu-fault-"))
  onTestFinished(() => rm(directory, { recursive: true }))
  return directory
}

/** Runs the production entry until the test ends. */
export async function startProductionProcess(databaseUrl, environment = {}) {
  const serverProcess = await startServerProcess(
    ["--import", "tsx", "src/index.ts"],
    {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: await createTemporaryDirectory(),
      ...environment,
    },
  )
  onTestFinished(() => serverProcess.stop("SIGKILL"))

  const logLines = []
  serverProcess.output.on("line", (line) => logLines.push(JSON.parse(line)))
  return {
    ...serverProcess,
    logLines,
    api: supertest.agent(serverProcess.url),
    /** The same owner, with a client for this process. */
    connectOwner: (owner) => ({
      ...owner,
      api: supertest
        .agent(serverProcess.url)
        .auth(owner.token, { type: "bearer" }),
    }),
  }
}
