import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"
import { useConfirm } from "./confirm"

/** Returns a function that asks whether to discard a changed form. */
function useConfirmDiscard() {
  const { t } = useTranslation()
  const confirm = useConfirm()

  return () =>
    confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    })
}

/** Returns a function that calls `discard`, and asks first while `isDirty`. */
export function useConfirmedDiscard(isDirty: boolean, discard: () => unknown) {
  const confirmDiscard = useConfirmDiscard()

  return async function requestDiscard() {
    if (!isDirty || (await confirmDiscard())) await discard()
  }
}

/** Asks before the screen closes while `isDirty`, until `allowLeave()`. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const isLeaveAllowed = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action)
    }
  })

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true
    },
  }
}
