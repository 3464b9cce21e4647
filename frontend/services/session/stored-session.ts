import type { Adapters } from "@/services/device/adapters"

import type { Session, User } from "./session"

type SessionStorage = Pick<Adapters, "secureStorage" | "fileStorage">

const TOKEN_KEY = "session-token"
const USER_KEY = "session-user"

// A session needs both parts. The iOS keychain survives a reinstall and files
// do not, so a new installation never resumes an old session.
export async function readStoredSession({
  secureStorage,
  fileStorage,
}: SessionStorage): Promise<Session | null> {
  const [token, userJson] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    fileStorage.getItem(USER_KEY),
  ])
  if (!token || !userJson) return null
  return { token, user: JSON.parse(userJson) as User }
}

export async function writeStoredSession(
  { secureStorage, fileStorage }: SessionStorage,
  { token, user }: Partial<Session>,
): Promise<void> {
  if (token) await secureStorage.setItem(TOKEN_KEY, token)
  if (user) await fileStorage.setItem(USER_KEY, JSON.stringify(user))
}

export async function removeStoredSession({
  secureStorage,
  fileStorage,
}: SessionStorage): Promise<void> {
  await fileStorage.removeItem(USER_KEY)
  await secureStorage.removeItem(TOKEN_KEY)
}
