import { addDays } from "date-fns/addDays"
import { errors, jwtVerify, SignJWT } from "jose"

const SESSION_LIFETIME_DAYS = 90
const ALGORITHM = "HS256"

type SessionClaims = { sessionId: string; userId: string; issuedAt: Date }

export function getSessionExpiry(issuedAt: Date): Date {
  return addDays(issuedAt, SESSION_LIFETIME_DAYS)
}

export function signSessionToken(
  secret: string,
  { sessionId, userId, issuedAt }: SessionClaims,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setJti(sessionId)
    .setSubject(userId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(getSessionExpiry(issuedAt))
    .sign(Buffer.from(secret))
}

/** Returns the session id, or undefined for an invalid or expired token. */
export async function verifySessionToken(
  secret: string,
  token: string,
  currentDate: Date,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secret), {
      algorithms: [ALGORITHM],
      currentDate,
    })
    return payload.jti
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined
    throw error
  }
}
