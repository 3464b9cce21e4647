import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { toIndiaTime } from "@rules/india-time"

import { useAdapters } from "@/providers/adapters-provider"
import { useApiAccess } from "@/services/api/data-context"

import { useToast } from "./toast"

const EXPORTS = {
  "taps.csv": { subject: "taps", mimeType: "text/csv" },
  "enquiries.csv": { subject: "enquiries", mimeType: "text/csv" },
  "contacts.csv": { subject: "contacts", mimeType: "text/csv" },
  "contacts.vcf": { subject: "contacts", mimeType: "text/vcard" },
} as const

export type ExportName = keyof typeof EXPORTS

// Longer than an API request's, since a year of taps is several megabytes.
const DOWNLOAD_TIMEOUT_MS = 120_000

/** Downloads an export and opens the share sheet. A failure shows a toast. */
export function useExport() {
  const { t } = useTranslation()
  const toast = useToast()
  const { fileTransfer, network, sharing } = useAdapters()
  const { baseUrl, token } = useApiAccess()

  async function downloadExport(name: ExportName) {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS)
    const result = await fileTransfer
      .download({
        url: `${baseUrl}/exports/${name}`,
        headers: { Authorization: `Bearer ${token}` },
        fileName: `tapsetu-${toIndiaTime(new Date()).date}-${name}`,
        signal: controller.signal,
      })
      .finally(() => clearTimeout(timer))
    if (!result.ok) {
      throw new Error(`GET /exports/${name} returned status ${result.status}`)
    }
    return result.uri
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (name: ExportName) => {
      const { subject, mimeType } = EXPORTS[name]
      const uri = await downloadExport(name)
      await sharing.shareFile({ uri, mimeType }, t(`exports.${subject}`))
    },
    onError: () =>
      toast.showError(
        network.isOnline() ? t("exports.failed") : t("errors.offline"),
      ),
  })

  return {
    exportFile: (name: ExportName) => {
      if (!isPending) mutate(name)
    },
    /** The export in progress, for its button's busy state. */
    pendingExport: isPending ? variables : null,
  }
}
