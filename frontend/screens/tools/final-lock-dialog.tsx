import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { Dialog } from "@/components/dialog"
import { SelectionMark } from "@/components/selection-mark"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"

type FinalLockDialogProps = { onConfirm: () => void; onCancel: () => void }

/** Needs a tick, so that a double press cannot pass both confirmations. */
export function FinalLockDialog({ onConfirm, onCancel }: FinalLockDialogProps) {
  const { t } = useTranslation()
  const [isAcknowledged, setIsAcknowledged] = useState(false)

  return (
    <Dialog
      isVisible
      title={t("tools.lock.secondConfirmation.title")}
      message={t("tools.lock.secondConfirmation.message")}
      onClose={onCancel}
    >
      <Touchable
        role="checkbox"
        aria-checked={isAcknowledged}
        aria-label={t("tools.lock.secondConfirmation.acknowledge")}
        className="mb-1 min-h-11 flex-row items-center gap-3"
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      >
        <SelectionMark role="checkbox" isSelected={isAcknowledged} />
        <Text weight="semibold" className="flex-1">
          {t("tools.lock.secondConfirmation.acknowledge")}
        </Text>
      </Touchable>
      <Button
        label={t("tools.lock.secondConfirmation.action")}
        variant="danger"
        isDisabled={!isAcknowledged}
        onPress={onConfirm}
      />
      <Button
        label={t("common.cancel")}
        variant="secondary"
        onPress={onCancel}
      />
    </Dialog>
  )
}
