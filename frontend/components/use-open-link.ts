import { useTranslation } from "react-i18next"

import { useAdapters } from "@/providers/adapters-provider"

import { useToast } from "./toast"

/** Returns a function that opens a URL, or says that no app handles it. */
export function useOpenLink() {
  const { t } = useTranslation()
  const toast = useToast()
  const { links } = useAdapters()

  return async (url: string) => {
    if (!(await links.openUrl(url)))
      toast.showError(t("errors.no_app_for_link"))
  }
}
