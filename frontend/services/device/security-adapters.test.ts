import * as LocalAuthentication from "expo-local-authentication"
import * as ScreenCapture from "expo-screen-capture"
import { openAuthSessionAsync } from "expo-web-browser"
import { createHash } from "node:crypto"
import { Platform } from "react-native"
import { createBiometricsAdapter } from "./biometrics"
import { createScreenPrivacyAdapter } from "./screen-privacy"
import { createSignInBrowserAdapter } from "./sign-in-browser"

jest.mock("expo-screen-capture")
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}))
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto")
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  }
})

describe("sign-in browser", () => {
  const provider = {
    authorizationEndpoint: "https://id.example/authorize",
    clientId: "tapsetu",
    scopes: ["openid"],
    redirectUri: "https://api.tapsetu.test/auth/callback",
  }

  async function authorize(callbackParameters = { code: "code-1" }) {
    let query
    openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
      query = Object.fromEntries(new URL(url).searchParams)
      const parameters = { state: query.state, ...callbackParameters }
      return {
        type: "success",
        url: `${returnUrl}?${new URLSearchParams(parameters)}`,
      }
    })
    const result = await createSignInBrowserAdapter().authorize(provider)
    return { result, query }
  }

  it("returns the code with the nonce that it sent", async () => {
    const { result, query } = await authorize()

    expect(result).toMatchObject({ code: "code-1", nonce: query.nonce })
  })

  it("returns the verifier of the challenge that it sent", async () => {
    const { result, query } = await authorize()

    expect(query.code_challenge).toBe(
      createHash("sha256").update(result.codeVerifier).digest("base64url"),
    )
  })

  it("redirects to the server and waits for the app's scheme", async () => {
    const { query } = await authorize()

    expect(query.redirect_uri).toBe(provider.redirectUri)
    expect(openAuthSessionAsync.mock.lastCall[1]).toBe(
      "tapsetu://auth/callback",
    )
  })

  it.each([
    [{ code: "code-1", state: "forged" }, "failed"],
    [{ error: "server_error" }, "failed"],
    [{}, "failed"],
    [{ error: "access_denied" }, "cancelled"],
  ])("maps the callback %j to %s", async (parameters, status) => {
    expect((await authorize(parameters)).result).toEqual({ status })
  })

  it.each(["cancel", "dismiss"])("maps %s to cancelled", async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type })

    expect(await createSignInBrowserAdapter().authorize(provider)).toEqual({
      status: "cancelled",
    })
  })

  it("fails on a phone without a browser", async () => {
    openAuthSessionAsync.mockRejectedValue(new Error("No matching activity"))

    expect(await createSignInBrowserAdapter().authorize(provider)).toEqual({
      status: "failed",
    })
  })
})

describe("biometrics", () => {
  const { getEnrolledLevel, authenticate } = createBiometricsAdapter()

  it.each([
    [0, "none"],
    [1, "passcode"],
    [2, "biometric"],
    [3, "biometric"],
  ])("maps security level %i to %s", async (level, expected) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level)

    expect(await getEnrolledLevel()).toBe(expected)
  })

  it.each([
    [{ success: true }, "success"],
    [{ success: false, error: "user_cancel" }, "cancelled"],
    [{ success: false, error: "system_cancel" }, "cancelled"],
    [{ success: false, error: "lockout" }, "locked_out"],
    [{ success: false, error: "passcode_not_set" }, "not_enrolled"],
    [{ success: false, error: "unknown: -1004" }, "failed"],
  ])("maps the result %j to %s", async (result, expected) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue(result)

    expect(await authenticate("Unlock")).toBe(expected)
  })

  it("maps a rejection to failed", async () => {
    LocalAuthentication.authenticateAsync.mockRejectedValue(new Error("Busy"))

    expect(await authenticate("Unlock")).toBe("failed")
  })
})

describe("screen privacy", () => {
  it.each(
    Platform.select({
      ios: [
        [true, "enableAppSwitcherProtectionAsync"],
        [false, "disableAppSwitcherProtectionAsync"],
      ],
      android: [
        [true, "preventScreenCaptureAsync"],
        [false, "allowScreenCaptureAsync"],
      ],
    }),
  )("setEnabled(%s) calls %s", async (isEnabled, functionName) => {
    await createScreenPrivacyAdapter().setEnabled(isEnabled)

    expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1)
  })
})
