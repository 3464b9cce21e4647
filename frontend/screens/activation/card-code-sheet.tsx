import { normalizeCardCode } from "@rules/card-code"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { FieldError } from "@/components/field-error"
import { FormField } from "@/components/form-field"
import { unwrapRuleResult } from "@/lib/forms"
import { useCardCodeLookup, type UnassignedCard } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"

type CardCodeSheetProps = {
  onCardFound: (card: UnassignedCard) => void
  onClose: () => void
}

export function CardCodeSheet({ onCardFound, onClose }: CardCodeSheetProps) {
  const { t } = useTranslation()
  const lookup = useCardCodeLookup()
  const { control, handleSubmit } = useForm({ defaultValues: { code: "" } })

  const submit = handleSubmit(({ code }) =>
    lookup.mutate(unwrapRuleResult(normalizeCardCode(code)), {
      onSuccess: onCardFound,
    }),
  )

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t("activation.codeTitle")}
      footer={
        <Button
          label={t("common.continue")}
          onPress={submit}
          isBusy={lookup.isPending}
        />
      }
    >
      <FormField
        control={control}
        name="code"
        rule={normalizeCardCode}
        label={t("activation.codeLabel")}
        hint={t("activation.codeHint")}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onChangeText={() => lookup.isError && lookup.reset()}
        onSubmitEditing={submit}
      />
      {lookup.error && (
        <FieldError message={getErrorMessage(lookup.error, t)} />
      )}
    </BottomSheet>
  )
}
