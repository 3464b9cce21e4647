import { toIndiaTime } from "@rules/india-time"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/services/api/error-message"
import { NetworkError } from "@/services/api/errors"
import { useFileSharing } from "@/services/api/file-sharing"

import { useToast } from "./toast"

const EXPORTS = {
  "taps.csv": { subject: "taps", mimeType: "text/csv" },
  "enquiries.csv": { subject: "enquiries", mimeType: "text/csv" },
  "contacts.csv": { subject: "contacts", mimeType: "text/csv" },
  "contacts.vcf": { subject: "contacts", mimeType: "text/vcard" },
} as const

type ExportName = keyof typeof EXPORTS

/** Downloads an export and opens the share sheet. A failure shows a toast. */
export function useExport() {
  const { t } = useTranslation()
  const toast = useToast()
  const { mutate: shareFile } = useFileSharing()
  const [pendingExport, setPendingExport] = useState<ExportName | null>(null)

  function exportFile(name: ExportName) {
    if (pendingExport) return
    setPendingExport(name)

    const { subject, mimeType } = EXPORTS[name]
    shareFile(
      {
        path: `/exports/${name}`,
        fileName: `tapsetu-${toIndiaTime(new Date()).date}-${name}`,
        mimeType,
        title: t(`exports.${subject}`),
      },
      {
        onError: (error) =>
          toast.showError(
            error instanceof NetworkError
              ? getErrorMessage(error, t)
              : t("exports.failed"),
          ),
        onSettled: () => setPendingExport(null),
      },
    )
  }

  return { exportFile, pendingExport }
}
