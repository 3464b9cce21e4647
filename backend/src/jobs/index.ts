import { schedule } from "node-cron"
import type { Dependencies } from "../dependencies.ts"
import { INDIA_TIME_ZONE } from "../rules/india-time.ts"
import { accountJobs } from "./account.jobs.ts"
import { cardJobs } from "./cards.jobs.ts"
import { enquiryJobs } from "./enquiries.jobs.ts"
import { mediaJobs } from "./media.jobs.ts"
import { membershipJobs } from "./membership.jobs.ts"

const jobs = [
  ...accountJobs,
  ...cardJobs,
  ...enquiryJobs,
  ...mediaJobs,
  ...membershipJobs,
]

/** Returns a function that stops the schedule and awaits running jobs. */
export function startJobs(dependencies: Dependencies): () => Promise<void> {
  const runningJobs = new Map<string, Promise<unknown>>()

  const tasks = jobs.map(({ name, schedule: expression, run }) =>
    schedule(
      expression,
      () => {
        if (runningJobs.has(name)) return
        runningJobs.set(
          name,
          run(dependencies)
            .catch((err) =>
              dependencies.logger.error({ err, job: name }, "job failed"),
            )
            .finally(() => runningJobs.delete(name)),
        )
      },
      { name, timezone: INDIA_TIME_ZONE, suppressMissedWarning: true },
    ),
  )

  return async () => {
    await Promise.all(tasks.map((task) => task.destroy()))
    await Promise.all(runningJobs.values())
  }
}
