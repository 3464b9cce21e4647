import { formatPhoneNumber } from "@rules/phone-number"
import { normalizeVerificationCode } from "@rules/verification-code"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import { getErrorMessage } from "@/services/api/error-message"
import { ApiError } from "@/services/api/errors"
import { useSendVerificationCode, useVerifyPhone } from "@/services/api/sign-in"

import { CodeInput } from "./code-input"
import type { SignInScreenProps } from "./sign-in-routes"
import { StepIntroduction } from "./step-introduction"
import { useResendCountdown } from "./use-resend-countdown"

function isWrongCodeError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "wrong_code"
}

export function VerificationCodeScreen({
  navigation,
  route: { params },
}: SignInScreenProps<"VerificationCode">) {
  const { t } = useTranslation()
  const toast = useToast()
  const verifyPhone = useVerifyPhone()
  const sendCode = useSendVerificationCode()
  const [code, setCode] = useState("")
  const { remainingSeconds, restartCountdown } = useResendCountdown(
    params.resendAfterSeconds,
  )
  const error = verifyPhone.error ?? sendCode.error

  function submitCode(completeCode: string) {
    sendCode.reset()
    verifyPhone.mutate(completeCode, {
      onError: (verifyError) => {
        if (isWrongCodeError(verifyError)) setCode("")
      },
    })
  }

  function changeCode(newCode: string) {
    if (verifyPhone.isPending || newCode === code) return
    setCode(newCode)
    if (normalizeVerificationCode(newCode).ok) submitCode(newCode)
    else verifyPhone.reset()
  }

  function resendCode() {
    verifyPhone.reset()
    sendCode.mutate(params.phone, {
      onSuccess: ({ resendAfterSeconds }) => {
        setCode("")
        restartCountdown(resendAfterSeconds)
        toast.showSuccess(t("signIn.code.resent"))
      },
    })
  }

  return (
    <Screen
      title={t("signIn.phone.screenTitle")}
      footer={
        <Button
          label={t("signIn.code.verify")}
          isBusy={verifyPhone.isPending}
          isDisabled={!normalizeVerificationCode(code).ok}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepIntroduction
        icon="chatbubble-ellipses-outline"
        title={t("signIn.code.title")}
        message={t("signIn.code.message", {
          phone: `+91 ${formatPhoneNumber(params.phone)}`,
        })}
      />
      <CodeInput
        label={t("signIn.code.label")}
        value={code}
        hasError={isWrongCodeError(error)}
        onChange={changeCode}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      {remainingSeconds > 0 ? (
        <Text color="text-muted" isTabular className="py-3 text-center">
          {t("signIn.code.resendIn", { count: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="secondary"
          label={t("signIn.code.resend")}
          isBusy={sendCode.isPending}
          onPress={resendCode}
        />
      )}
      <Button
        variant="text"
        size="small"
        label={t("signIn.code.changeNumber")}
        onPress={navigation.goBack}
      />
    </Screen>
  )
}
