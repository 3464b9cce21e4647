import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { Icon } from "@/components/icon"
import { Notice } from "@/components/notice"
import { Text } from "@/components/text"
import { useOpenLink } from "@/components/use-open-link"
import type { WebLink } from "@/lib/qr-content"
import { ScanSummaryCard } from "./scan-summary-card"

export function ScannedLink({ link }: { link: WebLink }) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const openLink = useOpenLink()

  async function confirmAndOpen() {
    const isConfirmed = await confirm({
      title: t("tools.scan.confirmTitle"),
      message: t("tools.scan.confirmMessage"),
      confirmLabel: t("tools.scan.confirmAction"),
      content: (
        <View className="flex-row items-center gap-2.5 rounded-control border border-divider p-3">
          <Icon name="globe-outline" color="text-muted" />
          <Text variant="rowTitle" className="flex-1">
            {link.host}
          </Text>
        </View>
      ),
    })
    if (isConfirmed) await openLink(link.url)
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
