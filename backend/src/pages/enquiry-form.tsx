import {
  MAX_ENQUIRY_MESSAGE_LENGTH,
  MAX_ENQUIRY_NAME_LENGTH,
} from "../rules/enquiry-limits.ts"
import { Button } from "./kit/button.tsx"
import { FormField } from "./kit/form-field.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { addLanguageParameter } from "./kit/page-language.ts"

const FIELD_NAMES = ["name", "phone", "message"] as const

type FieldName = (typeof FIELD_NAMES)[number]

export type EnquiryFormProps = {
  slug: string
  businessName: string
  values?: Record<FieldName, string>
  /** Error codes from rules/, by field. */
  errors?: Partial<Record<FieldName, string>>
}

export function EnquiryForm({
  slug,
  businessName,
  values,
  errors = {},
}: EnquiryFormProps) {
  const { t, language } = useTranslation()
  const firstInvalidName = FIELD_NAMES.find((name) => errors[name])

  function getErrorText(name: FieldName, maxLength?: number) {
    switch (errors[name]) {
      case "required":
        return t(`enquiryForm.errors.${name}Required`)
      case "too_long":
        return t("enquiryForm.errors.tooLong", { maxLength })
      case "invalid_phone":
        return t("enquiryForm.errors.invalidPhone")
    }
  }

  const getFieldProps = (name: FieldName, maxLength?: number) => ({
    name,
    maxLength,
    label: t(`enquiryForm.${name}`),
    defaultValue: values?.[name],
    error: getErrorText(name, maxLength),
    autoFocus: name === firstInvalidName,
    required: true,
  })

  return (
    <section id="enquiry" className="stack" aria-labelledby="enquiry-heading">
      <h2 id="enquiry-heading">{t("enquiryForm.heading")}</h2>
      <form
        className="stack"
        method="post"
        action={addLanguageParameter(`/p/${slug}/enquiries`, language)}
      >
        <FormField
          {...getFieldProps("name", MAX_ENQUIRY_NAME_LENGTH)}
          autoComplete="name"
        />
        <FormField {...getFieldProps("phone")} type="tel" autoComplete="tel" />
        <FormField
          {...getFieldProps("message", MAX_ENQUIRY_MESSAGE_LENGTH)}
          isMultiline
        />
        <Button type="submit" icon="send">
          {t("enquiryForm.submit")}
        </Button>
        <p className="muted small centered">
          {t("enquiryForm.privacyNotice", { businessName })}
        </p>
      </form>
    </section>
  )
}
