import { createHmac, randomInt } from "node:crypto"
import { differenceInSeconds } from "date-fns/differenceInSeconds"
import { subMinutes } from "date-fns/subMinutes"
import { subSeconds } from "date-fns/subSeconds"
import { withTransaction, type Queryable } from "../lib/database.ts"
import { ApiError, RateLimitError } from "../lib/errors.ts"
import { consumeRateLimit, refundRateLimit } from "../lib/rate-limit.ts"
import type { OwnerContext } from "../lib/route.ts"
import {
  deletePhoneVerification,
  findPendingPhone,
  upsertPhoneVerification,
  type PhoneVerification,
} from "../repositories/phone-verifications.repository.ts"
import { setVerifiedPhone } from "../repositories/users.repository.ts"
import {
  RESEND_INTERVAL_SECONDS,
  VERIFICATION_CODE_LENGTH,
} from "../rules/verification-code.ts"
import type { Account, User } from "../schemas/account.schemas.ts"
import { serializeUser } from "./account.controller.ts"

const CODE_LIFETIME_MINUTES = 10

// Each limit applies to the account and, separately, to the phone number.
const SEND_LIMIT = { name: "code_send", maxCount: 5, windowSeconds: 3600 }
const ATTEMPT_LIMIT = { name: "code_attempt", maxCount: 5, windowSeconds: 900 }

function generateCode(): string {
  return String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    "0",
  )
}

// Keyed, because a plain hash of six digits is reversed by enumeration.
function hashCode(secret: string, phone: string, code: string): string {
  return createHmac("sha256", secret).update(`${phone}:${code}`).digest("hex")
}

// The verified number receives UPI change alerts, so a stolen session must not
// be able to replace it.
function assertPhoneUnverified(user: Account): void {
  if (user.phoneVerifiedAt) {
    throw new ApiError(409, "phone_already_verified", "phoneVerifiedAt is set")
  }
}

async function storeCode(
  transaction: Queryable,
  verification: PhoneVerification,
): Promise<void> {
  const { isStored, sentAt } = await upsertPhoneVerification(
    transaction,
    verification,
    subSeconds(verification.sentAt, RESEND_INTERVAL_SECONDS),
  )
  if (!isStored) {
    const elapsedSeconds = differenceInSeconds(verification.sentAt, sentAt)
    throw new RateLimitError(
      RESEND_INTERVAL_SECONDS - elapsedSeconds,
      "resend_too_soon",
    )
  }
  await consumeRateLimit(transaction, SEND_LIMIT, verification.ownerId)
  await consumeRateLimit(transaction, SEND_LIMIT, verification.phone)
}

export async function startPhoneVerification({
  dependencies: { pool, config, clock, smsGateway, logger },
  user,
  body: { phone },
}: OwnerContext<{ body: { phone: string } }>) {
  assertPhoneUnverified(user)
  const code = generateCode()
  const codeHash = hashCode(config.sessionSecret, phone, code)
  await withTransaction(pool, (transaction) =>
    storeCode(transaction, {
      ownerId: user.id,
      phone,
      codeHash,
      sentAt: clock.now(),
    }),
  )

  try {
    await smsGateway.send({
      phone,
      template: "verification_code",
      variables: { code },
    })
  } catch (err) {
    logger.error({ err }, "verification SMS failed")
    await deletePhoneVerification(pool, user.id, codeHash)
    await refundRateLimit(pool, SEND_LIMIT, user.id)
    await refundRateLimit(pool, SEND_LIMIT, phone)
    throw new ApiError(502, "sms_failed", "SMS gateway rejected the message")
  }
  return { resendAfterSeconds: RESEND_INTERVAL_SECONDS }
}

export async function verifyPhone({
  database,
  dependencies: { config, clock },
  user,
  body: { code },
}: OwnerContext<{ body: { code: string } }>): Promise<User> {
  assertPhoneUnverified(user)
  const now = clock.now()
  const expiryCutoff = subMinutes(now, CODE_LIFETIME_MINUTES)
  const phone = await findPendingPhone(database, user.id, expiryCutoff)
  if (!phone) throw new ApiError(400, "code_expired", "No code is pending")

  await consumeRateLimit(database, ATTEMPT_LIMIT, user.id)
  await consumeRateLimit(database, ATTEMPT_LIMIT, phone)
  const codeHash = hashCode(config.sessionSecret, phone, code)
  if (!(await deletePhoneVerification(database, user.id, codeHash))) {
    throw new ApiError(400, "wrong_code", "code differs from the one sent")
  }
  const account = await setVerifiedPhone(database, user.id, phone, now)
  return serializeUser(account, config)
}
