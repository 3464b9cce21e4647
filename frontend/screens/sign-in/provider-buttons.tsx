import { DELETION_DELAY_DAYS } from "@rules/account-limits"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import type { IconName } from "@/components/icon"
import { Notice } from "@/components/notice"
import { Skeleton } from "@/components/skeleton"
import { getErrorMessage } from "@/services/api/error-message"
import {
  useAuthProviders,
  useSessionEndReason,
  useSignIn,
} from "@/services/api/sign-in"

const ICONS_BY_PROVIDER_NAME: Record<string, IconName> = {
  Apple: "logo-apple",
  Google: "logo-google",
  Microsoft: "logo-microsoft",
}

function SessionEndNotice() {
  const { t } = useTranslation()
  const endReason = useSessionEndReason()
  if (endReason !== "expired" && endReason !== "deleted") return null
  return (
    <Notice
      message={t(`signIn.sessionEnded.${endReason}`, {
        dayCount: DELETION_DELAY_DAYS,
      })}
    />
  )
}

export function ProviderButtons() {
  const { t } = useTranslation()
  const providers = useAuthProviders()
  const signIn = useSignIn()

  if (!providers.data) {
    return providers.error ? (
      <View className="gap-3">
        <Notice tone="warning" message={getErrorMessage(providers.error, t)} />
        <Button label={t("common.retry")} onPress={() => providers.refetch()} />
      </View>
    ) : (
      <Skeleton className="h-[50px] rounded-control" />
    )
  }

  return (
    <View className="gap-3">
      {signIn.isIdle && <SessionEndNotice />}
      {signIn.error && (
        <Notice tone="danger" message={getErrorMessage(signIn.error, t)} />
      )}
      {signIn.data === "failed" && (
        <Notice tone="danger" message={t("errors.sign_in_failed")} />
      )}
      {providers.data.map((provider, index) => (
        <Button
          key={provider.id}
          variant={index === 0 ? "primary" : "secondary"}
          icon={ICONS_BY_PROVIDER_NAME[provider.name] ?? "log-in-outline"}
          label={t("signIn.continueWith", { provider: provider.name })}
          isBusy={signIn.isPending && signIn.variables.id === provider.id}
          isDisabled={signIn.isPending && signIn.variables.id !== provider.id}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </View>
  )
}
