import { subDays } from "date-fns/subDays"
import { deleteNotificationsBefore } from "../repositories/notifications.repository.ts"
import type { Job } from "./job.ts"
import { sendTapsDigests } from "./taps-digest.ts"
import { sendUnreadEnquirySms } from "./unread-enquiry-sms.ts"

const NOTIFICATION_RETENTION_DAYS = 90

export const enquiryJobs: Job[] = [
  {
    name: "send-unread-enquiry-sms",
    schedule: "* * * * *",
    run: sendUnreadEnquirySms,
  },
  {
    name: "send-taps-digests",
    // The runs after 09:00 cover a server that was down at that time.
    schedule: "0 9-20 * * *",
    run: sendTapsDigests,
  },
  {
    name: "delete-old-notifications",
    schedule: "40 3 * * *",
    run: ({ pool, clock }) =>
      deleteNotificationsBefore(
        pool,
        subDays(clock.now(), NOTIFICATION_RETENTION_DAYS),
      ),
  },
]
