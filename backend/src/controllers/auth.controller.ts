import type { Dependencies } from "../dependencies.ts"
import { ApiError, ValidationError } from "../lib/errors.ts"
import type { OwnerContext, PublicContext } from "../lib/route.ts"
import {
  getSessionExpiry,
  signSessionToken,
} from "../services/session-token.ts"
import {
  deleteOwnerSessions,
  deleteSession,
  extendSession,
  insertSession,
} from "../repositories/sessions.repository.ts"
import { upsertUser } from "../repositories/users.repository.ts"
import type {
  AuthCallbackQuery,
  AuthProvider,
  Session,
  SessionRequest,
} from "../schemas/auth.schemas.ts"
import type { List } from "../schemas/common.schemas.ts"
import { serializeUser } from "./account.controller.ts"

const APP_CALLBACK_URL = "tapsetu://auth/callback"
const SCOPES = ["openid", "profile", "email"]

// Google does not redirect to a custom scheme, so providers redirect here.
function getRedirectUri({ config }: Dependencies): string {
  return `${config.publicBaseUrl}/auth/callback`
}

export async function listAuthProviders({
  dependencies,
}: PublicContext): Promise<List<AuthProvider>> {
  const items = await Promise.all(
    dependencies.identityProviders.map(async (provider) => ({
      id: provider.id,
      name: provider.name,
      authorizationEndpoint: await provider.getAuthorizationEndpoint(),
      clientId: provider.clientId,
      scopes: SCOPES,
      redirectUri: getRedirectUri(dependencies),
    })),
  )
  return { items, nextCursor: null }
}

export function relayAuthCallback({
  query,
  response,
}: PublicContext<{ query: AuthCallbackQuery }>): void {
  response.location(`${APP_CALLBACK_URL}?${new URLSearchParams(query)}`)
}

export async function createSession({
  database,
  dependencies,
  body: { providerId, ...grant },
}: PublicContext<{ body: SessionRequest }>): Promise<Session> {
  const { identityProviders, clock, config } = dependencies
  const provider = identityProviders.find(({ id }) => id === providerId)
  if (!provider) throw new ValidationError({ providerId: "invalid" })

  const identity = await provider.exchangeCode({
    ...grant,
    redirectUri: getRedirectUri(dependencies),
  })
  if (!identity) {
    throw new ApiError(401, "sign_in_failed", "code or ID token was rejected")
  }

  const user = await upsertUser(database, identity)
  const issuedAt = clock.now()
  const expiresAt = getSessionExpiry(issuedAt)
  const token = await signSessionToken(config.sessionSecret, {
    sessionId: await insertSession(database, user.id, expiresAt),
    userId: user.id,
    issuedAt,
  })
  return { token, user: serializeUser(user, config) }
}

export async function renewSession({
  database,
  dependencies: { clock, config },
  user,
  sessionId,
}: OwnerContext): Promise<{ token: string }> {
  const issuedAt = clock.now()
  await extendSession(database, sessionId, getSessionExpiry(issuedAt))
  const token = await signSessionToken(config.sessionSecret, {
    sessionId,
    userId: user.id,
    issuedAt,
  })
  return { token }
}

export function revokeSession({ database, sessionId }: OwnerContext) {
  return deleteSession(database, sessionId)
}

export function revokeAllSessions({ database, user }: OwnerContext) {
  return deleteOwnerSessions(database, user.id)
}
