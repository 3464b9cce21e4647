import { removeUnusedMedia } from "../services/media-files.ts"
import type { Job } from "./job.ts"

export const mediaJobs: Job[] = [
  {
    name: "remove-unused-media",
    schedule: "40 3 * * *",
    run: removeUnusedMedia,
  },
]
