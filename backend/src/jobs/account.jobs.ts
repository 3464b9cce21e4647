import { deleteExpiredRows } from "../repositories/maintenance.repository.ts"
import type { Job } from "./job.ts"

export const accountJobs: Job[] = [
  {
    name: "delete-expired-rows",
    schedule: "20 * * * *",
    run: ({ pool, clock }) => deleteExpiredRows(pool, clock.now()),
  },
]
