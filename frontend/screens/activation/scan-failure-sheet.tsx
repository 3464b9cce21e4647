import { StackActions, useNavigation } from "@react-navigation/native"
import { formatCardCode } from "@rules/card-code"
import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button, type Action } from "@/components/button"
import { IconTile } from "@/components/icon-tile"
import { Text } from "@/components/text"
import { useCards } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"
import { ApiError } from "@/services/api/errors"

const REJECTION_APPEARANCES = {
  unknown_card: { icon: "help-circle", tone: "amber" },
  owned_other: { icon: "lock-closed", tone: "red" },
  owned_self: { icon: "checkmark-circle", tone: "green" },
} as const

/** Rejections that only support can resolve. */
const SUPPORT_CODES = ["unknown_card", "owned_other"]

/** `code` is null when the QR holds no card code. */
export type ScanFailure = { code: null } | { code: string; error: Error }

function isRejectionCode(
  code: string,
): code is keyof typeof REJECTION_APPEARANCES {
  return code in REJECTION_APPEARANCES
}

function describeFailure(failure: ScanFailure, t: TFunction) {
  if (failure.code === null) {
    return {
      appearance: { icon: "qr-code", tone: "amber" } as const,
      title: t("activation.notACard"),
      advice: t("activation.advice.not_a_card"),
    }
  }
  const { error } = failure
  if (error instanceof ApiError && isRejectionCode(error.code)) {
    return {
      appearance: REJECTION_APPEARANCES[error.code],
      title: t(`errors.${error.code}`),
      advice: t(`activation.advice.${error.code}`),
    }
  }
  return {
    appearance: { icon: "alert-circle", tone: "red" } as const,
    title: t("activation.failed"),
    advice: getErrorMessage(error, t),
  }
}

type ScanFailureSheetProps = {
  failure: ScanFailure
  isRetrying: boolean
  onRetry: (code: string) => void
  onClose: () => void
}

export function ScanFailureSheet({
  failure,
  isRetrying,
  onRetry,
  onClose,
}: ScanFailureSheetProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ownCard = useCards().data?.find(({ code }) => code === failure.code)
  const { appearance, title, advice } = describeFailure(failure, t)

  function getRecoveryAction(): Action | undefined {
    if (failure.code === null) return undefined
    const { code, error } = failure
    if (ownCard) {
      return {
        label: t("activation.openCard"),
        onPress: () =>
          navigation.dispatch(
            StackActions.replace("CardDetail", { cardId: ownCard.id }),
          ),
      }
    }
    if (error instanceof ApiError && SUPPORT_CODES.includes(error.code)) {
      return {
        label: t("cards.contactSupport"),
        onPress: () =>
          navigation.navigate("NewSupportRequest", {
            category: "card",
            subject: formatCardCode(code),
          }),
      }
    }
    return {
      label: t("common.retry"),
      isBusy: isRetrying,
      onPress: () => onRetry(code),
    }
  }
  const recoveryAction = getRecoveryAction()

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={title}
      footer={
        <>
          {recoveryAction && <Button {...recoveryAction} />}
          <Button
            label={t("activation.scanAgain")}
            icon="scan-outline"
            variant={recoveryAction ? "secondary" : "primary"}
            onPress={onClose}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile {...appearance} size={52} />
        <View className="flex-1">
          {failure.code !== null && (
            <Text variant="rowTitle" isTabular selectable>
              {ownCard?.name ?? formatCardCode(failure.code)}
            </Text>
          )}
          <Text color="text-muted">{advice}</Text>
        </View>
      </View>
    </BottomSheet>
  )
}
