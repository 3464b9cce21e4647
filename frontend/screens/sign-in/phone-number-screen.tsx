import { normalizePhoneNumber } from "@rules/phone-number"
import { RESEND_INTERVAL_SECONDS } from "@rules/verification-code"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { FormField } from "@/components/form-field"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import { unwrapRuleResult } from "@/lib/forms"
import { useSignOut } from "@/services/api/account"
import { getErrorMessage } from "@/services/api/error-message"
import { ApiError } from "@/services/api/errors"
import { useSendVerificationCode } from "@/services/api/sign-in"

import type { SignInScreenProps } from "./sign-in-routes"
import { StepIntroduction } from "./step-introduction"

export function PhoneNumberScreen({
  navigation,
}: SignInScreenProps<"PhoneNumber">) {
  const { t } = useTranslation()
  const sendCode = useSendVerificationCode()
  const signOut = useSignOut()
  const [lastRecipient, setLastRecipient] = useState<string>()
  const { control, handleSubmit } = useForm({ defaultValues: { phone: "" } })

  function openCodeScreen(phone: string, resendAfterSeconds: number) {
    setLastRecipient(phone)
    sendCode.reset()
    navigation.navigate("VerificationCode", { phone, resendAfterSeconds })
  }

  const submitPhone = handleSubmit((values) => {
    if (sendCode.isPending) return
    const phone = unwrapRuleResult(normalizePhoneNumber(values.phone))
    sendCode.mutate(phone, {
      onSuccess: (result) => openCodeScreen(phone, result.resendAfterSeconds),
      onError: (error) => {
        // The code that was just sent to this number is still valid.
        if (
          error instanceof ApiError &&
          error.code === "resend_too_soon" &&
          phone === lastRecipient
        ) {
          const { retryAfterSeconds = RESEND_INTERVAL_SECONDS } = error
          openCodeScreen(phone, retryAfterSeconds)
        }
      },
    })
  })

  return (
    <Screen
      title={t("signIn.phone.screenTitle")}
      footer={
        <Button
          label={t("signIn.phone.sendCode")}
          isBusy={sendCode.isPending}
          onPress={submitPhone}
        />
      }
    >
      <StepIntroduction
        icon="phone-portrait-outline"
        title={t("signIn.phone.title")}
        message={t("signIn.phone.message")}
      />
      <FormField
        control={control}
        name="phone"
        rule={normalizePhoneNumber}
        label={t("signIn.phone.label")}
        hint={t("signIn.phone.hint")}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitPhone}
      />
      {sendCode.error && (
        <Notice tone="danger" message={getErrorMessage(sendCode.error, t)} />
      )}
      <Button
        variant="text"
        size="small"
        label={t("signIn.useAnotherAccount")}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  )
}
