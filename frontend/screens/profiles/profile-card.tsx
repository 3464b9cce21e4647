import { useNavigation } from "@react-navigation/native"
import { getProfileHeadings } from "@rules/profile-display"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { ListRow } from "@/components/list-row"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import type { Profile } from "@/services/api/profiles"

import { ProfileMenu } from "./profile-menu"
import { ProfileAvatar, ProfileCover } from "./profile-images"
import { ProfileStatusBadge, SuspensionNotice } from "./profile-status"
import { useProfileCards } from "./use-profile-cards"

export function PublishedProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const cardCount = useProfileCards(profile.id).length
  const { heading, subheading } = getProfileHeadings(profile)
  const { enquiryCount } = profile
  const params = { profileId: profile.id }
  const isSuspended = profile.suspensionReason !== null
  const usage = [
    cardCount > 0 && t("profiles.cardCount", { count: cardCount }),
    enquiryCount > 0 && t("profiles.enquiryCount", { count: enquiryCount }),
  ]
    .filter(Boolean)
    .join(" · ")

  return (
    <Surface isPadded={false}>
      <View className="overflow-hidden rounded-t-card">
        <ProfileCover profile={profile} height={124} />
        <View className="absolute right-2 top-2">
          <ProfileMenu profile={profile} variant="overlay" />
        </View>
      </View>
      <View className="gap-2 px-4 pb-4">
        <View className="-mt-9 flex-row items-end justify-between gap-3">
          <View className="-ml-1 rounded-full bg-surface p-1">
            <ProfileAvatar profile={profile} size={68} />
          </View>
          <View className="shrink pb-1">
            <ProfileStatusBadge profile={profile} />
          </View>
        </View>
        <View className="-mt-1 mb-1">
          <Text role="heading" variant="screenTitle" weight="bold">
            {heading}
          </Text>
          {subheading ? <Text color="text-muted">{subheading}</Text> : null}
          {usage ? <Text variant="secondary">{usage}</Text> : null}
        </View>
        <SuspensionNotice profile={profile} />
        {!isSuspended && (
          <Button
            icon="qr-code"
            label={t("profiles.showQr")}
            onPress={() => navigation.navigate("ShowMode", params)}
          />
        )}
        <ButtonRow>
          {!isSuspended && (
            <Button
              variant="secondary"
              size="small"
              icon="share-social"
              label={t("common.share")}
              onPress={() => navigation.navigate("ShareProfile", params)}
            />
          )}
          <Button
            variant="secondary"
            size="small"
            icon="eye"
            label={t("profiles.preview")}
            onPress={() => navigation.navigate("ProfilePreview", params)}
          />
          <Button
            variant="secondary"
            size="small"
            icon="pencil"
            label={t("common.edit")}
            onPress={() => navigation.navigate("ProfileEditor", params)}
          />
        </ButtonRow>
      </View>
    </Surface>
  )
}

export function DraftProfileRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Surface isPadded={false} className="py-1">
      <ListRow
        leading={<ProfileAvatar profile={profile} size={48} variant="tint" />}
        title={getProfileHeadings(profile).heading}
        titleAccessory={<ProfileStatusBadge profile={profile} />}
        subtitle={t(
          profile.isLive
            ? "profiles.unpublishPendingHint"
            : "profiles.draftHint",
        )}
        onPress={() =>
          navigation.navigate("ProfilePreview", { profileId: profile.id })
        }
      />
    </Surface>
  )
}
