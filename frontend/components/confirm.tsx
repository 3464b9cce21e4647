import { useCallback, useId, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { Button } from "./button"
import { DialogPanel } from "./dialog"
import { useOverlayStore } from "./overlay-host"

type Confirmation = {
  title: string
  /** Names the consequence. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** Shown between the message and the buttons. */
  content?: ReactNode
}

/** Returns a function that asks in a dialog and resolves to the answer. */
export function useConfirm() {
  const { t } = useTranslation()
  const store = useOverlayStore()
  const id = useId()

  return useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => {
        const { entries, setEntry, removeEntry } = store.getState()
        const submitAnswer = (isConfirmed: boolean) => {
          removeEntry(id)
          resolve(isConfirmed)
        }
        const handleCancel = () => submitAnswer(false)

        // A double press asks twice, and only the second call may proceed.
        entries.get(id)?.onRequestClose()
        Keyboard.dismiss()
        setEntry(id, {
          isHidden: false,
          onRequestClose: handleCancel,
          element: (
            <DialogPanel
              title={confirmation.title}
              message={confirmation.message}
              onClose={handleCancel}
            >
              {confirmation.content && (
                <View className="mb-2 gap-2">{confirmation.content}</View>
              )}
              <Button
                label={confirmation.confirmLabel}
                variant={confirmation.isDestructive ? "danger" : "primary"}
                onPress={() => submitAnswer(true)}
              />
              <Button
                label={confirmation.cancelLabel ?? t("common.cancel")}
                variant="secondary"
                onPress={handleCancel}
              />
            </DialogPanel>
          ),
        })
      }),
    [id, store, t],
  )
}
