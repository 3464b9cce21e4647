import { useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { useConfirmedDiscard } from "@/components/discard-guard"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import {
  extractFieldValue,
  parseVisitingCard,
  type ContactFields,
} from "@/lib/visiting-card/parse-visiting-card"
import type { LocalPhoto } from "@/services/device/types/files"

import { LocalCardPhoto } from "./card-photo"
import { ContactFormFields } from "./contact-form-fields"
import { ContactFormFooter } from "./contact-form-footer"
import { RecognizedLines } from "./recognized-lines"
import { useCardPhotoActions } from "./use-card-photo-actions"
import { useContactSaving } from "./use-contact-saving"

type VisitingCardFormProps = {
  photo: LocalPhoto
  lines: string[]
  onRetake: (photo: LocalPhoto) => void
}

/** Nothing is saved or uploaded until the owner presses Save. */
export function VisitingCardForm({
  photo,
  lines,
  onRetake,
}: VisitingCardFormProps) {
  const { t } = useTranslation()
  const [defaultValues] = useState(() => parseVisitingCard(lines))
  const form = useForm({ defaultValues })
  const { isDirty } = form.formState
  const { takePhoto } = useCardPhotoActions(onRetake)
  const { saveContact, contactId } = useContactSaving({
    isDirty: isDirty || lines.length > 0,
  })

  function assignLine(line: string, field: keyof ContactFields) {
    const value =
      field === "notes"
        ? `${form.getValues("notes")}\n${line}`.trim()
        : extractFieldValue(line, field)
    form.setValue(field, value, { shouldDirty: true, shouldValidate: true })
  }

  // A new photo resets the form.
  const retakePhoto = useConfirmedDiscard(isDirty, takePhoto.onPress)

  return (
    <Screen
      title={t("contacts.card.title")}
      backIcon="close"
      footer={
        <ContactFormFooter
          form={form}
          photo={{ savedKey: null, newPhoto: photo }}
          onSave={saveContact}
        />
      }
    >
      <LocalCardPhoto photo={photo} />
      {lines.length > 0 ? (
        <RecognizedLines lines={lines} onAssign={assignLine} />
      ) : (
        <Notice
          tone="warning"
          title={t("contacts.card.noText.title")}
          message={t("contacts.card.noText.message")}
          action={{ label: t("contacts.card.retake"), onPress: retakePhoto }}
        />
      )}
      <ContactFormFields form={form} contactId={contactId} />
    </Screen>
  )
}
