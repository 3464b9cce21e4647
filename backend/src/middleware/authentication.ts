import type { Request } from "express"
import type { Dependencies } from "../dependencies.ts"
import { ApiError, DeletionPendingError } from "../lib/errors.ts"
import type { Authentication } from "../lib/route.ts"
import { verifySessionToken } from "../services/session-token.ts"
import { findSessionUser } from "../repositories/sessions.repository.ts"

export async function authenticateRequest(
  { pool, config, clock }: Dependencies,
  request: Request,
  access: "account" | "owner",
): Promise<Authentication> {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1]
  const sessionId =
    token &&
    (await verifySessionToken(config.sessionSecret, token, clock.now()))
  const user = sessionId && (await findSessionUser(pool, sessionId))

  if (!sessionId || !user) {
    throw new ApiError(
      401,
      "unauthorized",
      "The bearer token is missing, invalid, expired or revoked",
    )
  }
  if (access === "owner" && !user.phoneVerifiedAt) {
    throw new ApiError(403, "phone_not_verified", "phoneVerifiedAt is null")
  }
  if (access === "owner" && user.deletionRequestedAt) {
    throw new DeletionPendingError()
  }
  return { user, sessionId }
}
