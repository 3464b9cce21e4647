import { useMutation } from "@tanstack/react-query"
import { useEffect, useState } from "react"
import type { UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Notice } from "@/components/notice"
import { ProgressBar } from "@/components/progress-bar"
import { getErrorMessage } from "@/services/api/error-message"
import { useFileUpload } from "@/services/api/media"
import type { LocalPhoto } from "@/services/device/types/files"
import type { ContactFields } from "@/lib/visiting-card/parse-visiting-card"

import type { CardPhotoValue } from "./card-photo-field"

/** Uploads on `mutate`, and aborts on unmount. */
function usePhotoUpload() {
  const uploadFile = useFileUpload()
  const [progress, setProgress] = useState(0)
  const [controller] = useState(() => new AbortController())
  useEffect(() => () => controller.abort(), [controller])

  const upload = useMutation({
    mutationFn: (photo: LocalPhoto) => {
      setProgress(0)
      const { signal } = controller
      return uploadFile(photo, { onProgress: setProgress, signal })
    },
  })
  return { upload, progress }
}

type ContactFormFooterProps = {
  form: UseFormReturn<ContactFields>
  photo: CardPhotoValue
  onSave: (values: ContactFields, cardPhotoKey: string | null) => void
}

/**
 * Uploads `photo.newPhoto` only when the owner presses Save. It holds the
 * upload of one photo, so its `key` must change with the photo.
 */
export function ContactFormFooter({
  form,
  photo: { savedKey, newPhoto },
  onSave,
}: ContactFormFooterProps) {
  const { t } = useTranslation()
  const { upload, progress } = usePhotoUpload()

  function submitWithKey(key: string | null) {
    return form.handleSubmit((values) => onSave(values, key))()
  }

  function submitForm() {
    if (!newPhoto) return submitWithKey(savedKey)
    if (upload.data) return submitWithKey(upload.data)
    // Submits again after the upload, since the owner may have kept typing.
    return form.handleSubmit(() =>
      upload.mutate(newPhoto, { onSuccess: submitWithKey }),
    )()
  }

  return (
    <>
      {upload.isPending && (
        <ProgressBar value={progress} label={t("contacts.card.uploading")} />
      )}
      {upload.error && (
        <Notice
          tone="danger"
          title={t("contacts.card.uploadFailed")}
          message={getErrorMessage(upload.error, t)}
          action={{
            label: t("contacts.card.saveWithoutPhoto"),
            onPress: () => submitWithKey(savedKey),
          }}
        />
      )}
      <Button
        label={t(upload.error ? "common.retry" : "contacts.form.save")}
        isBusy={upload.isPending}
        onPress={submitForm}
      />
    </>
  )
}
