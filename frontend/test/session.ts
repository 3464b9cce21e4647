import type { Adapters } from "@/services/device/adapters"
import type { User } from "@/services/session/session"
import { writeStoredSession } from "@/services/session/stored-session"

const DAY_SECONDS = 24 * 60 * 60

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: "user-1",
    authSubject: "asha",
    displayName: "Asha Kulkarni",
    email: "asha@example.in",
    phone: "+919876543210",
    phoneVerifiedAt: "2026-10-01T04:30:00.000Z",
    appLock: false,
    notifPrefs: {
      tapsDigest: true,
      newEnquiry: true,
      orderUpdates: true,
      membershipReminders: true,
      supportReplies: true,
    },
    language: "en",
    deletionRequestedAt: null,
    createdAt: "2026-10-01T04:30:00.000Z",
    publicBaseUrl: "https://tapsetu.test",
    ...overrides,
  }
}

/** An unsigned JWT with a lifetime of 30 days. */
export function buildToken({ subject = "user-1", ageDays = 0 } = {}): string {
  const iat = Math.floor(Date.now() / 1000) - ageDays * DAY_SECONDS
  const claims = { sub: subject, iat, exp: iat + 30 * DAY_SECONDS }
  const payload = Buffer.from(JSON.stringify(claims)).toString("base64url")
  return `header.${payload}.signature`
}

export function storeTestSession(
  adapters: Pick<Adapters, "secureStorage" | "fileStorage">,
  user = buildUser(),
  token = buildToken({ subject: user.id }),
): Promise<void> {
  return writeStoredSession(adapters, { token, user })
}
