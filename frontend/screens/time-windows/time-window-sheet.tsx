import type { TimeWindow } from "@rules/time-windows"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { useConfirmedDiscard } from "@/components/discard-guard"
import { Text } from "@/components/text"
import { useCurrentUser } from "@/services/api/account"
import type { Card } from "@/services/api/cards"
import { useCardEdits } from "../cards/use-card-edits"
import { DestinationFields } from "../destination/destination-fields"
import { hasTypedChanges } from "../destination/destination-form"
import { useChoiceErrorToast } from "../destination/use-choice-error-toast"
import { TimeRangeFields } from "./time-range-fields"
import {
  resolveTimeWindowForm,
  toTimeWindowFormValues,
  type TimeWindowFormValues,
} from "./time-window-form"
import { WeekdayPicker } from "./weekday-picker"

type TimeWindowSheetProps = {
  card: Card
  /** An index past the last time window adds one. */
  index: number
  onClose: () => void
}

export function TimeWindowSheet({
  card,
  index,
  onClose,
}: TimeWindowSheetProps) {
  const { t } = useTranslation()
  const { phone, publicBaseUrl } = useCurrentUser()
  const { changeDestinations } = useCardEdits()
  const confirm = useConfirm()
  const showChoiceError = useChoiceErrorToast()
  const timeWindow = card.timeWindows[index]
  const otherWindows = card.timeWindows.filter((other) => other !== timeWindow)

  const form = useForm<TimeWindowFormValues, unknown, TimeWindow[]>({
    defaultValues: toTimeWindowFormValues(timeWindow, otherWindows, phone),
    resolver: (values) =>
      resolveTimeWindowForm(values, otherWindows, publicBaseUrl),
  })
  const { dirtyFields, isSubmitting } = form.formState

  async function saveWindows(timeWindows: TimeWindow[], message: string) {
    if (await changeDestinations([card], { timeWindows }, message)) onClose()
  }

  const save = form.handleSubmit(
    (timeWindows) => saveWindows(timeWindows, t("timeWindows.saved")),
    showChoiceError,
  )

  async function removeWindow() {
    const isConfirmed = await confirm({
      title: t("timeWindows.removeTitle"),
      message: t("timeWindows.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    })
    if (isConfirmed) await saveWindows(otherWindows, t("timeWindows.removed"))
  }

  const requestClose = useConfirmedDiscard(
    hasTypedChanges(dirtyFields),
    onClose,
  )

  return (
    <BottomSheet
      isVisible
      onClose={requestClose}
      title={timeWindow ? t("timeWindows.editTitle") : t("timeWindows.add")}
      footer={
        <Button label={t("common.save")} onPress={save} isBusy={isSubmitting} />
      }
    >
      <FormProvider {...form}>
        <WeekdayPicker />
        <TimeRangeFields />
        <Text variant="section" className="mt-1">
          {t("timeWindows.question")}
        </Text>
        <DestinationFields />
      </FormProvider>
      {timeWindow && (
        <Button
          label={t("timeWindows.remove")}
          variant="dangerText"
          onPress={removeWindow}
        />
      )}
    </BottomSheet>
  )
}
