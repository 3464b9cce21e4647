import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Screen } from "@/components/screen"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"
import type { ScreenProps } from "@/navigation/route-params"
import type { Contact } from "@/services/api/contacts"

import { ContactFormFields } from "./contact-form-fields"
import { toFormValues } from "./contact-form-values"
import { ContactLoader } from "./contact-loader"
import { useContactSaving } from "./use-contact-saving"

type ContactFormProps = {
  contact?: Contact
  initialValues?: Partial<ContactFields>
}

function ContactForm({ contact, initialValues }: ContactFormProps) {
  const { t } = useTranslation()
  const form = useForm({
    defaultValues: toFormValues(contact ?? initialValues),
  })
  const { isDirty } = form.formState
  const { saveContact, contactId } = useContactSaving({ isDirty, contact })

  return (
    <Screen
      title={t(contact ? "contacts.form.editTitle" : "contacts.form.newTitle")}
      backIcon="close"
      footer={
        <Button
          label={t("contacts.form.save")}
          onPress={form.handleSubmit((values) => saveContact(values))}
        />
      }
    >
      <ContactFormFields form={form} contactId={contactId} />
    </Screen>
  )
}

export function ContactFormScreen({ route }: ScreenProps<"ContactForm">) {
  const { contactId, initialValues } = route.params ?? {}
  if (!contactId) return <ContactForm initialValues={initialValues} />
  return (
    <ContactLoader contactId={contactId}>
      {(contact) => <ContactForm contact={contact} />}
    </ContactLoader>
  )
}
