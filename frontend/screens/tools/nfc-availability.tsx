import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import { useForegroundValue } from "@/components/use-foreground-value"
import { useAdapters } from "@/providers/adapters-provider"
import type { NfcAvailability } from "@/services/device/types/nfc"

export function useNfcAvailability(): NfcAvailability | undefined {
  const { nfc } = useAdapters()
  const [availability, setAvailability] = useForegroundValue(
    nfc.getAvailability,
  )

  useEffect(
    () => nfc.subscribeToAvailability(setAvailability),
    [nfc, setAvailability],
  )
  return availability
}

type NfcAvailabilityNoticeProps = { availability: NfcAvailability | undefined }

export function NfcAvailabilityNotice({
  availability,
}: NfcAvailabilityNoticeProps) {
  const { t } = useTranslation()
  const { nfc } = useAdapters()

  if (availability === "unsupported") {
    return (
      <Notice
        title={t("tools.nfc.unsupported.title")}
        message={t("tools.nfc.unsupported.message")}
      />
    )
  }
  if (availability === "disabled") {
    return (
      <Notice
        tone="warning"
        title={t("tools.nfc.disabled.title")}
        message={t("tools.nfc.disabled.message")}
        action={{
          label: t("tools.nfc.disabled.action"),
          onPress: () => void nfc.openSettings(),
        }}
      />
    )
  }
  return null
}
