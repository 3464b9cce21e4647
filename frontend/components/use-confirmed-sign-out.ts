import { useTranslation } from "react-i18next"
import { useSignOut, useSignOutEverywhere } from "@/services/api/account"
import { getErrorMessage } from "@/services/api/error-message"
import { usePendingEditCount } from "@/services/sync/edit-status"
import { useConfirm } from "./confirm"
import { useToast } from "./toast"

/** Signs out after a confirmation that warns of edits that would be lost. */
export function useConfirmedSignOut(scope: "thisPhone" | "everywhere") {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const toast = useToast()
  const pendingEditCount = usePendingEditCount()
  const mutation = {
    thisPhone: useSignOut(),
    everywhere: useSignOutEverywhere(),
  }[scope]

  async function signOut() {
    const isConfirmed = await confirm({
      title: t(`signOut.${scope}.title`),
      message:
        pendingEditCount > 0
          ? t("signOut.pendingEdits", { count: pendingEditCount })
          : t(`signOut.${scope}.message`),
      confirmLabel: t(`signOut.${scope}.action`),
      isDestructive: true,
    })
    if (!isConfirmed) return

    mutation.mutate(undefined, {
      onError: (error) => toast.showError(getErrorMessage(error, t)),
    })
  }

  return { signOut, isSigningOut: mutation.isPending }
}
