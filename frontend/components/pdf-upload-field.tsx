import { formatFileSize } from "@rules/media"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAdapters } from "@/providers/adapters-provider"
import { getErrorMessage } from "@/services/api/error-message"
import { isTransientError } from "@/services/api/errors"
import type { MediaUploads } from "@/services/api/media-uploads"

import { IconButton } from "./icon-button"
import { ListRow } from "./list-row"
import { Notice } from "./notice"
import { ProgressBar } from "./progress-bar"
import { Surface } from "./surface"
import { useToast } from "./toast"

type PdfUploadFieldProps = {
  /** Holds at most one file. */
  uploads: MediaUploads
  /** Names a file that was uploaded earlier, such as "Brochure". */
  label: string
}

export function PdfUploadField({ uploads, label }: PdfUploadFieldProps) {
  const { t } = useTranslation()
  const { documentPicker } = useAdapters()
  const toast = useToast()
  const [upload] = uploads.items

  async function pickPdf() {
    const result = await documentPicker.pickPdf()
    if (result.status === "failed") toast.showError(t("media.pdfPickerFailed"))
    if (result.status !== "picked") return
    if (upload) uploads.remove(upload)
    uploads.add([result.file])
  }

  if (!upload) {
    return (
      <Surface isPadded={false}>
        <ListRow
          icon="document-attach-outline"
          title={t("media.addPdf")}
          subtitle={t("media.pdfLimit")}
          onPress={pickPdf}
        />
      </Surface>
    )
  }

  const { file, state } = upload
  return (
    <View className="gap-3">
      <Surface isPadded={false}>
        <ListRow
          icon="document-text-outline"
          title={file?.name ?? label}
          subtitle={
            file
              ? t("media.pdfDetail", { size: formatFileSize(file.byteLength) })
              : t("media.pdf")
          }
          trailing={
            <View className="-mr-2 flex-row">
              <IconButton
                icon="swap-horizontal"
                label={t("media.chooseAnotherPdf")}
                onPress={pickPdf}
              />
              <IconButton
                icon="trash-outline"
                label={t("media.removePdf")}
                onPress={() => uploads.remove(upload)}
              />
            </View>
          }
        />
        {state.status === "uploading" && (
          <View className="px-4 pb-4">
            <ProgressBar value={state.progress} label={t("media.uploading")} />
          </View>
        )}
      </Surface>
      {state.status === "failed" && (
        <Notice
          tone="danger"
          title={t("media.pdfUploadFailed")}
          message={getErrorMessage(state.error, t)}
          action={
            isTransientError(state.error)
              ? {
                  label: t("common.retry"),
                  onPress: () => uploads.retry(upload),
                }
              : { label: t("media.chooseAnotherPdf"), onPress: pickPdf }
          }
        />
      )}
    </View>
  )
}
