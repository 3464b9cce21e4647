import { useNavigation } from "@react-navigation/native"
import { getProfileHeadings } from "@rules/profile-display"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionMenu, type MenuAction } from "@/components/action-menu"
import { Button } from "@/components/button"
import { useConfirm } from "@/components/confirm"
import { DestinationIcon } from "@/components/destination-icon"
import { Dialog } from "@/components/dialog"
import { IconButton } from "@/components/icon-button"
import { ListRow } from "@/components/list-row"
import { useToast } from "@/components/toast"
import { useOpenLink } from "@/components/use-open-link"
import type { Card } from "@/services/api/cards"
import type { Profile } from "@/services/api/profiles"
import { useRecordEdits } from "@/services/sync/synced-records"

import { useProfileCards } from "./use-profile-cards"
import { useProfilePublishing } from "./use-profile-publishing"

type CardListProps = { cards: Card[]; onSelect?: (card: Card) => void }

function LinkedCardList({ cards, onSelect }: CardListProps) {
  const { t } = useTranslation()
  return (
    <View className="rounded-control bg-background">
      {cards.map((card) => (
        <ListRow
          key={card.id}
          leading={<DestinationIcon type="profile" size={36} />}
          title={card.name}
          subtitle={t(`cards.kinds.${card.kind}`)}
          onPress={onSelect && (() => onSelect(card))}
        />
      ))}
    </View>
  )
}

type ProfileMenuProps = {
  profile: Profile
  variant: "plain" | "overlay"
  onDeleted?: () => void
}

/** The button that offers to publish, unpublish or delete a profile. */
export function ProfileMenu({ profile, variant, onDeleted }: ProfileMenuProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const toast = useToast()
  const openLink = useOpenLink()
  const cards = useProfileCards(profile.id)
  const { publishProfile, unpublishProfile } = useProfilePublishing()
  const { deleteRecord } = useRecordEdits("profiles")
  const [overlay, setOverlay] = useState<"menu" | "deletion_blocked" | null>(
    null,
  )
  const closeOverlay = () => setOverlay(null)
  const name = getProfileHeadings(profile).heading

  // Neither publishing nor deletion is possible during a suspension.
  if (profile.suspensionReason !== null) return null

  async function handleUnpublish() {
    const isInUse = cards.length > 0
    const isConfirmed = await confirm({
      title: t("profiles.unpublish.title", { name }),
      message: isInUse
        ? t("profiles.unpublish.messageWithCards", { count: cards.length })
        : t("profiles.unpublish.message"),
      content: isInUse && <LinkedCardList cards={cards} />,
      confirmLabel: t("profiles.unpublish.action"),
      isDestructive: true,
    })
    if (isConfirmed) unpublishProfile(profile)
  }

  async function handleDelete() {
    if (cards.length > 0) return setOverlay("deletion_blocked")
    const isConfirmed = await confirm({
      title: t("profiles.delete.title", { name }),
      message: t("profiles.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    onDeleted?.()
    deleteRecord(profile)
    toast.showSuccess(t("profiles.delete.done"))
  }

  const liveActions: MenuAction[] = [
    {
      label: t("profiles.openLivePage"),
      icon: "open-outline",
      onPress: () => openLink(profile.url),
    },
  ]
  const actions: MenuAction[] = [
    ...(profile.isLive ? liveActions : []),
    profile.published
      ? {
          label: t("profiles.unpublish.action"),
          icon: "eye-off-outline",
          onPress: handleUnpublish,
        }
      : {
          label: t("profiles.publish"),
          icon: "globe-outline",
          onPress: () => publishProfile(profile),
        },
    {
      label: t("profiles.delete.action"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: handleDelete,
    },
  ]

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={t("profiles.moreActions", { name })}
        onPress={() => setOverlay("menu")}
      />
      <ActionMenu
        isVisible={overlay === "menu"}
        onClose={closeOverlay}
        title={name}
        actions={actions}
      />
      <Dialog
        isVisible={overlay === "deletion_blocked"}
        onClose={closeOverlay}
        title={t("profiles.delete.blockedTitle")}
        message={t("profiles.delete.blockedMessage", { count: cards.length })}
      >
        <LinkedCardList
          cards={cards}
          onSelect={(card) => {
            closeOverlay()
            navigation.navigate("CardDetail", { cardId: card.id })
          }}
        />
        <Button
          variant="secondary"
          label={t("common.close")}
          onPress={closeOverlay}
        />
      </Dialog>
    </>
  )
}
