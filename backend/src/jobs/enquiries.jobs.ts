import type { Job } from "./job.ts"

export const enquiryJobs: Job[] = []
