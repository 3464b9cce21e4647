import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useDataContext } from "@/services/api/data-context"
import {
  useHasUnstoredEdits,
  useRejectedEdits,
} from "@/services/sync/edit-status"

import { BottomSheet } from "./bottom-sheet"
import { Button } from "./button"
import { Icon } from "./icon"
import { RejectedEditSummary } from "./rejected-edit-summary"
import { Text } from "./text"
import { useToast } from "./toast"
import { Touchable } from "./touchable"

/** Replaces the "Saved" toast that the rejected edit may still be showing. */
function useRejectionToast() {
  const { t } = useTranslation()
  const toast = useToast()
  const { store } = useDataContext().scope.editQueue

  useFocusEffect(
    useCallback(
      () =>
        store.subscribe(({ rejectedEdits }, previousState) => {
          if (rejectedEdits.length > previousState.rejectedEdits.length) {
            toast.showError(t("rejectedEdits.toast"))
          }
        }),
      [store, t, toast],
    ),
  )
}

/** Stays on every screen until the owner has read what was not applied. */
export function RejectedEditsNotice() {
  const { t } = useTranslation()
  const { rejectedEdits, dismissRejectedEdits } = useRejectedEdits()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const hasUnstoredEdits = useHasUnstoredEdits()
  useRejectionToast()

  if (hasUnstoredEdits) {
    return (
      <View role="alert" className="bg-danger-tint px-4 py-2">
        <Text variant="label" color="danger">
          {t("rejectedEdits.storageFull")}
        </Text>
      </View>
    )
  }
  if (rejectedEdits.length === 0) return null

  const title = t("rejectedEdits.title", { count: rejectedEdits.length })

  function dismissNotice() {
    setIsSheetVisible(false)
    dismissRejectedEdits()
  }

  return (
    <View aria-live="polite">
      <Touchable
        className="min-h-11 flex-row items-center gap-2 bg-danger-tint px-4 py-2"
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon name="alert-circle" size={18} color="danger" />
        <Text variant="label" color="danger" className="flex-1">
          {title}
        </Text>
        <Icon name="chevron-forward" size={16} color="danger" />
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        footer={
          <Button label={t("rejectedEdits.dismiss")} onPress={dismissNotice} />
        }
      >
        {rejectedEdits.map((edit) => (
          <RejectedEditSummary key={edit.id} edit={edit} />
        ))}
      </BottomSheet>
    </View>
  )
}
