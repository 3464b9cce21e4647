import { parseUpiLink, type PaymentQrError, type UpiPayee } from "@rules/upi"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BottomSheet } from "@/components/bottom-sheet"
import { Notice } from "@/components/notice"
import { QrScanner } from "@/components/qr-scanner"

type PaymentQrSheetProps = {
  onPayeeScanned: (payee: UpiPayee) => void
  onClose: () => void
}

export function PaymentQrSheet({
  onPayeeScanned,
  onClose,
}: PaymentQrSheetProps) {
  const { t } = useTranslation()
  const [errorCode, setErrorCode] = useState<PaymentQrError | null>(null)

  function readPaymentQr(content: string) {
    const payee = parseUpiLink(content)
    if (payee.ok) onPayeeScanned(payee.value)
    else setErrorCode(payee.error)
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t("destination.paymentQr.title")}
      footer={
        errorCode && (
          <Notice tone="danger" message={t(`validation.${errorCode}`)} />
        )
      }
    >
      <View className="h-[420px] overflow-hidden rounded-card">
        <QrScanner
          hint={t("destination.paymentQr.instruction")}
          onScan={readPaymentQr}
        />
      </View>
    </BottomSheet>
  )
}
