import { existsSync } from "node:fs"
import concurrently from "concurrently"

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

if (!existsSync(new URL("../backend/node_modules", import.meta.url))) {
  exitWithMessage(
    "The server's packages are missing. Run: npm ci --prefix backend",
  )
}

// Imported after the check above, because it needs the server's packages.
const { createDatabaseIfMissing, DEV_DATABASE_URL } =
  await import("../backend/dev/databases.ts")
await createDatabaseIfMissing(DEV_DATABASE_URL).catch((error: Error) =>
  exitWithMessage(error.message),
)

console.log("App preview: http://localhost:8081")
const { result } = concurrently(
  [
    { name: "server", command: "npm run --silent dev --prefix backend" },
    {
      name: "app",
      command: "npm run --silent dev --workspace frontend",
      // Expo's keyboard shortcuts need the terminal.
      raw: true,
      // Expo then starts without a network or an account.
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  ],
  { killOthersOn: ["failure", "success"] },
)
await result.catch(() => process.exit(1))
