import type { Dependencies } from "../dependencies.ts"
import { withTransaction } from "../lib/database.ts"
import { consumeRateLimit, type RateLimit } from "../lib/rate-limit.ts"
import {
  claimUpiChangeAlerts,
  listDueAlertRecipients,
  postponeUpiChangeAlerts,
  type AlertRecipient,
} from "../repositories/upi-change-alerts.repository.ts"

const MAX_LISTED_UPI_ID_COUNT = 3

// Above the limit, alerts are postponed and then sent together; none is dropped.
const UPI_CHANGE_SMS_LIMIT: RateLimit = {
  name: "upi_change_sms",
  maxCount: 20,
  windowSeconds: 60 * 60,
}

/** Sends one SMS for all of an owner's alerts, which a failure leaves stored. */
function sendUpiChangeSms(
  { pool, smsGateway }: Dependencies,
  { ownerId, phone }: AlertRecipient,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const alerts = await claimUpiChangeAlerts(transaction, ownerId)
    if (alerts.length === 0) return

    await consumeRateLimit(transaction, UPI_CHANGE_SMS_LIMIT, ownerId)
    const upiIds = [...new Set(alerts.map((alert) => alert.upiId))]
    const cardIds = new Set(alerts.map((alert) => alert.cardId))
    await smsGateway.send({
      phone,
      template: "upi_changed",
      variables: {
        upiId: upiIds.slice(-MAX_LISTED_UPI_ID_COUNT).join(", "),
        cardCount: String(cardIds.size),
      },
    })
  })
}

export async function sendUpiChangeAlerts(
  dependencies: Dependencies,
): Promise<void> {
  const { pool, clock, logger } = dependencies
  for (const recipient of await listDueAlertRecipients(pool, clock.now())) {
    try {
      await sendUpiChangeSms(dependencies, recipient)
    } catch (error) {
      logger.error({ err: error }, "UPI change SMS postponed")
      await postponeUpiChangeAlerts(pool, recipient.ownerId, clock.now())
    }
  }
}
