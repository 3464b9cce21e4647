import { createHash } from "node:crypto"
import { OAuth2Server } from "oauth2-mock-server"
import { afterEach, beforeEach, describe, expect, it } from "vitest"
import { setUpTestServer } from "../test/test-server.ts"
import { createOidcIdentityProvider } from "./oidc-identity-provider.ts"

const NONCE = "expected-nonce"
const CODE_VERIFIER = "v".repeat(43)
let oauthServer

beforeEach(async () => {
  oauthServer = new OAuth2Server()
  await oauthServer.issuer.keys.generate("RS256")
  await oauthServer.start(0, "127.0.0.1")
})
afterEach(() => oauthServer.listening && oauthServer.stop())

const server = setUpTestServer(({ logger }) => ({
  identityProviders: [
    createOidcIdentityProvider(
      {
        id: "primary",
        name: "Example",
        issuer: oauthServer.issuer.url,
        clientId: "tapsetu",
        clientSecret: "secret",
      },
      logger,
    ),
  ],
}))

/** Runs the code flow as the app does, and returns the session response. */
async function signIn(claims = {}) {
  oauthServer.service.on("beforeTokenSigning", ({ payload }) =>
    Object.assign(payload, claims),
  )
  const [provider] = (await server.api.get("/auth/providers")).body.items
  const query = new URLSearchParams({
    response_type: "code",
    client_id: provider.clientId,
    redirect_uri: provider.redirectUri,
    scope: provider.scopes.join(" "),
    nonce: NONCE,
    code_challenge: createHash("sha256")
      .update(CODE_VERIFIER)
      .digest("base64url"),
    code_challenge_method: "S256",
  })
  const redirect = await fetch(`${provider.authorizationEndpoint}?${query}`, {
    redirect: "manual",
  })
  const code = new URL(redirect.headers.get("location")).searchParams.get(
    "code",
  )

  return server.api.post("/auth/session").send({
    providerId: provider.id,
    code,
    codeVerifier: CODE_VERIFIER,
    nonce: NONCE,
  })
}

describe("OpenID Connect sign-in", () => {
  it("creates the account from the ID token's claims", async () => {
    const response = await signIn({
      sub: "42",
      name: "आशा",
      email: "asha@example.in",
    })

    expect(response.body.user).toMatchObject({
      authSubject: "42",
      displayName: "आशा",
      email: "asha@example.in",
    })
  })

  it("keeps two subjects with one email address apart", async () => {
    const first = await signIn({ sub: "1", email: "shop@example.in" })

    const second = await signIn({ sub: "2", email: "shop@example.in" })

    expect(second.body.user.id).not.toBe(first.body.user.id)
  })

  it("sends the PKCE verifier to the token endpoint", async () => {
    let tokenRequestBody
    oauthServer.service.on("beforeResponse", (_response, request) => {
      tokenRequestBody = request.body
    })

    await signIn()

    expect(tokenRequestBody.code_verifier).toBe(CODE_VERIFIER)
  })

  it.each([
    ["audience", { aud: "other-client" }],
    ["issuer", { iss: "https://other.example" }],
    ["nonce", { nonce: "other-nonce" }],
    ["expiry", { exp: 1_000_000 }],
  ])("rejects an ID token with a wrong %s", async (_name, claims) => {
    expect((await signIn(claims)).body.code).toBe("sign_in_failed")
  })

  it("rejects an ID token with a wrong signature", async () => {
    oauthServer.service.on("beforeResponse", ({ body }) => {
      const [header, payload] = body.id_token.split(".")
      body.id_token = `${header}.${payload}.${body.access_token.split(".")[2]}`
    })

    expect((await signIn()).body.code).toBe("sign_in_failed")
  })

  it.each([
    [400, "invalid_grant", "sign_in_failed"],
    [503, "temporarily_unavailable", "provider_unavailable"],
  ])(
    "maps token endpoint status %i (%s) to %s",
    async (statusCode, error, expectedCode) => {
      oauthServer.service.on("beforeResponse", (response) =>
        Object.assign(response, { statusCode, body: { error } }),
      )

      expect((await signIn()).body.code).toBe(expectedCode)
    },
  )

  it("returns 502 when the provider is unreachable", async () => {
    await oauthServer.stop()

    expect((await server.api.get("/auth/providers")).status).toBe(502)
  })
})
