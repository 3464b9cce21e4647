import type { Job } from "./job.ts"

export const mediaJobs: Job[] = []
