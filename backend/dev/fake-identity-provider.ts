import type {
  Identity,
  IdentityProvider,
} from "../src/gateways/identity-provider.ts"
import { TEST_LOGINS } from "./test-logins.ts"

export function createDevIdentity(subject: string): Identity {
  const login = TEST_LOGINS.find((candidate) => candidate.subject === subject)
  return {
    issuer: "dev",
    subject,
    displayName: login?.displayName ?? subject,
    email: `${subject}@example.in`,
  }
}

/** Accepts any authorization code, and takes it as the account's subject. */
export function createFakeIdentityProvider(
  publicBaseUrl: string,
): IdentityProvider {
  return {
    id: "dev",
    name: "Test login",
    clientId: "tapsetu-dev",
    getAuthorizationEndpoint: async () => `${publicBaseUrl}/dev/authorize`,
    exchangeCode: async ({ code }) => createDevIdentity(code),
  }
}
