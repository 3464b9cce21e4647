import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ActionMenu } from "@/components/action-menu"
import { IconButton } from "@/components/icon-button"
import { useExport } from "@/components/use-export"

export function ContactExportButton() {
  const { t } = useTranslation()
  const { exportFile, pendingExport } = useExport()
  const [isMenuVisible, setIsMenuVisible] = useState(false)

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t("contacts.export.title")}
        isBusy={pendingExport !== null}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t("contacts.export.title")}
        actions={[
          {
            label: t("contacts.export.phoneBook"),
            icon: "people-outline",
            onPress: () => exportFile("contacts.vcf"),
          },
          {
            label: t("contacts.export.spreadsheet"),
            icon: "grid-outline",
            onPress: () => exportFile("contacts.csv"),
          },
        ]}
      />
    </>
  )
}
