import { isSameDestination, type Destination } from "@rules/destination"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { useConfirmedDiscard } from "@/components/discard-guard"
import { Notice } from "@/components/notice"
import { useCurrentUser } from "@/services/api/account"
import type { Card } from "@/services/api/cards"
import { useCardEdits } from "../cards/use-card-edits"
import { DestinationFields } from "./destination-fields"
import {
  hasTypedChanges,
  toDestinationFormValues,
  validateDestinationForm,
  type DestinationFormValues,
} from "./destination-form"
import { useChoiceErrorToast } from "./use-choice-error-toast"

function findSharedDestination(cards: Card[]): Destination | undefined {
  const [firstCard] = cards
  return firstCard && cards.every((card) => isSameDestination(card, firstCard))
    ? firstCard
    : undefined
}

type DestinationSheetProps = {
  cards: Card[]
  onSaved?: () => void
  onClose: () => void
}

export function DestinationSheet({
  cards,
  onSaved,
  onClose,
}: DestinationSheetProps) {
  const { t } = useTranslation()
  const { phone, publicBaseUrl } = useCurrentUser()
  const { changeDestinations } = useCardEdits()
  const showChoiceError = useChoiceErrorToast()
  const form = useForm<DestinationFormValues, unknown, Destination>({
    defaultValues: toDestinationFormValues(findSharedDestination(cards), phone),
    resolver: (values) => {
      const { destination, errors } = validateDestinationForm(
        values,
        publicBaseUrl,
      )
      return destination
        ? { values: destination, errors: {} }
        : { values: {}, errors }
    },
  })
  const { dirtyFields, isSubmitting } = form.formState

  async function saveDestination(destination: Destination) {
    const changedCards = cards.filter(
      (card) => !isSameDestination(card, destination),
    )
    if (changedCards.length > 0) {
      const message = t("destination.changed", { count: changedCards.length })
      if (!(await changeDestinations(changedCards, destination, message)))
        return
    }
    onSaved?.()
    onClose()
  }
  const save = form.handleSubmit(saveDestination, showChoiceError)

  const requestClose = useConfirmedDiscard(
    hasTypedChanges(dirtyFields),
    onClose,
  )

  return (
    <BottomSheet
      isVisible
      onClose={requestClose}
      title={t("destination.question", { count: cards.length })}
      footer={
        <Button label={t("common.save")} onPress={save} isBusy={isSubmitting} />
      }
    >
      {/* The minimum height keeps the type tiles still as the fields change. */}
      <View className="min-h-[410px]">
        <FormProvider {...form}>
          <DestinationFields />
        </FormProvider>
      </View>
      {cards.some((card) => card.timeWindows.length > 0) && (
        <Notice
          icon="time-outline"
          message={t("destination.timeWindowsKept")}
        />
      )}
    </BottomSheet>
  )
}
