import { CONTACT_TEXT_CONSTRAINTS } from "@rules/contact-fields"
import type { UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FormField } from "@/components/form-field"
import { getNextKeyProps } from "@/lib/next-key-props"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"

import { CONTACT_RULES } from "./contact-form-values"
import { DuplicatePhoneNotice } from "./duplicate-phone-notice"

type ContactFormFieldsProps = {
  form: UseFormReturn<ContactFields>
  /** The contact that is being edited. */
  contactId?: string
}

export function ContactFormFields({
  form: { control, setFocus },
  contactId,
}: ContactFormFieldsProps) {
  const { t } = useTranslation()

  const getFieldProps = (name: keyof ContactFields) => ({
    control,
    name,
    rule: CONTACT_RULES[name],
    label: t(`contacts.fields.${name}`),
    // Autofill would offer the owner's own details.
    autoComplete: "off" as const,
  })

  return (
    <>
      <FormField
        {...getFieldProps("name")}
        {...getNextKeyProps(() => setFocus("company"))}
        characterLimit={CONTACT_TEXT_CONSTRAINTS.name.maxLength}
        autoCapitalize="words"
      />
      <FormField
        {...getFieldProps("company")}
        {...getNextKeyProps(() => setFocus("phone"))}
        characterLimit={CONTACT_TEXT_CONSTRAINTS.company.maxLength}
        autoCapitalize="words"
      />
      <FormField
        {...getFieldProps("phone")}
        {...getNextKeyProps(() => setFocus("email"))}
        keyboardType="phone-pad"
      />
      <DuplicatePhoneNotice control={control} contactId={contactId} />
      <FormField
        {...getFieldProps("email")}
        {...getNextKeyProps(() => setFocus("notes"))}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...getFieldProps("notes")}
        characterLimit={CONTACT_TEXT_CONSTRAINTS.notes.maxLength}
        multiline
      />
    </>
  )
}
