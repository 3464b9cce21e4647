import * as oidc from "openid-client"
import type { Logger } from "pino"
import { ApiError } from "../lib/errors.ts"
import { normalizeText } from "../rules/text.ts"
import { MAX_DISPLAY_NAME_LENGTH } from "../schemas/account.schemas.ts"
import type { IdentityProvider } from "./identity-provider.ts"

export type OidcConfig = {
  id: string
  name: string
  issuer: string
  clientId: string
  clientSecret: string
}

const REQUEST_TIMEOUT_SECONDS = 10
const MAX_EMAIL_LENGTH = 254
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"]
// openid-client's codes for a provider that did not answer properly.
const OUTAGE_ERROR_CODES = [
  "OAUTH_TIMEOUT",
  "OAUTH_RESPONSE_IS_NOT_CONFORM",
  "OAUTH_RESPONSE_IS_NOT_JSON",
]

function isRejection(error: unknown): boolean {
  return (
    error instanceof oidc.ResponseBodyError ||
    (error instanceof oidc.ClientError &&
      !OUTAGE_ERROR_CODES.includes(error.code ?? ""))
  )
}

function readTextClaim(claim: unknown, maxLength: number): string {
  if (typeof claim !== "string") return ""
  const result = normalizeText(claim.slice(0, maxLength), { maxLength })
  return result.ok ? result.value : ""
}

function discoverProvider({ issuer, clientId, clientSecret }: OidcConfig) {
  const issuerUrl = new URL(issuer)
  const isLoopback = LOOPBACK_HOSTNAMES.includes(issuerUrl.hostname)
  return oidc.discovery(issuerUrl, clientId, clientSecret, undefined, {
    timeout: REQUEST_TIMEOUT_SECONDS,
    // Without the first, openid-client does not verify ID token signatures.
    execute: [
      oidc.enableNonRepudiationChecks,
      ...(isLoopback ? [oidc.allowInsecureRequests] : []),
    ],
  })
}

export function createOidcIdentityProvider(
  config: OidcConfig,
  logger: Logger,
): IdentityProvider {
  let configuration: oidc.Configuration | undefined

  function throwUnavailable(err: unknown): never {
    logger.error({ err, providerId: config.id }, "identity provider failed")
    throw new ApiError(
      502,
      "provider_unavailable",
      `Identity provider ${config.id} is unavailable`,
    )
  }

  // Discovery waits for the first sign-in, so that a provider's outage cannot
  // stop the server from starting.
  async function getConfiguration() {
    configuration ??= await discoverProvider(config).catch(throwUnavailable)
    return configuration
  }

  return {
    id: config.id,
    name: config.name,
    clientId: config.clientId,

    async getAuthorizationEndpoint() {
      const metadata = (await getConfiguration()).serverMetadata()
      return (
        metadata.authorization_endpoint ??
        throwUnavailable(new Error("authorization_endpoint is missing"))
      )
    },

    async exchangeCode({ code, codeVerifier, nonce, redirectUri }) {
      const provider = await getConfiguration()
      // openid-client reads the grant from a callback URL, and requires `iss`
      // in it for providers that advertise RFC 9207.
      const iss = provider.serverMetadata().issuer
      const callbackUrl = new URL(
        `${redirectUri}?${new URLSearchParams({ code, iss })}`,
      )

      try {
        const tokens = await oidc.authorizationCodeGrant(
          provider,
          callbackUrl,
          {
            pkceCodeVerifier: codeVerifier,
            expectedNonce: nonce,
          },
        )
        const claims = tokens.claims()
        return (
          claims && {
            issuer: claims.iss,
            subject: claims.sub,
            displayName: readTextClaim(claims.name, MAX_DISPLAY_NAME_LENGTH),
            email: readTextClaim(claims.email, MAX_EMAIL_LENGTH),
          }
        )
      } catch (err) {
        if (!isRejection(err)) throwUnavailable(err)
        logger.warn({ err, providerId: config.id }, "sign-in rejected")
        return undefined
      }
    },
  }
}
