import { z } from "zod"
import {
  ConfigError,
  parseEnvironment,
  serverEnvironmentSchema,
} from "../config/environment.ts"
import { systemClock } from "../lib/clock.ts"
import { createPool } from "../lib/database.ts"
import { createLogger } from "../lib/logger.ts"
import { runCommand } from "./run-command.ts"

const environmentSchema = z.object({
  DATABASE_URL: z.url().default("postgres://localhost:5432/tapsetu_dev"),
  PUBLIC_BASE_URL: serverEnvironmentSchema.shape.PUBLIC_BASE_URL.optional(),
  // npm runs a script in the package's directory, and records the caller's.
  INIT_CWD: z.string().default(process.cwd()),
})

try {
  const environment = parseEnvironment(environmentSchema, process.env)
  const pool = createPool(environment.DATABASE_URL, createLogger("silent"), {
    connectionTimeoutMillis: 10_000,
    allowExitOnIdle: true,
  })
  process.exitCode = await runCommand(process.argv.slice(2), {
    pool,
    clock: systemClock,
    publicBaseUrl: environment.PUBLIC_BASE_URL,
    workingDirectory: environment.INIT_CWD,
    print: console.log,
    warn: console.error,
  })
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error)
  process.exitCode = 1
}
