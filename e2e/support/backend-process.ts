import { startServerProcess } from "../../backend/dev/server-process.ts"

/** Starts the backend's dev entry, which creates and seeds a missing database. */
export function startBackend(databaseUrl, mediaDirectory) {
  return startServerProcess(["--import", "tsx", "dev/index.ts"], {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: "silent",
  })
}
