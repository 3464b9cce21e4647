import { useCallback, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Keyboard, Platform, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/components/button"
import { Illustration } from "@/components/illustration"
import { Notice } from "@/components/notice"
import { Text } from "@/components/text"
import { useAppStatus } from "@/components/use-app-status"
import { useConfirmedSignOut } from "@/components/use-confirmed-sign-out"
import { Wordmark } from "@/components/wordmark"
import type { AuthenticationResult } from "@/services/device/types/security"
import { useAppLock } from "@/store/app-lock-store"

export function LockScreen() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { unlock, result, isPrompting } = useUnlock()
  const { signOut, isSigningOut } = useConfirmedSignOut("thisPhone")
  const hasFailed = result && result !== "success" && result !== "cancelled"

  useEffect(() => {
    Keyboard.dismiss()
    if (Platform.OS !== "android") return
    // The back button would otherwise act on the hidden screens.
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        BackHandler.exitApp()
        return true
      },
    )
    return () => subscription.remove()
  }, [])

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4 pt-8">
        <View className="items-center">
          <Wordmark hasMark />
        </View>
        <View className="grow items-center justify-center gap-2 px-4">
          <Illustration name="lock" />
          <Text variant="heading" role="heading" className="mt-3 text-center">
            {t("appLock.title")}
          </Text>
          <Text color="text-muted" className="text-center">
            {t("appLock.message")}
          </Text>
        </View>
        {hasFailed ? (
          <Notice tone="danger" message={t(`appLock.failures.${result}`)} />
        ) : null}
        <Button
          label={t("appLock.unlock")}
          icon="finger-print"
          isBusy={isPrompting}
          onPress={unlock}
        />
        <Button
          label={t("signOut.thisPhone.action")}
          variant="text"
          isBusy={isSigningOut}
          onPress={() => void signOut()}
        />
      </ScrollView>
    </View>
  )
}

/** Prompts by itself once for each lock, as soon as the app is active. */
function useUnlock() {
  const { t } = useTranslation()
  const { authenticate, isPromptDue, isPrompting } = useAppLock(
    (state) => state,
  )
  const isActive = useAppStatus() === "active"
  const [result, setResult] = useState<AuthenticationResult>()

  const unlock = useCallback(() => {
    void authenticate(t("appLock.prompts.unlock")).then(setResult)
  }, [authenticate, t])

  useEffect(() => {
    if (isPromptDue && isActive) unlock()
  }, [isPromptDue, isActive, unlock])

  return { unlock, result, isPrompting }
}
