import { MAX_CARD_NAME_LENGTH } from "@rules/card-limits"
import { normalizeText } from "@rules/text"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { TextInputProps } from "react-native"
import { FormField } from "@/components/form-field"

export function normalizeCardName(input: string) {
  return normalizeText(input, {
    maxLength: MAX_CARD_NAME_LENGTH,
    isRequired: true,
  })
}

type CardNameFieldProps = Pick<TextInputProps, "autoFocus" | "onSubmitEditing">

/** Needs a FormProvider whose values include `name`. */
export function CardNameField(inputProps: CardNameFieldProps) {
  const { t } = useTranslation()
  const { control } = useFormContext<{ name: string }>()

  return (
    <FormField
      control={control}
      name="name"
      rule={normalizeCardName}
      label={t("cardDetail.nameLabel")}
      hint={t("cardDetail.nameHint")}
      placeholder={t("cardDetail.namePlaceholder")}
      characterLimit={MAX_CARD_NAME_LENGTH}
      returnKeyType="done"
      {...inputProps}
    />
  )
}
