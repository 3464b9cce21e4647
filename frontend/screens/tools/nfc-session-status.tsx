import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { Illustration } from "@/components/illustration"
import { Notice } from "@/components/notice"
import { Text } from "@/components/text"
import { useAdapters } from "@/providers/adapters-provider"
import { NfcAvailabilityNotice } from "./nfc-availability"
import type { NfcSession } from "./use-nfc-session"

/** The session's notices, and the waiting sheet that Android lacks. */
export function NfcSessionStatus({ session }: { session: NfcSession }) {
  const { t } = useTranslation()
  const { nfc } = useAdapters()
  const { availability, problem, promptMessage, cancel } = session

  return (
    <>
      <NfcAvailabilityNotice availability={availability} />
      {problem ? <Notice tone="warning" {...problem} /> : null}
      <BottomSheet
        isVisible={promptMessage !== null && !nfc.hasSystemSheet}
        title={t("tools.nfc.waitingTitle")}
        onClose={cancel}
        footer={
          <Button
            label={t("common.cancel")}
            variant="secondary"
            onPress={cancel}
          />
        }
      >
        <View className="items-center gap-3 px-4 pb-2">
          <Illustration name="nfc" />
          <Text aria-live="polite" className="text-center">
            {promptMessage}
          </Text>
        </View>
      </BottomSheet>
    </>
  )
}
