import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionMenu } from "@/components/action-menu"
import { ListRow } from "@/components/list-row"
import { useExport } from "@/components/use-export"

const EXPORT_OPTIONS = [
  {
    name: "taps.csv",
    subject: "taps",
    format: "csv",
    icon: "stats-chart-outline",
  },
  {
    name: "enquiries.csv",
    subject: "enquiries",
    format: "csv",
    icon: "chatbubbles-outline",
  },
  {
    name: "contacts.csv",
    subject: "contacts",
    format: "csv",
    icon: "people-outline",
  },
  {
    name: "contacts.vcf",
    subject: "contacts",
    format: "vcard",
    icon: "call-outline",
  },
] as const

export function ExportRow() {
  const { t } = useTranslation()
  const [isMenuVisible, setIsMenuVisible] = useState(false)
  const { exportFile, pendingExport } = useExport()

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t("settings.export.title")}
        isBusy={pendingExport !== null}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t("settings.export.title")}
        actions={EXPORT_OPTIONS.map(({ name, subject, format, icon }) => ({
          label: t(`exports.${subject}`),
          description: t(`settings.export.${format}`),
          icon,
          onPress: () => exportFile(name),
        }))}
      />
    </>
  )
}
