import { useNavigation } from "@react-navigation/native"
import { formatCardCode } from "@rules/card-code"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import { listCardDestinations } from "@/lib/card-destinations"
import type { Card } from "@/services/api/cards"
import { useProfiles } from "@/services/api/profiles"

/** Explains the most serious reason why customers may not reach the card. */
export function CardNotice({ card }: { card: Card }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: profiles } = useProfiles()
  const unpublishedProfile = profiles?.find(
    ({ id, published }) =>
      !published &&
      listCardDestinations(card).some(({ profileId }) => profileId === id),
  )

  if (card.suspensionReason !== null) {
    return (
      <Notice
        tone="danger"
        title={t("cardDetail.suspended.title")}
        message={t("cardDetail.suspended.message", {
          reason: card.suspensionReason,
        })}
        action={{
          label: t("cards.contactSupport"),
          onPress: () =>
            navigation.navigate("NewSupportRequest", {
              category: "card",
              subject: formatCardCode(card.code),
            }),
        }}
      />
    )
  }
  // Customers still reach a card whose pause has not synced.
  if (card.state === "paused" && !card.isPending) {
    return (
      <Notice
        tone="warning"
        icon="pause-circle"
        message={t("cardDetail.pausedNotice")}
      />
    )
  }
  if (unpublishedProfile) {
    return (
      <Notice
        tone="warning"
        message={t("cardDetail.profileUnpublished")}
        action={{
          label: t("destination.profile.open"),
          onPress: () =>
            navigation.navigate("ProfileEditor", {
              profileId: unpublishedProfile.id,
            }),
        }}
      />
    )
  }
  if (!card.isInactive) return null
  return (
    <Notice
      tone="warning"
      title={t("cardDetail.inactive.title")}
      message={t("cardDetail.inactive.message")}
      action={{
        label: t("checkCards.title"),
        onPress: () => navigation.navigate("CheckCards"),
      }}
    />
  )
}
