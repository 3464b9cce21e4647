import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import type { ScreenProps } from "@/navigation/route-params"

import { removeUrlScheme } from "./profile-display"
import { ProfileLoader } from "./profile-loader"
import { ProfileMenu } from "./profile-menu"
import { ProfilePagePreview } from "./profile-page-preview"
import { SuspensionNotice } from "./profile-status"
import { useProfilePublishing } from "./use-profile-publishing"

export function ProfilePreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<"ProfilePreview">) {
  const { t } = useTranslation()
  const { publishProfile } = useProfilePublishing()
  const title = t("profiles.preview")

  return (
    <ProfileLoader profileId={params.profileId} title={title}>
      {(profile) => (
        <Screen
          title={title}
          subtitle={
            profile.isPending
              ? t("common.notLiveYet")
              : removeUrlScheme(profile.url)
          }
          headerAction={
            <ProfileMenu
              profile={profile}
              variant="plain"
              onDeleted={() => navigation.goBack()}
            />
          }
          footer={
            <ButtonRow>
              <Button
                variant="secondary"
                icon="pencil"
                label={t("common.edit")}
                onPress={() => navigation.navigate("ProfileEditor", params)}
              />
              {profile.suspensionReason === null &&
                (profile.published ? (
                  <Button
                    icon="share-social"
                    label={t("common.share")}
                    onPress={() => navigation.navigate("ShareProfile", params)}
                  />
                ) : (
                  <Button
                    icon="globe-outline"
                    label={t("profiles.publish")}
                    onPress={() => publishProfile(profile)}
                  />
                ))}
            </ButtonRow>
          }
        >
          <SuspensionNotice profile={profile} />
          {!profile.published && !profile.isLive && (
            <Notice icon="eye-off" message={t("profiles.page.draftNotice")} />
          )}
          <ProfilePagePreview profile={profile} />
        </Screen>
      )}
    </ProfileLoader>
  )
}
