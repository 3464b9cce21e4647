import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/empty-state"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { useProfiles, type Profile } from "@/services/api/profiles"

import { ProfileSkeleton } from "./profile-skeleton"
import { SuspensionNotice } from "./profile-status"
import { useProfilePublishing } from "./use-profile-publishing"

type ProfileLoaderProps = {
  profileId: string
  /** The screen's title while it has no profile to show. */
  title: string
  /** Renders the whole screen. */
  children: (profile: Profile) => ReactNode
}

/** Shows the loading, error and not-found states of a profile's screen. */
export function ProfileLoader({
  profileId,
  title,
  children,
}: ProfileLoaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useProfiles()
  const profile = query.data?.find(({ id }) => id === profileId)
  if (profile) return children(profile)

  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<ProfileSkeleton />}>
        {() => (
          <EmptyState
            illustration="search"
            title={t("profiles.missing.title")}
            message={t("profiles.missing.message")}
            action={{
              label: t("profiles.missing.action"),
              onPress: () =>
                navigation.navigate(
                  "Tabs",
                  { screen: "Profiles" },
                  { pop: true },
                ),
            }}
          />
        )}
      </QueryState>
    </Screen>
  )
}

/** Also explains why a profile has no link that a customer could open. */
export function ShareableProfileLoader({
  children,
  ...loaderProps
}: ProfileLoaderProps) {
  const { t } = useTranslation()
  const { publishProfile } = useProfilePublishing()

  function renderExplanation(profile: Profile) {
    if (profile.suspensionReason !== null) {
      return <SuspensionNotice profile={profile} />
    }
    if (!profile.published) {
      return (
        <EmptyState
          illustration="profile"
          title={t("profiles.unshareable.draftTitle")}
          message={t("profiles.unshareable.draftMessage")}
          action={{
            label: t("profiles.publish"),
            onPress: () => publishProfile(profile),
          }}
        />
      )
    }
    if (profile.url === "") {
      return (
        <EmptyState
          illustration="offline"
          title={t("profiles.unshareable.unsyncedTitle")}
          message={t("profiles.unshareable.unsyncedMessage")}
        />
      )
    }
    return null
  }

  return (
    <ProfileLoader {...loaderProps}>
      {(profile) => {
        const explanation = renderExplanation(profile)
        if (!explanation) return children(profile)
        return <Screen title={loaderProps.title}>{explanation}</Screen>
      }}
    </ProfileLoader>
  )
}
