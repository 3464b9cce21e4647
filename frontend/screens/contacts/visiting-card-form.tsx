import { useMutation } from "@tanstack/react-query"
import { useEffect, useState } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Notice } from "@/components/notice"
import { ProgressBar } from "@/components/progress-bar"
import { Screen } from "@/components/screen"
import {
  extractFieldValue,
  parseVisitingCard,
  type ContactFields,
} from "@/lib/visiting-card/parse-visiting-card"
import { getErrorMessage } from "@/services/api/error-message"
import { useFileUpload } from "@/services/api/media"
import type { LocalPhoto } from "@/services/device/types/files"

import { CardPhoto } from "./card-photo"
import { ContactFormFields } from "./contact-form-fields"
import { RecognizedLines } from "./recognized-lines"
import { useContactSaving } from "./use-contact-saving"

type VisitingCardFormProps = { photo: LocalPhoto; lines: string[] }

/** Uploads on `mutate`, and stops when the screen closes. */
function usePhotoUpload(photo: LocalPhoto) {
  const uploadFile = useFileUpload()
  const [progress, setProgress] = useState(0)
  const [controller] = useState(() => new AbortController())
  useEffect(() => () => controller.abort(), [controller])

  const upload = useMutation({
    mutationFn: () => {
      setProgress(0)
      const { signal } = controller
      return uploadFile(photo, { onProgress: setProgress, signal })
    },
  })
  return { upload, progress }
}

/** Nothing is saved or uploaded until the owner presses Save. */
export function VisitingCardForm({ photo, lines }: VisitingCardFormProps) {
  const { t } = useTranslation()
  const [defaultValues] = useState(() => parseVisitingCard(lines))
  const form = useForm({ defaultValues })
  const { upload, progress } = usePhotoUpload(photo)
  const { saveContact, contactId } = useContactSaving({
    isDirty: form.formState.isDirty || lines.length > 0,
  })

  function assignLine(line: string, field: keyof ContactFields) {
    const value =
      field === "notes"
        ? `${form.getValues("notes")}\n${line}`.trim()
        : extractFieldValue(line, field)
    form.setValue(field, value, { shouldDirty: true, shouldValidate: true })
  }

  // Submits again after the upload, since the owner may have kept typing.
  const submitWithKey = (key: string | null) =>
    form.handleSubmit((values) => saveContact(values, key))()
  const submitWithPhoto = form.handleSubmit((values) =>
    upload.data
      ? saveContact(values, upload.data)
      : upload.mutate(undefined, { onSuccess: submitWithKey }),
  )

  return (
    <Screen
      title={t("contacts.card.title")}
      backIcon="close"
      footer={
        <>
          {upload.isPending && (
            <ProgressBar
              value={progress}
              label={t("contacts.card.uploading")}
            />
          )}
          {upload.error && (
            <Notice
              tone="danger"
              title={t("contacts.card.uploadFailed")}
              message={getErrorMessage(upload.error, t)}
              action={{
                label: t("contacts.card.saveWithoutPhoto"),
                onPress: () => submitWithKey(null),
              }}
            />
          )}
          <Button
            label={t(upload.error ? "common.retry" : "contacts.form.save")}
            isBusy={upload.isPending}
            onPress={submitWithPhoto}
          />
        </>
      }
    >
      <CardPhoto photo={photo} />
      {lines.length > 0 ? (
        <RecognizedLines lines={lines} onAssign={assignLine} />
      ) : (
        <Notice
          tone="warning"
          title={t("contacts.card.noText.title")}
          message={t("contacts.card.noText.message")}
        />
      )}
      <ContactFormFields form={form} contactId={contactId} />
    </Screen>
  )
}
