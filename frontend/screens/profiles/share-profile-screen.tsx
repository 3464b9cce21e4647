import { useMutation } from "@tanstack/react-query"
import { useRef } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import { useCopyText } from "@/components/use-copy-text"
import type { ScreenProps } from "@/navigation/route-params"
import { useAdapters } from "@/providers/adapters-provider"
import type { Profile } from "@/services/api/profiles"

import { ShareableProfileLoader } from "./profile-loader"
import { SHARE_IMAGE_SIZE, ShareImage } from "./share-image"

const MAX_IMAGE_WIDTH = 420
const GUTTER = 16

function ShareOptions({ profile }: { profile: Profile }) {
  const { t } = useTranslation()
  const { sharing, viewCapture } = useAdapters()
  const toast = useToast()
  const copyText = useCopyText()
  const { width } = useWindowDimensions()
  const imageRef = useRef<View>(null)
  const onError = () => toast.showError(t("profiles.share.failed"))

  const imageSharing = useMutation({
    mutationFn: async () => {
      const file = await viewCapture.capturePng(imageRef, SHARE_IMAGE_SIZE)
      await sharing.shareFile(file, t("profiles.share.title"))
    },
    onError,
  })
  const linkSharing = useMutation({
    mutationFn: () => sharing.shareText(profile.url),
    onError,
  })

  return (
    <Screen
      title={t("profiles.share.title")}
      footer={
        <>
          <Button
            icon="image"
            label={t("profiles.share.image")}
            isBusy={imageSharing.isPending}
            onPress={imageSharing.mutate}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              icon="share-social"
              label={t("profiles.share.link")}
              isBusy={linkSharing.isPending}
              onPress={linkSharing.mutate}
            />
            <Button
              variant="secondary"
              size="small"
              icon="copy-outline"
              label={t("profiles.share.copyLink")}
              onPress={() => copyText(profile.url)}
            />
          </ButtonRow>
        </>
      }
    >
      {!profile.isLive && (
        <Notice tone="warning" message={t("profiles.unshareable.notLive")} />
      )}
      <View className="grow items-center justify-center gap-3">
        <View className="overflow-hidden rounded-card">
          <ShareImage
            ref={imageRef}
            profile={profile}
            width={Math.min(width - 2 * GUTTER, MAX_IMAGE_WIDTH)}
          />
        </View>
        <Text variant="secondary" className="text-center">
          {t("profiles.share.imageHint")}
        </Text>
      </View>
    </Screen>
  )
}

export function ShareProfileScreen({ route }: ScreenProps<"ShareProfile">) {
  const { t } = useTranslation()
  return (
    <ShareableProfileLoader
      profileId={route.params.profileId}
      title={t("profiles.share.title")}
    >
      {(profile) => <ShareOptions profile={profile} />}
    </ShareableProfileLoader>
  )
}
