import { useTranslation } from "react-i18next"
import { useAdapters } from "@/providers/adapters-provider"
import { useAppLock } from "@/store/app-lock-store"
import { useToast } from "./toast"

/**
 * Returns a function that asks for the device's biometric or passcode. It
 * resolves true on success, and at once on a device that has neither.
 */
export function useDeviceConfirmation() {
  const { t } = useTranslation()
  const { biometrics } = useAdapters()
  const authenticate = useAppLock((state) => state.authenticate)
  const toast = useToast()

  return async function confirmWithDevice(promptMessage: string) {
    if ((await biometrics.getEnrolledLevel()) === "none") return true

    const result = await authenticate(promptMessage)
    if (result !== "success" && result !== "cancelled") {
      toast.showError(t(`appLock.failures.${result}`))
    }
    return result === "success"
  }
}
