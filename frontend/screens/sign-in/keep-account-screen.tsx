import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/empty-state"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import { useSignOut } from "@/services/api/account"
import { getErrorMessage } from "@/services/api/error-message"
import { useRestoreAccount } from "@/services/api/sign-in"

export function KeepAccountScreen() {
  const { t } = useTranslation()
  const restoreAccount = useRestoreAccount()
  const signOut = useSignOut()

  return (
    <Screen title={t("signIn.keepAccount.screenTitle")}>
      {restoreAccount.error && (
        <Notice
          tone="danger"
          message={getErrorMessage(restoreAccount.error, t)}
        />
      )}
      <EmptyState
        illustration="profile"
        title={t("signIn.keepAccount.title")}
        message={t("signIn.keepAccount.message")}
        action={{
          label: t("signIn.keepAccount.keep"),
          isBusy: restoreAccount.isPending,
          onPress: () => restoreAccount.mutate(),
        }}
        secondaryAction={{
          label: t("signIn.keepAccount.continueDeletion"),
          onPress: () => signOut.mutate(),
        }}
      />
    </Screen>
  )
}
