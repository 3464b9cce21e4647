import { useTranslation } from "react-i18next"
import { useToast } from "./toast"
import { useAdapters } from "@/providers/adapters-provider"

export function useCopyText() {
  const { t } = useTranslation()
  const { clipboard } = useAdapters()
  const toast = useToast()

  return async function copyText(text: string) {
    await clipboard.copyText(text)
    toast.showSuccess(t("common.copied"))
  }
}
