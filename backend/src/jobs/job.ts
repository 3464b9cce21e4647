import type { Dependencies } from "../dependencies.ts"

/**
 * Every server process runs every job, so `run` claims its work in PostgreSQL
 * and has its effect once even when two runs overlap.
 */
export type Job = {
  name: string
  /** A cron expression in IST, with an optional leading field for seconds. */
  schedule: string
  run: (dependencies: Dependencies) => Promise<void>
}
