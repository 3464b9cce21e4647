import { formatCardCode } from "@rules/card-code"
import { isSameDestination, type Destination } from "@rules/destination"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import {
  useConfirmedDiscard,
  useDiscardGuard,
} from "@/components/discard-guard"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import { Text } from "@/components/text"
import { useCurrentUser } from "@/services/api/account"
import {
  useCardActivation,
  type Card,
  type UnassignedCard,
} from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"
import { NetworkError } from "@/services/api/errors"
import { CardNameField } from "../cards/card-name-field"
import { useCardEdits } from "../cards/use-card-edits"
import { DestinationFields } from "../destination/destination-fields"
import {
  hasTypedChanges,
  toDestinationFormValues,
} from "../destination/destination-form"
import { useChoiceErrorToast } from "../destination/use-choice-error-toast"
import {
  resolveActivationForm,
  type ActivationFormValues,
  type CardSetup,
} from "./activation-form"

type SetupStepProps = {
  card: UnassignedCard
  initialName: string
  initialDestination?: Destination
  onActivated: (card: Card) => void
  onScanAgain: () => void
}

export function SetupStep({
  card,
  initialName,
  initialDestination,
  onActivated,
  onScanAgain,
}: SetupStepProps) {
  const { t } = useTranslation()
  const { phone, publicBaseUrl } = useCurrentUser()
  const activation = useCardActivation()
  const { changeDestinations } = useCardEdits()
  const showChoiceError = useChoiceErrorToast()
  const form = useForm<ActivationFormValues, unknown, CardSetup>({
    defaultValues: {
      ...toDestinationFormValues(initialDestination, phone),
      name: initialName,
    },
    resolver: (values) => resolveActivationForm(values, publicBaseUrl),
  })
  const isDirty = hasTypedChanges(form.formState.dirtyFields)
  useDiscardGuard(isDirty)

  // `savedCard` differs from `setup` when an attempt whose response was lost
  // activated the card, and the form was edited before the retry.
  async function completeActivation(savedCard: Card, setup: CardSetup) {
    const isSetupSaved =
      savedCard.name === setup.name && isSameDestination(savedCard, setup)
    if (
      isSetupSaved ||
      (await changeDestinations([savedCard], setup, t("cardDetail.updated")))
    ) {
      onActivated({ ...savedCard, ...setup })
    }
  }

  const activateCard = form.handleSubmit(
    (setup) =>
      activation.mutate(
        { ...setup, code: card.code },
        { onSuccess: (savedCard) => completeActivation(savedCard, setup) },
      ),
    showChoiceError,
  )

  const returnToScanner = useConfirmedDiscard(isDirty, onScanAgain)

  const { error } = activation
  const footer = (
    <>
      {error && (
        <Notice
          tone="danger"
          message={
            error instanceof NetworkError && error.code === "offline"
              ? t("activation.offline.title")
              : getErrorMessage(error, t)
          }
        />
      )}
      <Button
        label={t("cards.activate")}
        isBusy={activation.isPending || form.formState.isSubmitting}
        onPress={activateCard}
      />
    </>
  )

  return (
    <Screen
      title={t("activation.setupTitle")}
      onBack={returnToScanner}
      footer={footer}
    >
      <FormProvider {...form}>
        <ListGroup>
          <ListRow
            title={t(`cards.kinds.${card.kind}`)}
            titleAccessory={
              <Badge label={t("activation.ready")} tone="green" />
            }
            subtitle={formatCardCode(card.code)}
            icon={card.kind === "nfc_card" ? "card-outline" : "qr-code-outline"}
          />
          <View className="p-4">
            <CardNameField />
          </View>
        </ListGroup>
        <Text role="heading" variant="section" className="mt-2">
          {t("destination.question", { count: 1 })}
        </Text>
        <DestinationFields />
      </FormProvider>
    </Screen>
  )
}
