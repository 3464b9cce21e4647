import { useNavigation } from "@react-navigation/native"
import { buildCardLink } from "@rules/card-code"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionMenu } from "@/components/action-menu"
import { useConfirm } from "@/components/confirm"
import { IconButton } from "@/components/icon-button"
import { useToast } from "@/components/toast"
import { useCopyText } from "@/components/use-copy-text"
import { useDeviceConfirmation } from "@/components/use-device-confirmation"
import { useCurrentUser } from "@/services/api/account"
import { useCardRelease, type Card } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"

export function CardMenu({ card }: { card: Card }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { publicBaseUrl } = useCurrentUser()
  const copyText = useCopyText()
  const confirmWithDevice = useDeviceConfirmation()
  const release = useCardRelease()
  const confirm = useConfirm()
  const toast = useToast()
  const [isOpen, setIsOpen] = useState(false)

  async function releaseCard() {
    const title = t("cardDetail.release.title", { name: card.name })
    const isConfirmed = await confirm({
      title,
      message: t("cardDetail.release.message"),
      confirmLabel: t("cardDetail.release.action"),
      isDestructive: true,
    })
    // Anyone can activate a released card with another UPI ID, so a release
    // needs the same authentication as a UPI change.
    if (!isConfirmed || !(await confirmWithDevice(title))) return

    try {
      await release.mutateAsync(card.id)
      toast.showSuccess(t("cardDetail.release.done"))
      navigation.navigate("Tabs", { screen: "Cards" }, { pop: true })
    } catch (error) {
      toast.showError(getErrorMessage(error, t))
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.moreActions")}
        isBusy={release.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={card.name}
        actions={[
          {
            label: t("cardDetail.copyLink"),
            icon: "link-outline",
            onPress: () =>
              copyText(buildCardLink(publicBaseUrl, card.code, "qr")),
          },
          {
            label: t("checkCards.title"),
            icon: "shield-checkmark-outline",
            onPress: () => navigation.navigate("CheckCards"),
          },
          {
            label: t("cardDetail.release.action"),
            icon: "exit-outline",
            isDestructive: true,
            onPress: releaseCard,
          },
        ]}
      />
    </>
  )
}
