import { fileURLToPath } from "node:url"
import cors from "cors"
import express from "express"
import { createApp } from "../src/app.ts"
import { readAssistantConfig } from "../src/config/read-config.ts"
import type { Dependencies } from "../src/dependencies.ts"
import { createAssistant } from "../src/gateways/assistant.ts"
import { createDirectoryMediaStore } from "../src/gateways/media-store.ts"
import { systemClock } from "../src/lib/clock.ts"
import { createPool, createTapPool } from "../src/lib/database.ts"
import { createLogger } from "../src/lib/logger.ts"
import { runMigrations } from "../src/lib/migrations.ts"
import { startServer } from "../src/server.ts"
import { createDevAuthRouter } from "./auth.routes.ts"
import { createDevCardRouter } from "./cards.routes.ts"
import { createDatabaseIfMissing, DEV_DATABASE_URL } from "./databases.ts"
import { createFakeIdentityProvider } from "./fake-identity-provider.ts"
import { createFakeSmsGateway } from "./fake-sms-gateway.ts"
import { printSummary } from "./print-summary.ts"
import { seedEmptyDatabase } from "./seed/index.ts"

const { env } = process
const port = Number(env.PORT ?? 4000)
const publicUrl = new URL(env.PUBLIC_BASE_URL ?? `http://localhost:${port}`)
const logger = createLogger(env.LOG_LEVEL ?? "warn")
const smsGateway = createFakeSmsGateway(({ phone, text }) =>
  console.log(`SMS to ${phone}: ${text}`),
)

const dependencies: Dependencies = {
  config: {
    publicBaseUrl: publicUrl.origin,
    sessionSecret: env.SESSION_SECRET ?? "tapsetu-dev-session-secret",
    trustProxy: 0,
  },
  pool: createPool(DEV_DATABASE_URL, logger),
  tapPool: createTapPool(DEV_DATABASE_URL, logger),
  logger,
  clock: systemClock,
  identityProviders: [createFakeIdentityProvider(publicUrl.origin)],
  smsGateway,
  // The database outlives the process, so its files must too.
  mediaStore: createDirectoryMediaStore(
    env.MEDIA_DIRECTORY ?? fileURLToPath(new URL("../.media", import.meta.url)),
  ),
  assistant: createAssistant(readAssistantConfig(env), logger),
}

await createDatabaseIfMissing(DEV_DATABASE_URL).catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
await runMigrations(DEV_DATABASE_URL)
await seedEmptyDatabase(dependencies)

// The browser preview of the app is served from another origin.
const app = express().use(
  cors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    exposedHeaders: "*",
    maxAge: 600,
  }),
  createDevAuthRouter(smsGateway),
  createDevCardRouter(dependencies),
  createApp(dependencies),
)

// Anyone who reaches this server can sign in as anyone, so it listens beyond
// loopback only when PUBLIC_BASE_URL names another address.
const host = publicUrl.hostname === "localhost" ? "127.0.0.1" : undefined
await startServer(app, dependencies, { port, host })
await printSummary(dependencies)
