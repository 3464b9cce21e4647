import { differenceInSeconds } from "date-fns/differenceInSeconds"
import { subSeconds } from "date-fns/subSeconds"
import type { Queryable } from "../lib/database.ts"
import { RateLimitError } from "../lib/errors.ts"
import { consumeRateLimit, type RateLimit } from "../lib/rate-limit.ts"
import {
  insertEnquiry,
  listSenderEnquiryTimes,
  lockSender,
  type NewEnquiry,
} from "../repositories/customer-enquiries.repository.ts"
import { createNotifications } from "../repositories/notifications.repository.ts"
import {
  MAX_ENQUIRIES_PER_IP_PER_HOUR,
  MAX_ENQUIRIES_PER_PHONE_PER_HOUR,
} from "../rules/enquiry-limits.ts"

const WINDOW_SECONDS = 3600

const IP_ADDRESS_LIMIT: RateLimit = {
  name: "enquiry-ip",
  maxCount: MAX_ENQUIRIES_PER_IP_PER_HOUR,
  windowSeconds: WINDOW_SECONDS,
}

// Counts stored enquiries in a sliding window. A fixed window would allow
// twice the limit around its boundary.
async function enforceSenderLimit(
  transaction: Queryable,
  enquiry: NewEnquiry,
  now: Date,
): Promise<void> {
  await lockSender(transaction, enquiry)
  const windowStart = subSeconds(now, WINDOW_SECONDS)
  const times = await listSenderEnquiryTimes(transaction, enquiry, windowStart)

  const limitingTime = times[MAX_ENQUIRIES_PER_PHONE_PER_HOUR - 1]
  if (limitingTime) {
    throw new RateLimitError(
      differenceInSeconds(limitingTime, windowStart, {
        roundingMethod: "ceil",
      }),
    )
  }
}

/** Stores an enquiry with its notification, and returns its access token. */
export async function submitEnquiry(
  transaction: Queryable,
  enquiry: NewEnquiry,
  { clientNetwork, now }: { clientNetwork: string; now: Date },
): Promise<string> {
  await enforceSenderLimit(transaction, enquiry, now)
  await consumeRateLimit(transaction, IP_ADDRESS_LIMIT, clientNetwork)

  const { id, accessToken } = await insertEnquiry(transaction, enquiry, now)
  const { ownerId, name: customerName, profileName } = enquiry
  await createNotifications(
    transaction,
    [
      {
        ownerId,
        type: "new_enquiry",
        subjectId: id,
        data: { customerName, profileName },
      },
    ],
    now,
  )
  return accessToken
}
