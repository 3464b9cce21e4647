import { spawn } from "node:child_process"
import { once } from "node:events"
import { fileURLToPath } from "node:url"
import { findFreePort } from "../../backend/dev/server-process.ts"

export const BACKEND_DIRECTORY = fileURLToPath(
  new URL("../../backend", import.meta.url),
)

/** Starts the backend's dev entry, which creates and seeds a missing database. */
export async function startBackend(databaseUrl, mediaDirectory) {
  const port = await findFreePort()
  const url = `http://localhost:${port}`
  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: String(port),
    PUBLIC_BASE_URL: url,
    LOG_LEVEL: "silent",
  }
  const child = spawn(process.execPath, ["--import", "tsx", "dev/index.ts"], {
    cwd: BACKEND_DIRECTORY,
    env: environment,
    stdio: ["ignore", "pipe", "inherit"],
  })
  const exit = once(child, "exit")

  // The dev entry's first output is the summary that it prints once listening.
  await Promise.race([
    once(child.stdout, "data"),
    exit.then(([code]) =>
      Promise.reject(new Error(`Backend exited with code ${code}`)),
    ),
  ])

  async function stop() {
    child.kill()
    await exit
  }
  return { url, port, environment, stop }
}
