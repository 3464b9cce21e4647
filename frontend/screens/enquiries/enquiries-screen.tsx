import { useTranslation } from "react-i18next"
import { Screen } from "@/components/screen"

export function EnquiriesScreen() {
  const { t } = useTranslation()
  return <Screen title={t("tabs.Enquiries")} />
}
