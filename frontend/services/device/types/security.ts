export type SignInProvider = {
  authorizationEndpoint: string
  clientId: string
  scopes: string[]
  /** The server's callback, which relays to `tapsetu://auth/callback`. */
  redirectUri: string
}

export type SignInResult =
  | { status: "success"; code: string; codeVerifier: string; nonce: string }
  | { status: "cancelled" | "failed" }

export type SignInBrowserAdapter = {
  /** Runs the authorization code flow with PKCE and a nonce. Never rejects. */
  authorize: (provider: SignInProvider) => Promise<SignInResult>
}

/** The strongest method that is enrolled on the device. */
export type EnrolledLevel = "none" | "passcode" | "biometric"

export type AuthenticationResult =
  "success" | "cancelled" | "failed" | "locked_out" | "not_enrolled"

export type BiometricsAdapter = {
  getEnrolledLevel: () => Promise<EnrolledLevel>
  /** Falls back to the passcode. Screens use `useDeviceConfirmation` instead. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>
}

export type ScreenPrivacyAdapter = {
  /** Hides the app's content in the system's app switcher. */
  setEnabled: (isEnabled: boolean) => Promise<void>
}
