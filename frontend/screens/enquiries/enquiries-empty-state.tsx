import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import type { Action } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import type { EnquiryFilter } from "@/services/api/enquiry-cache"
import { useProfiles } from "@/services/api/profiles"

/** The owner's next step towards a first enquiry. */
function useProfileAction(): Action {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: profiles } = useProfiles()
  const [firstProfile, secondProfile] =
    profiles?.filter(({ isLive }) => isLive) ?? []

  if (profiles?.length === 0) {
    return {
      label: t("profiles.create"),
      icon: "add",
      onPress: () => navigation.navigate("ProfileEditor"),
    }
  }
  if (firstProfile && !secondProfile) {
    return {
      label: t("profiles.share.title"),
      icon: "share-social",
      onPress: () =>
        navigation.navigate("ShareProfile", { profileId: firstProfile.id }),
    }
  }
  return {
    label: t("enquiries.openProfiles"),
    icon: "person-circle-outline",
    onPress: () => navigation.navigate("Tabs", { screen: "Profiles" }),
  }
}

type EnquiriesEmptyStateProps = { filter: EnquiryFilter; onShowAll: () => void }

export function EnquiriesEmptyState({
  filter,
  onShowAll,
}: EnquiriesEmptyStateProps) {
  const { t } = useTranslation()
  const profileAction = useProfileAction()

  return (
    <EmptyState
      illustration={filter === "new" ? "success" : "enquiries"}
      title={t(`enquiries.empty.${filter}.title`)}
      message={t(`enquiries.empty.${filter}.message`)}
      action={
        filter === "all"
          ? profileAction
          : { label: t("enquiries.showAll"), onPress: onShowAll }
      }
    />
  )
}
