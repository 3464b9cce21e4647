import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/screen"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"
import type { ScreenProps } from "@/navigation/route-params"
import type { Contact } from "@/services/api/contacts"

import { CardPhotoField, type CardPhotoValue } from "./card-photo-field"
import { ContactFormFields } from "./contact-form-fields"
import { ContactFormFooter } from "./contact-form-footer"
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
  const [initialPhoto] = useState({ savedKey: contact?.cardPhotoKey ?? null })
  const [photo, setPhoto] = useState<CardPhotoValue>(initialPhoto)
  const isDirty = form.formState.isDirty || photo !== initialPhoto
  const { saveContact, contactId } = useContactSaving({ isDirty, contact })

  return (
    <Screen
      title={t(contact ? "contacts.form.editTitle" : "contacts.form.newTitle")}
      backIcon="close"
      footer={
        <ContactFormFooter
          key={photo.newPhoto?.uri}
          form={form}
          photo={photo}
          onSave={saveContact}
        />
      }
    >
      <ContactFormFields form={form} contactId={contactId} />
      <CardPhotoField value={photo} onChange={setPhoto} />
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
