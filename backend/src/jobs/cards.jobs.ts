import type { Job } from "./job.ts"

export const cardJobs: Job[] = []
