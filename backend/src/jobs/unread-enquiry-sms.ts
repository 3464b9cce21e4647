import { addMinutes } from "date-fns/addMinutes"
import { subHours } from "date-fns/subHours"
import { subMinutes } from "date-fns/subMinutes"
import type { Dependencies } from "../dependencies.ts"
import { withTransaction } from "../lib/database.ts"
import {
  claimUnreadAlerts,
  postponeUnreadAlert,
} from "../repositories/enquiry-alerts.repository.ts"
import { UNREAD_SMS_DELAY_MINUTES } from "../rules/enquiry-limits.ts"
import { toIndiaTime } from "../rules/india-time.ts"

const QUIET_PERIOD_START_HOUR = 21
const QUIET_PERIOD_END_HOUR = 8
const RETRY_DELAY_MINUTES = 30

// Longer than the daily limit and the quiet period can postpone an SMS.
const MAX_ENQUIRY_AGE_HOURS = 48

/** Sends each owner one SMS for all of their enquiries that are due one. */
export async function sendUnreadEnquirySms({
  pool,
  clock,
  logger,
  smsGateway,
}: Dependencies): Promise<void> {
  const now = clock.now()
  const { hour } = toIndiaTime(now)
  if (hour >= QUIET_PERIOD_START_HOUR || hour < QUIET_PERIOD_END_HOUR) return

  const period = {
    from: subHours(now, MAX_ENQUIRY_AGE_HOURS),
    to: subMinutes(now, UNREAD_SMS_DELAY_MINUTES),
  }
  const alerts = await withTransaction(pool, (transaction) =>
    claimUnreadAlerts(transaction, period, now),
  )

  for (const { ownerId, phone, unreadCount } of alerts) {
    try {
      await smsGateway.send({
        phone,
        template: "unread_enquiry",
        variables: { count: String(unreadCount) },
      })
    } catch (error) {
      logger.error({ err: error, ownerId }, "unread enquiry SMS failed")
      await postponeUnreadAlert(pool, ownerId, {
        claimedAt: now,
        retryAt: addMinutes(now, RETRY_DELAY_MINUTES),
      })
    }
  }
}
