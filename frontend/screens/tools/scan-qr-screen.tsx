import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { QrScanner } from "@/components/qr-scanner"
import { Screen } from "@/components/screen"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { useCopyText } from "@/components/use-copy-text"
import { ScanSummary } from "./scan-summary"

export function ScanQrScreen() {
  const { t } = useTranslation()
  const copyText = useCopyText()
  const [content, setContent] = useState<string | null>(null)

  if (content === null) {
    return (
      <Screen title={t("tools.scan.title")} isScrollable={false}>
        <QrScanner hint={t("tools.scan.hint")} onScan={setContent} />
      </Screen>
    )
  }
  return (
    <Screen
      title={t("tools.scan.title")}
      footer={
        <Button
          label={t("tools.scan.again")}
          icon="scan-outline"
          variant="secondary"
          onPress={() => setContent(null)}
        />
      }
    >
      <ScanSummary content={content} />
      <Surface className="gap-2">
        <Text variant="label" color="text-muted">
          {t("tools.scan.content")}
        </Text>
        <Text selectable>{content}</Text>
        <Button
          label={t("common.copy")}
          icon="copy-outline"
          variant="secondary"
          size="small"
          className="mt-1"
          onPress={() => void copyText(content)}
        />
      </Surface>
    </Screen>
  )
}
