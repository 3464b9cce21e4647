import { useNavigation } from "@react-navigation/native"
import { buildCardLink } from "@rules/card-code"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionMenu } from "@/components/action-menu"
import { useConfirm } from "@/components/confirm"
import { IconButton } from "@/components/icon-button"
import { useToast } from "@/components/toast"
import { useAdapters } from "@/providers/adapters-provider"
import { useCurrentUser } from "@/services/api/account"
import { useCardRelease, type Card } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"

export function CardMenu({ card }: { card: Card }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { publicBaseUrl } = useCurrentUser()
  const { clipboard } = useAdapters()
  const release = useCardRelease()
  const confirm = useConfirm()
  const toast = useToast()
  const [isOpen, setIsOpen] = useState(false)

  async function copyLink() {
    await clipboard.copyText(buildCardLink(publicBaseUrl, card.code, "qr"))
    toast.showSuccess(t("common.copied"))
  }

  async function releaseCard() {
    const isConfirmed = await confirm({
      title: t("cardDetail.release.title", { name: card.name }),
      message: t("cardDetail.release.message"),
      confirmLabel: t("cardDetail.release.action"),
      isDestructive: true,
    })
    if (!isConfirmed) return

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
            onPress: copyLink,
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
