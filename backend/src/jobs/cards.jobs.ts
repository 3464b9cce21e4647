import type { Job } from "./job.ts"
import { renderPendingPdf } from "./pdf-pages.ts"
import { sendUpiChangeAlerts } from "./upi-change-sms.ts"

export const cardJobs: Job[] = [
  {
    name: "send-upi-change-alerts",
    schedule: "*/3 * * * * *",
    run: sendUpiChangeAlerts,
  },
  {
    name: "render-pending-pdf",
    schedule: "*/3 * * * * *",
    run: renderPendingPdf,
  },
]
