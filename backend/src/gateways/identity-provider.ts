/** A person is identified by issuer and subject, never by email address. */
export type Identity = {
  issuer: string
  subject: string
  displayName: string
  email: string
}

export type AuthorizationGrant = {
  code: string
  codeVerifier: string
  nonce: string
  redirectUri: string
}

export type IdentityProvider = {
  id: string
  name: string
  clientId: string
  getAuthorizationEndpoint: () => Promise<string>
  /** Returns undefined if the code or its ID token is rejected. */
  exchangeCode: (grant: AuthorizationGrant) => Promise<Identity | undefined>
}
