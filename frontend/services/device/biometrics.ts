import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from "expo-local-authentication"
import type { AuthenticationResult, BiometricsAdapter } from "./types/security"

const RESULT_BY_ERROR: Partial<
  Record<LocalAuthenticationError, AuthenticationResult>
> = {
  user_cancel: "cancelled",
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  lockout: "locked_out",
  not_enrolled: "not_enrolled",
  passcode_not_set: "not_enrolled",
}

export function createBiometricsAdapter(): BiometricsAdapter {
  return {
    async getEnrolledLevel() {
      const level = await getEnrolledLevelAsync()
      if (level === SecurityLevel.NONE) return "none"
      return level === SecurityLevel.SECRET ? "passcode" : "biometric"
    },
    authenticate: (promptMessage) =>
      authenticateAsync({ promptMessage, disableDeviceFallback: false }).then(
        (result) =>
          result.success
            ? "success"
            : (RESULT_BY_ERROR[result.error] ?? "failed"),
        () => "failed",
      ),
  }
}
