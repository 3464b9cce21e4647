import type { Job } from "./job.ts"

export const membershipJobs: Job[] = []
