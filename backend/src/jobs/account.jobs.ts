import { purgeClosedAccounts } from "../services/account-deletion.ts"
import { deleteExpiredRows } from "../repositories/maintenance.repository.ts"
import type { Job } from "./job.ts"

export const accountJobs: Job[] = [
  {
    name: "purge-closed-accounts",
    schedule: "10 * * * *",
    run: purgeClosedAccounts,
  },
  {
    name: "delete-expired-rows",
    schedule: "20 * * * *",
    run: ({ pool, clock }) => deleteExpiredRows(pool, clock.now()),
  },
]
