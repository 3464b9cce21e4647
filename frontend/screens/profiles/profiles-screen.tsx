import { useNavigation } from "@react-navigation/native"
import { MAX_PROFILE_COUNT } from "@rules/profile-limits"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/empty-state"
import { IconButton } from "@/components/icon-button"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { useToast } from "@/components/toast"
import { useProfiles } from "@/services/api/profiles"

import { DraftProfileRow, PublishedProfileCard } from "./profile-card"
import { ProfileSkeleton } from "./profile-skeleton"

export function ProfilesScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const query = useProfiles()
  const profileCount = query.data?.length ?? 0

  function handleCreate() {
    if (profileCount < MAX_PROFILE_COUNT) navigation.navigate("ProfileEditor")
    else toast.showError(t("errors.too_many_profiles"))
  }

  return (
    <Screen
      title={t("profiles.title")}
      headerAction={
        <IconButton
          icon="add"
          variant="inverse"
          label={t("profiles.create")}
          onPress={handleCreate}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ProfileSkeleton />}>
        {(profiles) =>
          profiles.length === 0 ? (
            <EmptyState
              illustration="profile"
              title={t("profiles.empty.title")}
              message={t("profiles.empty.message")}
              action={{
                label: t("profiles.empty.action"),
                icon: "add",
                onPress: handleCreate,
              }}
            />
          ) : (
            <>
              {profiles
                .filter(({ published }) => published)
                .map((profile) => (
                  <PublishedProfileCard key={profile.id} profile={profile} />
                ))}
              {profiles
                .filter(({ published }) => !published)
                .map((profile) => (
                  <DraftProfileRow key={profile.id} profile={profile} />
                ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  )
}
