import type { Pool } from "pg"
import type { Clock } from "../lib/clock.ts"

export type CliContext = {
  pool: Pool
  clock: Clock
  /** Undefined when PUBLIC_BASE_URL is not set. */
  publicBaseUrl: string | undefined
  /** The directory against which a relative path is resolved. */
  workingDirectory: string
  print: (text: string) => void
  warn: (text: string) => void
}

/** A mistake that the operator can correct. Only its message is printed. */
export class OperatorError extends Error {}
