import { MAX_PAYEE_NAME_LENGTH } from "@rules/card-limits"
import type { UpiPayee } from "@rules/upi"
import { useState } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { FormField } from "@/components/form-field"
import type { DestinationFormValues } from "./destination-form"
import { DestinationTextField } from "./destination-text-field"
import { PaymentQrSheet } from "./payment-qr-sheet"

export function UpiFields() {
  const { t } = useTranslation()
  const { control, setValue, clearErrors } =
    useFormContext<DestinationFormValues>()
  const [isScanning, setIsScanning] = useState(false)

  function fillFromPaymentQr(payee: UpiPayee) {
    setValue("upi", payee.upiId, { shouldDirty: true })
    setValue("payeeName", payee.payeeName, { shouldDirty: true })
    setValue("merchant", payee)
    clearErrors(["upi", "payeeName"])
    setIsScanning(false)
  }

  return (
    <View className="gap-3">
      <Button
        label={t("destination.paymentQr.action")}
        icon="scan-outline"
        variant="secondary"
        size="small"
        onPress={() => setIsScanning(true)}
      />
      <DestinationTextField type="upi" />
      <FormField
        control={control}
        name="payeeName"
        label={t("destination.payeeName")}
        autoCapitalize="words"
        characterLimit={MAX_PAYEE_NAME_LENGTH}
      />
      {isScanning && (
        <PaymentQrSheet
          onPayeeScanned={fillFromPaymentQr}
          onClose={() => setIsScanning(false)}
        />
      )}
    </View>
  )
}
