import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { Notice } from "@/components/notice"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import type { WebLink } from "@/lib/qr-content"
import { useAdapters } from "@/providers/adapters-provider"
import { ScanSummaryCard } from "./scan-summary-card"

export function ScannedLink({ link }: { link: WebLink }) {
  const { t } = useTranslation()
  const { links } = useAdapters()
  const confirm = useConfirm()
  const toast = useToast()

  async function confirmAndOpen() {
    const isConfirmed = await confirm({
      title: t("tools.scan.confirmTitle"),
      message: t("tools.scan.confirmMessage"),
      confirmLabel: t("tools.scan.confirmAction"),
      content: (
        <View className="rounded-control bg-accent-tint p-3">
          <Text variant="rowTitle" className="text-center">
            {link.host}
          </Text>
        </View>
      ),
    })
    if (isConfirmed && !(await links.openUrl(link.url))) {
      toast.showError(t("tools.scan.openFailed"))
    }
  }

  return (
    <ScanSummaryCard kind="link" title={link.host}>
      {link.warning ? (
        <Notice
          tone="warning"
          message={t(`tools.scan.warnings.${link.warning}`)}
        />
      ) : null}
      <Button
        label={t("tools.scan.openLink")}
        icon="open-outline"
        onPress={() => void confirmAndOpen()}
      />
    </ScanSummaryCard>
  )
}
