import type {
  AuthenticationResult,
  BiometricsAdapter,
  EnrolledLevel,
  ScreenPrivacyAdapter,
  SignInBrowserAdapter,
  SignInResult,
} from "@/services/device/types/security"
import type { AppStatus } from "@/services/device/types/system"
import type { FakeAppState } from "./fake-system"

/** The dev backend takes the authorization code as the account's subject. */
export function createSignInSuccess(code: string): SignInResult {
  return {
    status: "success",
    code,
    codeVerifier: "fake-code-verifier-with-at-least-43-characters",
    nonce: "fake-nonce-value",
  }
}

export class FakeSignInBrowser implements SignInBrowserAdapter {
  result = createSignInSuccess("cafe")

  authorize = async () => this.result
}

export class FakeBiometrics implements BiometricsAdapter {
  enrolledLevel: EnrolledLevel = "biometric"
  result: AuthenticationResult = "success"
  /** iOS reports `inactive` during a prompt; Android can report `background`. */
  statusDuringPrompt: AppStatus = "inactive"
  readonly promptMessages: string[] = []
  /** Replace it to keep the prompt open until a promise resolves. */
  answerPrompt: (promptMessage: string) => Promise<AuthenticationResult> =
    async () => this.result

  constructor(private readonly appState: FakeAppState) {}

  getEnrolledLevel = async () => this.enrolledLevel

  authenticate = async (promptMessage: string) => {
    if (this.enrolledLevel === "none") return "not_enrolled"
    this.promptMessages.push(promptMessage)
    this.appState.setStatus(this.statusDuringPrompt)
    const result = await this.answerPrompt(promptMessage)
    this.appState.setStatus("active")
    return result
  }
}

export class FakeScreenPrivacy implements ScreenPrivacyAdapter {
  isEnabled = false

  setEnabled = async (isEnabled: boolean) => {
    this.isEnabled = isEnabled
  }
}
