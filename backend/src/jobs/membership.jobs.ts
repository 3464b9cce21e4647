import { addDays } from "date-fns/addDays"
import type { Dependencies } from "../dependencies.ts"
import { listMembershipsEndingBetween } from "../repositories/memberships.repository.ts"
import {
  createNotifications,
  type NewNotification,
} from "../repositories/notifications.repository.ts"
import {
  countRemainingDays,
  MEMBERSHIP_EXPIRING_DAYS,
} from "../rules/membership.ts"
import type { Job } from "./job.ts"

const REMINDER_DAYS = [1, 7, MEMBERSHIP_EXPIRING_DAYS]

// A reminder stays due until the next one is, so a missed run only delays it.
// Its deduplication key limits it to one for each end date.
async function sendMembershipReminders({ pool, clock }: Dependencies) {
  const now = clock.now()
  const memberships = await listMembershipsEndingBetween(
    pool,
    now,
    addDays(now, MEMBERSHIP_EXPIRING_DAYS + 1),
  )
  const reminders = memberships.flatMap(
    ({ ownerId, plan, endsAt }): NewNotification[] => {
      const remainingDays = countRemainingDays(endsAt, now)
      const reminderDay = REMINDER_DAYS.find((days) => remainingDays <= days)
      if (reminderDay === undefined) return []
      return [
        {
          ownerId,
          type: "membership_reminder",
          data: { plan, endsAt },
          deduplicationKey: `membership:${endsAt}:${reminderDay}`,
        },
      ]
    },
  )
  await createNotifications(pool, reminders, now)
}

export const membershipJobs: Job[] = [
  {
    name: "send-membership-reminders",
    schedule: "0 10,16 * * *",
    run: sendMembershipReminders,
  },
]
