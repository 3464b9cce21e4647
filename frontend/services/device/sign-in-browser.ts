import { AuthRequest, Prompt } from "expo-auth-session"
import { randomUUID } from "expo-crypto"
import { openAuthSessionAsync } from "expo-web-browser"
import type {
  SignInBrowserAdapter,
  SignInProvider,
  SignInResult,
} from "./types/security"

const APP_CALLBACK_URL = "tapsetu://auth/callback"

export function createSignInBrowserAdapter(): SignInBrowserAdapter {
  return {
    authorize: (provider) =>
      authorize(provider).catch(() => ({ status: "failed" })),
  }
}

async function authorize(provider: SignInProvider): Promise<SignInResult> {
  const { authorizationEndpoint, clientId, scopes, redirectUri } = provider
  const nonce = randomUUID()
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri,
    usePKCE: true,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  })

  // `promptAsync` would wait for `redirectUri`, which is the server's relay.
  const browserResult = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    APP_CALLBACK_URL,
  )
  if (browserResult.type !== "success") return { status: "cancelled" }

  // The result is an error unless `state` matches the request's.
  const result = request.parseReturnUrl(browserResult.url)
  if (result.type === "error" && result.params.error === "access_denied") {
    return { status: "cancelled" }
  }
  const code = result.type === "success" ? result.params.code : undefined
  const { codeVerifier } = request
  if (!code || !codeVerifier) return { status: "failed" }
  return { status: "success", code, codeVerifier, nonce }
}
