import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { useConfirmedDiscard } from "@/components/discard-guard"
import { unwrapRuleResult } from "@/lib/forms"
import type { Card } from "@/services/api/cards"
import { CardNameField, normalizeCardName } from "../cards/card-name-field"
import { useCardEdits } from "../cards/use-card-edits"

type RenameSheetProps = { card: Card; onClose: () => void }

export function RenameSheet({ card, onClose }: RenameSheetProps) {
  const { t } = useTranslation()
  const { renameCard } = useCardEdits()
  const form = useForm({ defaultValues: { name: card.name } })
  const { isDirty, isSubmitting } = form.formState

  const save = form.handleSubmit((values) => {
    const name = unwrapRuleResult(normalizeCardName(values.name))
    if (name !== card.name) renameCard(card, name)
    onClose()
  })

  const requestClose = useConfirmedDiscard(isDirty, onClose)

  return (
    <BottomSheet
      isVisible
      onClose={requestClose}
      title={t("cardDetail.renameTitle")}
      footer={
        <Button label={t("common.save")} onPress={save} isBusy={isSubmitting} />
      }
    >
      <FormProvider {...form}>
        <CardNameField autoFocus onSubmitEditing={save} />
      </FormProvider>
    </BottomSheet>
  )
}
