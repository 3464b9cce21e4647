import { useTranslation } from "react-i18next"
import { SwitchRow } from "@/components/switch-row"
import { useToast } from "@/components/toast"
import { useDeviceConfirmation } from "@/components/use-device-confirmation"
import { useForegroundValue } from "@/components/use-foreground-value"
import { useAdapters } from "@/providers/adapters-provider"
import { useUpdatePreferences } from "@/services/api/account"
import { useAccountStorage } from "@/services/api/data-context"
import { saveAppLockSetting } from "@/services/session/app-lock-setting"
import { useAppLock } from "@/store/app-lock-store"

export function AppLockRow() {
  const { t } = useTranslation()
  const { biometrics } = useAdapters()
  const storage = useAccountStorage()
  const toast = useToast()
  const confirmWithDevice = useDeviceConfirmation()
  const updatePreferences = useUpdatePreferences()
  const { isEnabled, setEnabled } = useAppLock((state) => state)
  const [enrolledLevel] = useForegroundValue(biometrics.getEnrolledLevel)
  // A lock that is already on can always be turned off.
  const isAvailable = isEnabled || enrolledLevel === "biometric"
  const needsEnrolment = enrolledLevel !== undefined && !isAvailable

  async function changeSetting(shouldEnable: boolean) {
    const change = shouldEnable ? "enable" : "disable"
    if (!(await confirmWithDevice(t(`appLock.prompts.${change}`)))) return

    try {
      await saveAppLockSetting(storage, shouldEnable)
    } catch {
      toast.showError(t("appLock.setting.saveFailed"))
      return
    }
    setEnabled(shouldEnable)
    toast.showSuccess(t(`appLock.setting.${change}d`))
    // The account's copy only seeds a sign-in on another phone, so
    // it may fail offline.
    updatePreferences.mutate({ appLock: shouldEnable })
  }

  return (
    <SwitchRow
      icon="finger-print"
      title={t("appLock.setting.title")}
      subtitle={t(
        needsEnrolment
          ? "appLock.setting.notEnrolled"
          : "appLock.setting.description",
      )}
      value={isEnabled}
      isDisabled={!isAvailable}
      onValueChange={(shouldEnable) => void changeSetting(shouldEnable)}
    />
  )
}
