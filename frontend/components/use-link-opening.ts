import { useTranslation } from "react-i18next"

import { useToast } from "./toast"
import { useAdapters } from "@/providers/adapters-provider"

/** Returns a function that opens a URL, or says that no app handles it. */
export function useLinkOpening() {
  const { t } = useTranslation()
  const { links } = useAdapters()
  const toast = useToast()

  return async (url: string) => {
    if (!(await links.openUrl(url))) toast.showError(t("errors.no_app"))
  }
}
